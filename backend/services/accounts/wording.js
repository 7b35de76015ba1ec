// The few words that the server itself writes, in each language.
import { CODE_MINUTES as minutes } from '../../../core/account/signInCode.js';

export const WORDING = {
  en: {
    newcomer: 'Crafter',
    subject: 'Your Beadlark sign-in code',
    advice: `It works for ${minutes} minutes. Don't share it. If you didn't ask for it, ignore this message.`,
  },
  'zh-Hans': {
    newcomer: '豆友',
    subject: '你的豆雀登录验证码',
    advice: `验证码 ${minutes} 分钟内有效，请勿告诉他人。如非本人操作，请忽略。`,
  },
  'zh-Hant': {
    newcomer: '豆友',
    subject: '你的豆雀登入驗證碼',
    advice: `驗證碼 ${minutes} 分鐘內有效，請勿告訴他人。如非本人操作，請忽略。`,
  },
  ja: {
    newcomer: 'クラフター',
    subject: 'Beadlark のログインコード',
    advice: `有効期限は${minutes}分です。他の人には教えないでください。心当たりがない場合は無視してください。`,
  },
  ko: {
    newcomer: '비즈친구',
    subject: 'Beadlark 로그인 인증번호',
    advice: `${minutes}분 동안 유효합니다. 다른 사람에게 알려주지 마세요. 요청하지 않았다면 무시하세요.`,
  },
  de: {
    newcomer: 'Perlenfan',
    subject: 'Dein Anmeldecode für Beadlark',
    advice: `Er gilt ${minutes} Minuten. Gib ihn nicht weiter. Falls du ihn nicht angefordert hast, ignoriere diese Nachricht.`,
  },
  es: {
    newcomer: 'Manitas',
    subject: 'Tu código de acceso a Beadlark',
    advice: `Caduca en ${minutes} minutos. No lo compartas. Si no lo has pedido, ignora este mensaje.`,
  },
};
