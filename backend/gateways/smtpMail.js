// Sends mail through an SMTP server.
import nodemailer from 'nodemailer';

// Short of the app's own 15 s, so that the user hears why no code came.
const TIMEOUTS = { connectionTimeout: 5000, greetingTimeout: 5000, socketTimeout: 10_000 };

export function createSmtpMail({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport({ url: smtpUrl, ...TIMEOUTS }, { from: mailFrom });
  return {
    send: ({ to, subject, text }) =>
      transport.sendMail({ to, subject, text, textEncoding: 'quoted-printable' }),
  };
}
