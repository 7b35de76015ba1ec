// Every change to an order after checkout, each under the order's row lock.
import { actionsFor } from '../../../core/shop/orders.js';
import { inTransaction } from '../../database/inTransaction.js';
import { notFound, Refusal } from '../../Refusal.js';
import { keepAsSale, refundPayer } from '../payments/funds.js';
import { lockProducts } from './products.js';

export const payableOf = (order) => ({ kind: 'order', id: order.id });

const lockOrder = ({ db }, id) => db.one('SELECT * FROM orders WHERE id = $1 FOR UPDATE', [id]);

const setStatus = ({ db, clock }, id, status) =>
  db.run(`UPDATE orders SET status = $2, ${status}_at = coalesce(${status}_at, $3) WHERE id = $1`, [
    id,
    status,
    clock.now(),
  ]);

async function restoreStock(ctx, orderId) {
  const lines = await ctx.db.many('SELECT product_id FROM order_lines WHERE order_id = $1', [
    orderId,
  ]);
  await lockProducts(
    ctx,
    lines.map((line) => line.productId),
  );
  await ctx.db.run(
    `UPDATE products SET stock = stock + quantity
     FROM order_lines WHERE order_id = $1 AND id = product_id`,
    [orderId],
  );
}

const EFFECTS = {
  async cancel(ctx, { id }) {
    await setStatus(ctx, id, 'cancelled');
    await restoreStock(ctx, id);
  },

  async ship(ctx, { id }, { tracking }) {
    await setStatus(ctx, id, 'shipped');
    await ctx.db.run('UPDATE orders SET tracking = $2 WHERE id = $1', [id, tracking]);
  },

  async confirmReceipt(ctx, order) {
    await setStatus(ctx, order.id, 'delivered');
    await keepAsSale(ctx, payableOf(order));
  },

  askRefund: ({ db }, { id }, { note }) =>
    db.run(
      `UPDATE orders SET refund_state = 'asked', refund_reason = $2, refund_reply = NULL
       WHERE id = $1`,
      [id, note],
    ),

  declineRefund: ({ db }, { id }, { note }) =>
    db.run(`UPDATE orders SET refund_state = 'declined', refund_reply = $2 WHERE id = $1`, [
      id,
      note,
    ]),

  async refund(ctx, order) {
    await setStatus(ctx, order.id, 'refunded');
    await ctx.db.run('UPDATE orders SET refund_state = NULL WHERE id = $1', [order.id]);
    await refundPayer(ctx, payableOf(order));
    // Goods that have left may never come back; the operator counts in those that do.
    if (order.status === 'paid') await restoreStock(ctx, order.id);
  },
};

/**
 * Takes an action as the operator or, given a `buyerId`, as that buyer. It gives nothing back: an
 * answer is stored for retries, and the address in it would outlive its buyer's account.
 */
export const actOnOrder = (context, action, { orderId, ...details }, buyerId = null) =>
  inTransaction(context, async (ctx) => {
    const order = await lockOrder(ctx, orderId);
    if (!order || (buyerId && order.buyerId !== buyerId)) throw notFound();
    if (!actionsFor(order, buyerId ? 'buyer' : 'operator').includes(action)) {
      throw new Refusal(409, 'shop.orderMoved', { status: order.status });
    }
    await EFFECTS[action](ctx, order, details);
  });

/** Does what the buyer left undone, unless the order has moved on meanwhile. */
export const actForBuyer = (context, action, orderId) =>
  inTransaction(context, async (ctx) => {
    const order = await lockOrder(ctx, orderId);
    if (actionsFor(order, 'buyer').includes(action)) await EFFECTS[action](ctx, order);
  });

export const orderPayable = {
  subject: '豆雀商城订单 Beadlark shop order',
  async lock(ctx, id) {
    const order = await lockOrder(ctx, id);
    return (
      order && {
        payerId: order.buyerId,
        amountFen: order.totalFen,
        isDue: order.status === 'pending_payment',
        deadline: order.expiresAt,
      }
    );
  },
  markPaid: (ctx, id) => setStatus(ctx, id, 'paid'),
};
