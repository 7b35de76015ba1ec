// The shop's step in deleting an account: finished orders stay for the books, and name nobody.
import { Refusal } from '../../Refusal.js';
import { actForBuyer } from './orderActions.js';

export async function closeShopAccount(ctx, userId) {
  const open = await ctx.db.many(
    `SELECT id, seq, status FROM orders
     WHERE buyer_id = $1
       AND (status IN ('pending_payment', 'paid', 'shipped') OR refund_state = 'asked')
     ORDER BY seq FOR UPDATE`,
    [userId],
  );
  const paidFor = open.find((order) => order.status !== 'pending_payment');
  if (paidFor) throw new Refusal(409, 'shop.orderOpen', { number: String(paidFor.seq) });

  for (const { id } of open) await actForBuyer(ctx, 'cancel', id);
  await ctx.db.run(
    `UPDATE orders
     SET buyer_id = NULL, address = NULL, tracking = NULL,
         refund_state = NULL, refund_reason = NULL, refund_reply = NULL
     WHERE buyer_id = $1`,
    [userId],
  );
}
