// A stand-in for Alipay on a loopback port. It checks our signatures and signs its own replies and
// notifications, so the server runs its real Alipay code against it.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { makeCredentials } from './credentials.js';
import { createMerchantAccount, describeTrade, emptyBooks, Declined } from './merchantAccount.js';
import { createSignatures } from './signatures.js';

const APP_ID = '2021000000000001';
const SELLER_ID = '2088000000000001';

export async function startLocalAlipay({ clock, books = emptyBooks(), onChange = () => {} }) {
  const [merchant, alipay] = await Promise.all(['Beadlark', 'Local Alipay'].map(makeCredentials));
  const signatures = createSignatures({
    merchantPublicKey: merchant.publicKey,
    alipayPrivateKey: alipay.privateKey,
  });
  const account = createMerchantAccount(books, clock);
  const carryOut = (_call, work) => work();
  let intercept = carryOut;

  async function answer(request) {
    const { method, url, headers } = request;
    const body = await text(request);
    if (!signatures.isSignedCall({ authorization: headers.authorization, method, url, body })) {
      return [401, { code: 'invalid-signature', message: 'The signature does not match.' }];
    }
    const { pathname, searchParams } = new URL(url, 'http://localhost');
    const fields = body ? JSON.parse(body) : Object.fromEntries(searchParams);
    try {
      return [200, await intercept(pathname, () => account.api[`${method} ${pathname}`](fields))];
    } catch (error) {
      if (error instanceof Declined) return [400, { code: error.message, message: error.message }];
      throw error;
    } finally {
      onChange();
    }
  }

  const server = createServer((request, response) => {
    answer(request).then(
      ([status, reply]) => {
        const body = JSON.stringify(reply);
        response.writeHead(status, signatures.replyHeaders(body)).end(body);
      },
      (error) => response.writeHead(502).end(error.message),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  /** What the Alipay app does on being handed an order string. */
  function openCashier(orderString) {
    const fields = signatures.readOrderString(orderString);
    if (fields?.app_id !== APP_ID || fields.method !== 'alipay.trade.app.pay') {
      throw new Declined('isv.invalid-signature');
    }
    return account.open(fields);
  }

  /** The signed form that Alipay would post about a trade as it now stands. */
  const notification = (trade, changes = {}) =>
    signatures.signNotification({
      notify_id: randomUUID(),
      notify_type: 'trade_status_sync',
      charset: 'utf-8',
      app_id: APP_ID,
      seller_id: SELLER_ID,
      fund_bill_list: '[{"fundChannel":"ALIPAYACCOUNT"}]',
      ...describeTrade(trade),
      ...changes,
    });

  /** Posts a notification, and gives the merchant's answer. */
  async function notify(trade, form = notification(trade)) {
    const response = await fetch(trade.notifyUrl, {
      method: 'POST',
      body: new URLSearchParams(form),
    });
    return response.text();
  }

  /** Takes the buyer's money and tells nobody: follow it with `notify`, or lose the notification. */
  function charge(orderString) {
    const trade = openCashier(orderString);
    account.pay(trade);
    onChange();
    return trade;
  }

  return {
    settings: {
      alipayUrl: `http://127.0.0.1:${server.address().port}`,
      alipayAppId: APP_ID,
      alipaySellerId: SELLER_ID,
      alipayAppKey: merchant.privateKey,
      alipayAppCertificate: merchant.certificate,
      alipayCertificate: alipay.certificate,
      alipayRootCertificate: alipay.certificate,
    },
    books,
    openCashier,
    charge,
    notification,
    notify,
    /** `handler(path, work)` gets each API call. To throw is an outage, or a Declined. */
    intercept(handler = carryOut) {
      intercept = handler;
    },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
