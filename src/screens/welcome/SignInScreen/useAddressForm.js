// The e-mail address or phone number being typed, and sending a code to it.
import { useTranslation } from 'react-i18next';

import {
  HOME_CALLING_CODE,
  readCallingCode,
  readEmail,
  readPhone,
} from '../../../../core/account/address.js';
import { useForm } from '../../../hooks/useForm.js';
import { accountApi } from '../../../services/api/accountApi.js';

const LIKELY_CALLING_CODES = { 'zh-Hant': '886', ja: '81', ko: '82', de: '49', es: '34' };

const readTyped = ({ kind, email, phone, callingCode }) =>
  kind === 'email' ? readEmail(email) : readPhone(phone, readCallingCode(callingCode));

export function useAddressForm(lapsedAccount, onSent) {
  const { language } = useTranslation().i18n;
  const likelyKind = language === 'zh-Hans' && !lapsedAccount ? 'phone' : 'email';
  const form = useForm({
    kind: lapsedAccount?.phone ? 'phone' : likelyKind,
    email: lapsedAccount?.email ?? '',
    phone: lapsedAccount?.phone ?? '',
    callingCode: `+${LIKELY_CALLING_CODES[language] ?? HOME_CALLING_CODE}`,
  });

  async function sendTo(address) {
    onSent({ kind: form.values.kind, ...(await accountApi.sendCode(address, language)) });
  }

  const send = form.submit(async (typed) => {
    try {
      await sendTo(readTyped(typed));
    } catch (error) {
      form.setError(typed.kind, error);
    }
  });

  return { ...form, send, sendTo };
}
