// Signing in, profiles and feedback.
import { createHttpSms } from '../gateways/httpSms.js';
import { createSmtpMail } from '../gateways/smtpMail.js';
import { address } from '../readSettings.js';
import { accountRoutes } from '../routes/account.js';
import { authRoutes } from '../routes/auth.js';
import { isAvatar } from '../services/accounts/profile.js';
import { forgetIdleSessions } from '../services/accounts/sessions.js';
import { forgetExpiredCodes } from '../services/accounts/signIn.js';

export const accountsArea = {
  routes: [authRoutes, accountRoutes],
  jobs: [
    { name: 'forget-expired-codes', cron: '40 * * * *', run: forgetExpiredCodes },
    { name: 'forget-idle-sessions', cron: '50 19 * * *', run: forgetIdleSessions },
  ],
  settings: {
    smtpUrl: { env: 'SMTP_URL', read: address('smtps', 'smtp') },
    mailFrom: { env: 'MAIL_FROM' },
    smsUrl: { env: 'SMS_URL', read: address('https', 'http') },
    smsToken: { env: 'SMS_TOKEN' },
  },
  gateways: (settings) => ({ mail: createSmtpMail(settings), sms: createHttpSms(settings) }),
  mayViewMedia: isAvatar,
};
