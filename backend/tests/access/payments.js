// Who may call the payment routes.
import { randomUUID } from 'node:crypto';

import { placeOrder } from '../support/shopping.js';

const PAYER = { signedOut: 401, stranger: 404, body: ({ payable }) => payable };
const OPERATOR = { signedOut: 401, stranger: 403 };

export const paymentsAccess = {
  async arrange(server, buyer) {
    const { payable } = await placeOrder(server, { buyer });
    return { payable, transferId: randomUUID() };
  },
  routes: {
    'POST /payments': PAYER,
    'POST /payments/check': PAYER,
    'POST /payments/alipay/notify': { signedOut: 400, stranger: 400 },
    'GET /admin/balances': OPERATOR,
    'GET /admin/transfers': OPERATOR,
    'POST /admin/transfers/:transferId/retry': OPERATOR,
    'POST /admin/transfers/:transferId/settle': OPERATOR,
  },
};
