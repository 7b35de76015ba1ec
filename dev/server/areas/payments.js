// The local Alipay, and the route by which the browser's stand-in for the Alipay app pays.
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { Router } from 'express';

import { keptBooks } from '../../alipay/keptBooks.js';
import { startLocalAlipay } from '../../alipay/localAlipay.js';
import { Declined } from '../../alipay/merchantAccount.js';
import { alipaySettings } from '../../../backend/gateways/alipay/settings.js';

/** The variables for a server in a process of its own, with the key files written to `folder`. */
async function environmentFor(settings, folder) {
  const environment = {};
  for (const [key, value] of Object.entries(settings)) {
    const { env } = alipaySettings[key];
    const isFile = env.endsWith('_FILE');
    environment[env] = isFile ? join(folder, `${key}.pem`) : value;
    if (isFile) await writeFile(environment[env], value, { mode: 0o600 });
  }
  return environment;
}

export const paymentsDev = {
  async startStandIns({ clock, dataFolder }) {
    const alipay = await startLocalAlipay({ clock, ...(dataFolder && keptBooks(dataFolder)) });
    const pay = async (orderString) => alipay.notify(alipay.charge(orderString));

    const controls = Router().post('/alipay/pay', async (req, res) => {
      try {
        res.json({ merchantAnswer: await pay(req.body.orderString) });
      } catch (error) {
        if (!(error instanceof Declined)) throw error;
        res.status(400).json({ code: error.message });
      }
    });

    return {
      alipay,
      pay,
      controls,
      settings: alipay.settings,
      environment: (folder) => environmentFor(alipay.settings, folder),
      stop: alipay.close,
    };
  },
};
