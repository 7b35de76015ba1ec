// Races and crashes, across real server processes: no stock is oversold and no fen goes missing.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

import { NOTIFY_PATH } from '../../gateways/alipay/index.js';
import { expireUnpaidOrders } from '../../services/shop/deadlines.js';
import {
  cartOf,
  expectBalancedLedger,
  letTimePass,
  makeProduct,
  placeOrder,
  placePaidOrder,
  stockOf,
  TRACKING,
} from '../support/shopping.js';
import { callerOf, setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
const children = [];
let alipay;

const many = (count, make) => Promise.all(Array.from({ length: count }, (_, i) => make(i)));

async function until(isDone) {
  while (!(await isDone())) await pause(25);
}

async function startProcess({ withJobs = false } = {}) {
  const script = fileURLToPath(new URL('secondServer.js', import.meta.url));
  const child = fork(script, { serialization: 'advanced' });
  const exited = once(child, 'exit');
  const kill = () => child.kill('SIGKILL') && exited;
  children.push(kill);
  await once(child, 'message');
  const clockAhead = server.clock.now() - Date.now();
  child.send({ settings: server.context.settings, clockAhead, withJobs });
  const [url] = await Promise.race([once(child, 'message'), exited]);
  return { url, kill };
}

const killAll = () => Promise.all(children.splice(0).map((kill) => kill()));

beforeAll(() => {
  alipay = server.standIns.payments.alipay;
});

afterEach(async () => {
  await killAll();
  alipay.intercept();
  await expectBalancedLedger(server);
});

test('50 buyers for the last 5 items, across two processes, buy exactly 5', async () => {
  const product = await makeProduct(server, { stock: 5 });
  const processes = await many(2, () => startProcess());
  const buyers = await many(50, async (i) =>
    callerOf(processes[i % 2].url, (await server.makeUser()).token),
  );

  const outcomes = await many(50, async (i) => {
    const { status, body } = await buyers[i].post('/checkout', cartOf([product]));
    if (status !== 200) return body.error.code;
    const payment = await buyers[i].post('/payments', { kind: 'order', id: body.id });
    return server.standIns.payments.pay(payment.body.orderString);
  });

  expect(outcomes.sort()).toEqual([
    ...Array(45).fill('shop.cartChanged'),
    ...Array(5).fill('success'),
  ]);
  expect(await stockOf(server, product)).toBe(0);
  expect((await expectBalancedLedger(server)).heldFen).toBe(5 * product.priceFen);
});

test('carts that hold the same goods in opposite orders all go through', async () => {
  const products = await many(4, () => makeProduct(server, { stock: 20 }));
  await many(20, async (i) => {
    const cart = cartOf(i % 2 ? products : [...products].reverse());
    await (await server.makeUser()).post('/checkout', cart).expect(200);
  });
  expect(await many(4, (i) => stockOf(server, products[i]))).toEqual([0, 0, 0, 0]);
});

test('a payment racing the expiry either keeps the order or is refunded', async () => {
  const product = await makeProduct(server, { stock: 40 });
  const orders = await many(20, () => placeOrder(server, { product }));
  const trades = orders.map((order) => alipay.charge(order.orderString));
  server.clock.advance({ minutes: 15 });
  // With no answer to its own query, the expiry has only the notification to race.
  alipay.intercept(() => Promise.reject(new Error('Bad gateway')));
  await Promise.all([
    expireUnpaidOrders(server.context),
    many(20, (i) => Promise.all([orders[i].read(), alipay.notify(trades[i])])),
  ]);
  alipay.intercept();
  await server.runJobs();

  const outcomes = await many(20, async (i) => {
    const { status, refunds } = await orders[i].read();
    return [status, ...refunds.map((refund) => refund.status)].join(' ');
  });
  const kept = outcomes.filter((outcome) => outcome !== 'cancelled sent');
  expect(kept).toEqual(kept.map(() => 'paid'));
  expect(await stockOf(server, product)).toBe(40 - 2 * kept.length);
});

test('a buyer’s confirmation racing the operator’s refund ends refunded, once', async () => {
  const operator = await server.makeUser({ isOperator: true });
  const product = await makeProduct(server, { stock: 20 });
  const orders = await many(10, async () => {
    const order = await placePaidOrder(server, { product });
    await operator.post(`/admin/orders/${order.id}/ship`, { tracking: TRACKING }).expect(204);
    await Promise.all([
      order.buyer.post(`/orders/${order.id}/receipt`),
      operator.post(`/admin/orders/${order.id}/refund`),
      operator.post(`/admin/orders/${order.id}/refund`),
    ]);
    return order;
  });
  await server.runJobs();
  for (const order of orders) {
    expect(await order.read()).toMatchObject({ status: 'refunded', refunds: [{ status: 'sent' }] });
  }
});

test('a server killed while booking a payment leaves no trace, and the next one books it', async () => {
  const order = await placeOrder(server);
  const doomed = await startProcess();
  const trade = alipay.charge(order.orderString);
  const { db } = server.context;

  await db.transaction(async (blocker) => {
    // Stops the other process between marking the trade paid and writing the ledger.
    await blocker.run('LOCK TABLE ledger_entries');
    const notified = alipay.notify({ ...trade, notifyUrl: doomed.url + NOTIFY_PATH });
    const cutOff = expect(notified).rejects.toThrow('fetch failed');
    await until(() =>
      db.run(`SELECT FROM pg_locks WHERE relation = 'ledger_entries'::regclass AND NOT granted`),
    );
    await doomed.kill();
    await cutOff;
  });
  expect((await order.read()).status).toBe('pending_payment');

  await letTimePass(server, { minutes: 15 });
  expect((await order.read()).status).toBe('paid');
});

test('a server killed after Alipay has refunded does not refund again', async () => {
  const order = await placePaidOrder(server);
  const operator = await server.makeUser({ isOperator: true });
  await operator.post(`/admin/orders/${order.id}/refund`).expect(204);
  const balanceAfter = alipay.books.balanceFen - order.totalFen;

  const killed = new Promise((resolve) =>
    alipay.intercept(async (path, work) => {
      const reply = work();
      if (path.endsWith('/refund')) resolve(await killAll());
      return reply;
    }),
  );
  await Promise.all([startProcess({ withJobs: true }), killed]);
  expect((await order.read()).refunds).toMatchObject([{ status: 'pending' }]);

  await letTimePass(server, { minutes: 2 });
  expect((await order.read()).refunds).toMatchObject([{ status: 'sent' }]);
  expect(alipay.books.balanceFen).toBe(balanceAfter);
});

test('a reservation made by a server that then dies is ended by the next', async () => {
  const product = await makeProduct(server);
  const first = await startProcess();
  const buyer = callerOf(first.url, (await server.makeUser()).token);
  await buyer.post('/checkout', cartOf([product], 3)).expect(200);
  await first.kill();
  expect(await stockOf(server, product)).toBe(7);

  server.clock.advance({ minutes: 15 });
  await startProcess({ withJobs: true });
  await until(async () => (await stockOf(server, product)) !== 7);
  expect(await stockOf(server, product)).toBe(10);
});
