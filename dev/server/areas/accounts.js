// The mail catcher and the SMS fake. Both print each sign-in code and keep it for tests to read.
import { Router } from 'express';

import { startMailCatcher } from '../mailCatcher.js';

async function startStandIns({ print }) {
  const latest = new Map();
  function receive({ to, text }) {
    const [code] = text.match(/\d{6}/);
    latest.set(to, { code, text });
    print(`Sign-in code for ${to}: ${code}`);
  }
  const catcher = await startMailCatcher(receive);

  return {
    settings: { smtpUrl: catcher.url, mailFrom: 'Beadlark <no-reply@example.com>' },
    gateways: { sms: { send: async (message) => receive(message) } },
    controls: Router().get('/codes/:address', (req, res) =>
      res.json(latest.get(req.params.address) ?? {}),
    ),
    sentTo: (address) => latest.get(address),
    stop: catcher.stop,
  };
}

export const accountsDev = { startStandIns };
