// Goods, orders and payments for tests, and the check that the books balance.
import { ADDRESS, TRACKING } from '../../../dev/goods/parcel.js';
import { readBalances } from '../../services/payments/ledger.js';

export { ADDRESS, TRACKING };

export async function makeProduct(server, traits) {
  const operator = await server.makeUser({ isOperator: true });
  const product = {
    category: 'beads',
    title: 'Red refill',
    priceFen: 1999,
    stock: 10,
    active: true,
    imageIds: [(await operator.upload()).id],
    ...traits,
  };
  return (await operator.post('/admin/products', product).expect(200)).body;
}

export const cartOf = (products, quantity = 1) => ({
  lines: products.map(({ id, priceFen }) => ({ productId: id, priceFen, quantity })),
  address: ADDRESS,
});

export const stockOf = async (server, product) =>
  (await server.guest.get(`/products/${product.id}`).expect(200)).body.stock;

/** A new buyer's unpaid order for two of a product, with its order string. */
export async function placeOrder(server, given = {}) {
  const product = given.product ?? (await makeProduct(server));
  const buyer = given.buyer ?? (await server.makeUser());
  const { body: order } = await buyer.post('/checkout', cartOf([product], 2)).expect(200);
  const payable = { kind: 'order', id: order.id };
  const { orderString } = (await buyer.post('/payments', payable).expect(200)).body;
  const read = async () => (await buyer.get(`/orders/${order.id}`).expect(200)).body;
  return { ...order, product, buyer, payable, orderString, read };
}

export async function placePaidOrder(server, given) {
  const order = await placeOrder(server, given);
  expect(await server.standIns.payments.pay(order.orderString)).toBe('success');
  return order;
}

export async function letTimePass(server, span) {
  server.clock.advance(span);
  await server.runJobs();
}

/** The ledger must agree, to the fen, with Alipay's own books and with what the other tables say. */
export async function expectBalancedLedger({ context, standIns }) {
  const total = (column, rows) => `(SELECT coalesce(sum(${column}), 0) FROM ${rows})`;
  const unsent = (type) =>
    total('amount_fen', `transfers WHERE type = '${type}' AND status <> 'sent'`);
  const claims = await context.db.one(
    `SELECT ${total('total_fen', `orders WHERE status IN ('paid', 'shipped')`)}
              + ${total('amount_fen', `trades WHERE kind <> 'order' AND funds = 'held'`)} AS held_fen,
            ${total('total_fen', `orders WHERE status = 'delivered'`)} AS sales_fen,
            ${unsent('refund')} AS owed_to_buyers_fen,
            ${unsent('payout')} AS owed_to_makers_fen`,
  );
  const alipayFen = standIns.payments.alipay.books.balanceFen;
  const balances = await readBalances(context);
  expect(balances).toEqual({ alipayFen, ...claims });
  expect(Object.values(claims).reduce((sum, fen) => sum + fen)).toBe(alipayFen);
  const sums = (table) =>
    context.db.many(
      `SELECT debit, credit, sum(amount_fen) FROM ${table} GROUP BY 1, 2 ORDER BY 1, 2`,
    );
  expect(await sums('ledger_totals')).toEqual(await sums('ledger_entries'));
  return balances;
}
