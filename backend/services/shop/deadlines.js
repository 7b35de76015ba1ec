// What happens to an order when nobody acts: unpaid it is cancelled, and shipped it counts as delivered.
import { AUTO_DELIVERY_DAYS } from '../../../core/shop/orders.js';
import { before } from '../../time.js';
import { catchUpWithAlipay } from '../payments/queryTrades.js';
import { actForBuyer, payableOf } from './orderActions.js';
import { getOrder } from './orderViews.js';

async function expire(ctx, orders) {
  let alipayAnswers = true;
  for (const order of orders) {
    // A buyer whose notification was lost keeps the order. But an outage must not tie up stock for
    // one timeout after another: money found later is refunded.
    alipayAnswers &&= await catchUpWithAlipay(ctx, payableOf(order));
    await actForBuyer(ctx, 'cancel', order.id);
  }
}

export async function expireUnpaidOrders(ctx) {
  const overdue = await ctx.db.many(
    `SELECT id FROM orders WHERE status = 'pending_payment' AND expires_at <= $1`,
    [ctx.clock.now()],
  );
  await expire(ctx, overdue);
}

/** Like `getOrder`, but one whose time is up does not wait for the next sweep. */
export async function getCurrentOrder(ctx, id, buyerId) {
  const order = await getOrder(ctx, id, buyerId);
  if (order.status !== 'pending_payment' || order.secondsToPay > 0) return order;
  await expire(ctx, [order]);
  return getOrder(ctx, id);
}

export async function deliverOldOrders(ctx) {
  const overdue = await ctx.db.many(
    `SELECT id FROM orders
     WHERE status = 'shipped' AND shipped_at <= $1 AND refund_state IS DISTINCT FROM 'asked'`,
    [before(ctx.clock.now(), { days: AUTO_DELIVERY_DAYS })],
  );
  for (const { id } of overdue) await actForBuyer(ctx, 'confirmReceipt', id);
}
