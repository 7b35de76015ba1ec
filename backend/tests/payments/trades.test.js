// Taking payments: the server believes only Alipay, however and whenever its word arrives.
import { setUpTestServer } from '../support/testServer.js';
import {
  expectBalancedLedger,
  letTimePass,
  placeOrder,
  placePaidOrder,
  stockOf,
} from '../support/shopping.js';

const server = setUpTestServer();
let alipay;

const outage = () => {
  throw new Error('Bad gateway');
};
const check = async ({ buyer, payable }) =>
  (await buyer.post('/payments/check', payable).expect(200)).body.state;
const contentOf = (orderString) => JSON.parse(new URLSearchParams(orderString).get('biz_content'));

beforeAll(() => {
  alipay = server.standIns.payments.alipay;
});
afterEach(async () => {
  alipay.intercept();
  await letTimePass(server, { hours: 2 });
  await expectBalancedLedger(server);
});

describe('the order string', () => {
  test('carries the amount in yuan and the reservation’s end in China time', async () => {
    const { orderString, expiresAt } = await placeOrder(server);
    expect(contentOf(orderString)).toMatchObject({
      total_amount: '39.98',
      time_expire: new Date(expiresAt).toLocaleString('sv', { timeZone: 'Asia/Shanghai' }),
    });
    expect(new URLSearchParams(orderString).get('app_cert_sn')).toMatch(/^[\da-f]{32}$/);
  });

  test('cannot be altered, or used after the reservation', async () => {
    const { orderString } = await placeOrder(server);
    expect(() => alipay.charge(orderString.replace('39.98', '0.01'))).toThrow('invalid-signature');
    server.clock.advance({ minutes: 15 });
    expect(() => alipay.charge(orderString)).toThrow('ACQ.TRADE_HAS_CLOSE');
  });

  test('names the same trade on a retry, so that nobody is charged twice', async () => {
    const { buyer, payable, orderString } = await placeOrder(server);
    server.clock.advance({ minutes: 14 });
    const retry = (await buyer.post('/payments', payable).expect(200)).body.orderString;
    await server.standIns.payments.pay(retry);
    expect(() => alipay.charge(orderString)).toThrow('ACQ.TRADE_HAS_SUCCESS');
    const { body } = await buyer.post('/payments', payable).expect(409);
    expect(body.error.code).toBe('payments.notDue');
  });
});

describe('a notification', () => {
  const signedWith = (changes) => (trade) =>
    alipay.notification(trade, { trade_status: 'TRADE_SUCCESS', ...changes });
  const alteredTo = (changes) => (trade) => ({ ...signedWith({})(trade), ...changes });

  test.each([
    ['for another app', signedWith({ app_id: '2021999999999999' })],
    ['for another seller', signedWith({ seller_id: '2088999999999999' })],
    ['for an unknown order', signedWith({ out_trade_no: 'unknown' })],
    ['for another amount', signedWith({ total_amount: '39.97' })],
    [
      'changed after signing',
      (trade) => ({ ...alipay.notification(trade), trade_status: 'TRADE_SUCCESS' }),
    ],
    ['with no signature', alteredTo({ sign: '' })],
    ['with another kind of signature', alteredTo({ sign_type: 'MD5' })],
  ])('%s is turned away', async (_name, formFor) => {
    const order = await placeOrder(server);
    const trade = alipay.openCashier(order.orderString);
    expect(await alipay.notify(trade, formFor(trade))).toBe('failure');
    expect((await order.read()).status).toBe('pending_payment');
  });

  test('counts once, repeated, at once and out of order', async () => {
    const order = await placeOrder(server);
    const waiting = alipay.notification(alipay.openCashier(order.orderString));
    const trade = alipay.charge(order.orderString);
    const paid = alipay.notification(trade, { subject: '100% 拼豆 + more' });
    const finished = alipay.notification(trade, { trade_status: 'TRADE_FINISHED' });

    const forms = [finished, paid, paid, waiting, paid];
    const answers = await Promise.all(forms.map((form) => alipay.notify(trade, form)));
    expect(new Set(answers)).toEqual(new Set(['success']));
    expect(await order.read()).toMatchObject({
      status: 'paid',
      paymentId: trade.number,
      refunds: [],
    });
  });

  test('of a payment that is since refunded does not pay again', async () => {
    const order = await placeOrder(server);
    const trade = alipay.charge(order.orderString);
    const paid = alipay.notification(trade);
    await alipay.notify(trade, paid);
    const operator = await server.makeUser({ isOperator: true });
    await operator.post(`/admin/orders/${order.id}/refund`).expect(204);
    await server.runJobs();

    expect(await alipay.notify(trade)).toBe('success');
    expect(await alipay.notify(trade, paid)).toBe('success');
    expect(await order.read()).toMatchObject({ status: 'refunded', refunds: [{ status: 'sent' }] });
  });
});

