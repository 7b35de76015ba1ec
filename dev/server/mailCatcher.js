// A local SMTP server that hands over each mail and delivers none.
import { once } from 'node:events';
import { text as readAll } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

function bodyOf(mail) {
  const quoted = mail.slice(mail.indexOf('\r\n\r\n')).replaceAll('=\r\n', '');
  return decodeURIComponent(quoted.replaceAll('%', '%25').replace(/=([0-9A-F]{2})/g, '%$1')).trim();
}

export async function startMailCatcher(onMail) {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      onMail({ to: envelope.rcptTo[0].address, text: bodyOf(await readAll(stream)) });
      done();
    },
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
