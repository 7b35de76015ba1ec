// Paying for an order or a commission, Alipay's notifications, and the operator's view of the money.
import { Router, urlencoded } from 'express';

import { NOTIFY_PATH } from '../gateways/alipay/index.js';
import {
  body,
  field,
  limit,
  operatorOnly,
  pageFields,
  param,
  respond,
  signedIn,
  validate,
  write,
} from '../middleware/index.js';
import { readBalances } from '../services/payments/ledger.js';
import { payablesOf } from '../services/payments/payables.js';
import { checkPayment } from '../services/payments/queryTrades.js';
import { settleByHand } from '../services/payments/sendTransfers.js';
import { applyNotification, startPayment } from '../services/payments/trades.js';
import { listFailedTransfers } from '../services/payments/transferLists.js';
import { retryTransfer } from '../services/payments/transferQueue.js';

const onTransfer = (act) => [
  operatorOnly,
  validate(field.id(param('transferId'))),
  write((ctx, { input }) => act(ctx, input.transferId)),
];

export function paymentRoutes(context) {
  const router = Router();
  const payable = validate(
    field.oneOf(body('kind'), Object.keys(payablesOf(context))),
    field.id(body('id')),
  );

  router.post(
    '/payments',
    signedIn,
    payable,
    write((ctx, { user, input }) => startPayment(ctx, input, user.id)),
  );

  router.post(
    '/payments/check',
    signedIn,
    limit(context, { name: 'payment-checks', max: 60, minutes: 1 }),
    payable,
    respond((ctx, { user, input }) => checkPayment(ctx, input, user.id)),
  );

  // Alipay sends again, for a day, until it reads exactly "success".
  router.post(NOTIFY_PATH, urlencoded({ limit: '32kb' }), async (req, res) => {
    const believed = await applyNotification(context, req.body ?? {});
    if (!believed) context.log.warn('Turned away a payment notification');
    res
      .status(believed ? 200 : 400)
      .type('text')
      .send(believed ? 'success' : 'failure');
  });

  router.get('/admin/balances', operatorOnly, respond(readBalances));

  router.get(
    '/admin/transfers',
    operatorOnly,
    validate(...pageFields),
    respond((ctx, { input }) => listFailedTransfers(ctx, input)),
  );

  router.post('/admin/transfers/:transferId/retry', onTransfer(retryTransfer));
  router.post('/admin/transfers/:transferId/settle', onTransfer(settleByHand));

  return router;
}