describe('with no notification', () => {
  test('the app’s check asks Alipay, and takes nobody else’s word', async () => {
    const order = await placeOrder(server);
    expect(await check(order)).toBe('unpaid');
    alipay.charge(order.orderString);
    expect(await check(order)).toBe('paid');
    expect((await order.read()).status).toBe('paid');
  });

  test('the server asks by itself after a minute', async () => {
    const order = await placeOrder(server);
    alipay.charge(order.orderString);
    await letTimePass(server, { minutes: 1 });
    expect((await order.read()).status).toBe('paid');
  });

  test('an order paid at the last moment is not cancelled', async () => {
    const order = await placeOrder(server);
    await letTimePass(server, { minutes: 14 });
    alipay.charge(order.orderString);
    await letTimePass(server, { minutes: 1 });
    expect((await order.read()).status).toBe('paid');
  });

  test('an outage leaves the order waiting, and it can be paid afterwards', async () => {
    const order = await placeOrder(server);
    alipay.intercept(outage);
    expect(await check(order)).toBe('unknown');
    await letTimePass(server, { minutes: 5 });
    expect((await order.read()).status).toBe('pending_payment');

    const retry = await order.buyer.post('/payments', order.payable).expect(200);
    await server.standIns.payments.pay(retry.body.orderString);
    expect(await check(order)).toBe('paid');
  });

  test('the server stops asking about a trade that can no longer be paid', async () => {
    await placeOrder(server);
    await placePaidOrder(server);
    await letTimePass(server, { minutes: 30 });
    const calls = [];
    alipay.intercept((path, work) => calls.push(path) && work());
    await letTimePass(server, { days: 1 });
    expect(calls).toEqual([]);
  });
});

describe('money for a cancelled order', () => {
  const RETURNED = { status: 'cancelled', refunds: [{ status: 'sent', amountFen: 3998 }] };

  test('is refunded', async () => {
    const order = await placeOrder(server);
    await order.buyer.post(`/orders/${order.id}/cancel`).expect(204);
    expect(await server.standIns.payments.pay(order.orderString)).toBe('success');
    expect(await check(order)).toBe('returned');
    await server.runJobs();
    expect(await order.read()).toMatchObject(RETURNED);
    expect(await stockOf(server, order.product)).toBe(10);
  });

  test('is found and refunded after an outage of days', async () => {
    const order = await placeOrder(server);
    alipay.charge(order.orderString);
    alipay.intercept(outage);
    await letTimePass(server, { days: 3 });
    alipay.intercept();
    await letTimePass(server, { hours: 1 });
    expect(await order.read()).toMatchObject(RETURNED);
  });

  test('is not taken once the open trade is closed', async () => {
    const order = await placeOrder(server);
    alipay.openCashier(order.orderString);
    await order.buyer.post(`/orders/${order.id}/cancel`).expect(204);
    await letTimePass(server, { minutes: 1 });
    expect(() => alipay.charge(order.orderString)).toThrow('ACQ.TRADE_HAS_CLOSE');
  });
});
