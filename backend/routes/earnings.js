// A maker's earnings and the Alipay account that they are paid to.
import { Router } from 'express';

import { readAlipayLogin, readRealName } from '../../core/commissions/fields.js';
import {
  body,
  field,
  limit,
  pageFields,
  respond,
  signedIn,
  validate,
  write,
} from '../middleware/index.js';
import { listOwnPayouts, readEarnings } from '../services/commissions/earnings.js';
import { savePayoutAccount } from '../services/payments/payoutAccounts.js';

export function earningsRoutes(context) {
  const router = Router();

  router.get(
    '/earnings',
    signedIn,
    respond((ctx, { user }) => readEarnings(ctx, user)),
  );

  router.get(
    '/earnings/payouts',
    signedIn,
    validate(...pageFields),
    respond((ctx, { user, input }) => listOwnPayouts(ctx, user, input)),
  );

  router.put(
    '/earnings/account',
    signedIn,
    validate(
      field.readString(body('login'), readAlipayLogin),
      field.readString(body('name'), readRealName),
    ),
    limit(context, { name: 'payout accounts', max: 10, minutes: 60 }),
    write((ctx, { user, input }) => savePayoutAccount(ctx, user.id, input)),
  );

  return router;
}
