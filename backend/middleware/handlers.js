// Turns `(ctx, req) => result` into the last step of a route.
import { inTransaction } from '../database/inTransaction.js';
import { holdAccount } from '../services/accounts/people.js';
import { runOnce } from '../services/idempotency.js';

export const respond = (handler) => async (req, res) => {
  const result = await handler(req.app.locals.context, req);
  if (result === undefined) res.status(204).end();
  else res.json(result);
};

/** Like `respond`, in one transaction. A repeated Idempotency-Key gets the first answer again. */
export const write = (handler) =>
  respond((context, req) =>
    inTransaction(context, async (ctx) => {
      if (req.user) await holdAccount(ctx, req.user.id);
      const key = req.get('Idempotency-Key');
      if (!key) return handler(ctx, req);
      const request = [req.method, req.originalUrl, req.body];
      return runOnce(ctx, { userId: req.user?.id, key, request }, () => handler(ctx, req));
    }),
  );
