// Orders as the app reads them.
import { fetchPage } from '../../database/fetchPage.js';
import { notFound } from '../../Refusal.js';
import { mediaUrlSql } from '../media/index.js';
import { transfersJson } from '../payments/transferLists.js';

const SUMMARY = `id, seq AS number, status, total_fen, refund_state, created_at, expires_at,
  address ->> 'name' AS recipient,
  (SELECT json_agg(json_build_object(
     'productId', product_id, 'title', title, 'image', ${mediaUrlSql('media_id')},
     'priceFen', price_fen, 'quantity', quantity) ORDER BY position)
   FROM order_lines WHERE order_id = orders.id) AS lines`;

/** With a `buyerId`, only that buyer's order is found. */
export async function getOrder({ db, clock }, id, buyerId = null) {
  const order = await db.one(
    `SELECT ${SUMMARY}, address, tracking, refund_reason, refund_reply,
            paid_at, shipped_at, delivered_at, cancelled_at, refunded_at,
            (SELECT alipay_number FROM trades WHERE payable_id = orders.id AND accepted) AS payment_id,
            ${transfersJson('orders.id')} AS refunds
     FROM orders WHERE id = $1 AND ($2::uuid IS NULL OR buyer_id = $2)`,
    [id, buyerId],
  );
  if (!order) throw notFound();
  // A span and not a time, because a phone's clock may be wrong.
  const secondsToPay = Math.max(0, order.expiresAt - clock.now()) / 1000;
  return { ...order, secondsToPay };
}

export function listOrders({ db }, { filter = 'all', ...page }, buyerId = null) {
  const refundAsked = filter === 'refund_asked';
  const status = filter === 'all' || refundAsked ? null : filter;
  return fetchPage(
    db,
    page,
    `SELECT seq, ${SUMMARY} FROM orders
     WHERE seq < $1 AND ($3::uuid IS NULL OR buyer_id = $3) AND ($4::text IS NULL OR status = $4)
       AND (NOT $5 OR refund_state = 'asked')
     ORDER BY seq DESC LIMIT $2`,
    [buyerId, status, refundAsked],
  );
}
