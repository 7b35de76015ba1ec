// Checkout, and an order's way through every status.
import {
  ADDRESS,
  cartOf,
  expectBalancedLedger,
  letTimePass,
  makeProduct,
  placeOrder,
  placePaidOrder,
  stockOf,
  TRACKING,
} from '../support/shopping.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let operator;

const asOperator = (order, action, body) =>
  operator.post(`/admin/orders/${order.id}/${action}`, body);
const asBuyer = (order, action, body) => order.buyer.post(`/orders/${order.id}/${action}`, body);
const ship = (order, tracking = TRACKING) => asOperator(order, 'ship', { tracking });
const idsAt = async (caller, path) =>
  (await caller.get(path).expect(200)).body.items.map(({ id }) => id);

beforeAll(async () => {
  operator = await server.makeUser({ isOperator: true });
});
afterEach(() => expectBalancedLedger(server));

describe('checkout', () => {
  test('reserves stock, totals in fen and remembers the address', async () => {
    const products = [await makeProduct(server), await makeProduct(server, { priceFen: 110 })];
    const buyer = await server.makeUser();
    expect((await buyer.get('/checkout/address')).body).toEqual({ address: null });

    const address = {
      ...ADDRESS,
      phone: '１３８ 0013 8000',
      name: ' Ann \n Lin',
      postcode: '３１００１２',
      extra: 'dropped',
    };
    const { body } = await buyer.post('/checkout', { ...cartOf(products, 3), address }).expect(200);
    expect(body).toMatchObject({ status: 'pending_payment', totalFen: 6327 });
    expect(body.lines.map((line) => line.image)).toEqual(products.map(({ images }) => images[0]));
    expect(await stockOf(server, products[1])).toBe(7);
    expect((await buyer.get('/checkout/address')).body).toEqual({ address: ADDRESS });
  });

  test.each([
    ['price', {}, { priceFen: 10 }],
    ['fewer', { stock: 1 }, {}],
    ['soldOut', { stock: 0 }, {}],
    ['withdrawn', { active: false }, {}],
  ])('names a line that has changed (%s) and reserves nothing', async (change, now, seen) => {
    const [fine, changed] = [await makeProduct(server), await makeProduct(server, now)];
    const buyer = await server.makeUser();
    const cart = cartOf([fine, { ...changed, ...seen }], 2);
    const { body } = await buyer.post('/checkout', cart).expect(409);
    expect(body.error.details.lines).toEqual([{ productId: changed.id, changes: [change] }]);
    expect(await stockOf(server, fine)).toBe(10);
  });

  test('names the field at fault', async () => {
    const product = await makeProduct(server);
    const buyer = await server.makeUser();
    const faultIn = async (cart) =>
      (await buyer.post('/checkout', cart).expect(400)).body.error.details.field;
    expect(await faultIn(cartOf([]))).toBe('lines');
    expect(await faultIn(cartOf([product, product]))).toBe('lines');
    expect(await faultIn(cartOf([product], -1))).toBe('lines[0].quantity');
    expect(await faultIn({ lines: [null], address: ADDRESS })).toBe('lines[0].productId');
    expect(await faultIn({ ...cartOf([product]), address: 'here' })).toBe('address.name');
  });

  test('takes an address with half an emoji in it', async () => {
    const cart = {
      ...cartOf([await makeProduct(server)]),
      address: { ...ADDRESS, name: 'Ann\ud83d' },
    };
    const { body } = await (await server.makeUser()).post('/checkout', cart).expect(200);
    expect(body.address.name).toMatch(/^Ann/);
  });

  test('sent twice with one key makes one order', async () => {
    const product = await makeProduct(server);
    const buyer = await server.makeUser();
    const send = () => buyer.post('/checkout', cartOf([product])).set('Idempotency-Key', 'once');
    const [first, second] = await Promise.all([send(), send()]);
    expect(await idsAt(buyer, '/orders')).toEqual([first.body.id]);
    expect(second.body.id).toBe(first.body.id);
    expect(await stockOf(server, product)).toBe(9);
  });

  test('lets one buyer hold only five unpaid orders', async () => {
    const product = await makeProduct(server);
    const buyer = await server.makeUser();
    await Promise.all(Array.from({ length: 8 }, () => buyer.post('/checkout', cartOf([product]))));
    expect(await stockOf(server, product)).toBe(5);
  });
});

