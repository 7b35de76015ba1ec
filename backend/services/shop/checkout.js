// Turns a cart into an order, and reserves its stock.
import { MAX_ORDER_TOTAL, reviewCart, totalOf } from '../../../core/shop/cart.js';
import { RESERVATION_MINUTES } from '../../../core/shop/orders.js';
import { Refusal } from '../../Refusal.js';
import { after } from '../../time.js';
import { getOrder } from './orderViews.js';
import { findProducts, lockProducts } from './products.js';

// Reserving is free, so without a limit one account could empty the shelves.
const MAX_UNPAID_ORDERS = 5;

async function refuseTooManyUnpaid({ db, clock }, buyerId) {
  await db.run('SELECT pg_advisory_xact_lock(hashtext($1))', [`checkout ${buyerId}`]);
  const unpaid = await db.run(
    `SELECT FROM orders WHERE buyer_id = $1 AND status = 'pending_payment' AND expires_at > $2`,
    [buyerId, clock.now()],
  );
  if (unpaid >= MAX_UNPAID_ORDERS) {
    throw new Refusal(409, 'shop.tooManyUnpaid', { max: MAX_UNPAID_ORDERS });
  }
}

/** A line's price is the one that the buyer saw. It is never charged unless it is also the shop's. */
export async function checkout(ctx, buyerId, { lines, address }) {
  const { db, clock } = ctx;
  const productIds = lines.map((line) => line.productId);
  if (new Set(productIds).size < lines.length) {
    throw new Refusal(400, 'account.invalidField', { field: 'lines' });
  }
  if (totalOf(lines) > MAX_ORDER_TOTAL) {
    throw new Refusal(400, 'shop.orderTooLarge', { max: MAX_ORDER_TOTAL / 100 });
  }
  await refuseTooManyUnpaid(ctx, buyerId);

  await lockProducts(ctx, productIds);
  const changed = reviewCart(lines, await findProducts(ctx, productIds))
    .filter(({ changes }) => changes.length > 0)
    .map(({ line, changes }) => ({ productId: line.productId, changes }));
  if (changed.length > 0) throw new Refusal(409, 'shop.cartChanged', { lines: changed });

  const now = clock.now();
  const { id } = await db.one(
    `WITH placed AS (
       INSERT INTO orders (buyer_id, total_fen, address, created_at, expires_at)
       VALUES ($1, $2, $3, $4, $5) RETURNING id
     ), reserved AS (
       UPDATE products SET stock = stock - quantity
       FROM unnest($6::uuid[], $7::integer[]) WITH ORDINALITY line (product_id, quantity, position)
       WHERE id = product_id RETURNING line.*, title, price_fen
     )
     INSERT INTO order_lines (order_id, position, product_id, title, media_id, price_fen, quantity)
     SELECT placed.id, reserved.position, product_id, title, media_id, price_fen, quantity
     FROM placed, reserved JOIN product_pictures picture USING (product_id)
     WHERE picture.position = 1 RETURNING order_id AS id`,
    [
      buyerId,
      totalOf(lines),
      address,
      now,
      after(now, { minutes: RESERVATION_MINUTES }),
      productIds,
      lines.map((line) => line.quantity),
    ],
  );
  return getOrder(ctx, id);
}

/** The address of the buyer's latest order, so that it follows them to any device. */
export async function lastAddress({ db }, buyerId) {
  const last = await db.one(
    'SELECT address FROM orders WHERE buyer_id = $1 ORDER BY seq DESC LIMIT 1',
    [buyerId],
  );
  return { address: last?.address ?? null };
}