test('check 10: an order unpaid for 15 minutes is cancelled and its stock restored, once', async () => {
  const order = await placeOrder(server);
  await letTimePass(server, { minutes: 14 });
  expect(await stockOf(server, order.product)).toBe(8);

  server.clock.advance({ minutes: 1 });
  await order.buyer.post('/payments', order.payable).expect(409);
  await Promise.all([server.runJobs(), server.runJobs()]);
  expect(await stockOf(server, order.product)).toBe(10);
  expect(await idsAt(order.buyer, '/orders?filter=cancelled')).toEqual([order.id]);
});

test('a paid order is shipped, has its tracking corrected, and is received', async () => {
  const order = await placeOrder(server);
  await ship(order).expect(409);
  await server.standIns.payments.pay(order.orderString);
  await asBuyer(order, 'cancel').expect(409);
  await asBuyer(order, 'receipt').expect(409);
  expect(await idsAt(operator, '/admin/orders?filter=paid')).toContain(order.id);

  await ship(order).expect(204);
  const { shippedAt } = await order.read();
  await ship(order, { number: 'ｙｔ 7654-3210' }).expect(204);
  await asBuyer(order, 'receipt').expect(204);
  expect(await order.read()).toMatchObject({
    status: 'delivered',
    shippedAt,
    tracking: { number: 'YT76543210' },
  });
});

test('a shipped order counts as delivered after 10 days, unless a refund is asked', async () => {
  const [quiet, unhappy] = [await placePaidOrder(server), await placePaidOrder(server)];
  await Promise.all([ship(quiet), ship(unhappy)]);
  await asBuyer(unhappy, 'refund-request', { note: 'Nothing came' }).expect(204);
  await letTimePass(server, { days: 9 });
  expect((await quiet.read()).status).toBe('shipped');
  await letTimePass(server, { days: 1 });
  expect((await quiet.read()).status).toBe('delivered');
  expect((await unhappy.read()).status).toBe('shipped');

  expect(await idsAt(operator, '/admin/orders?filter=refund_asked')).toEqual([unhappy.id]);
  await asOperator(unhappy, 'decline-refund', { note: 'It was signed for' }).expect(204);
  expect(await unhappy.read()).toMatchObject({
    refundState: 'declined',
    refundReply: 'It was signed for',
  });
});

test('a refund restores stock only if the goods never left', async () => {
  const [waiting, received] = [await placePaidOrder(server), await placePaidOrder(server)];
  await ship(received);
  await asBuyer(received, 'receipt').expect(204);
  for (const order of [waiting, received]) await asOperator(order, 'refund').expect(204);
  await server.runJobs();
  expect(await stockOf(server, waiting.product)).toBe(10);
  expect(await stockOf(server, received.product)).toBe(8);
  expect((await received.read()).refunds).toMatchObject([{ status: 'sent', amountFen: 3998 }]);
});

describe('deleting an account', () => {
  const refusalFor = async ({ buyer }) =>
    (await buyer.delete('/account').expect(409)).body.error.code;

  test('is refused while an order is on its way or a refund is owed', async () => {
    const order = await placePaidOrder(server);
    expect(await refusalFor(order)).toBe('shop.orderOpen');
    await asOperator(order, 'refund').expect(204);
    expect(await refusalFor(order)).toBe('payments.refundOwed');
    await server.runJobs();
    await order.buyer.delete('/account').expect(204);
  });

  test('cancels unpaid orders, and keeps finished ones with nothing personal', async () => {
    const done = await placePaidOrder(server);
    await ship(done);
    await asBuyer(done, 'receipt');
    const unpaid = await placeOrder(server, { buyer: done.buyer });
    await done.buyer.delete('/account').expect(204);

    expect(await stockOf(server, unpaid.product)).toBe(10);
    const kept = await server.context.db.one('SELECT * FROM orders WHERE id = $1', [done.id]);
    expect(kept).toMatchObject({
      status: 'delivered',
      totalFen: 3998,
      buyerId: null,
      address: null,
      tracking: null,
    });
  });
});
