// Refunds and payouts leave once, whatever is lost, refused or repeated on the way.
import { randomUUID } from 'node:crypto';

import { Declined } from '../../../dev/alipay/merchantAccount.js';
import { inTransaction } from '../../database/inTransaction.js';
import { closePaymentsAccount } from '../../services/payments/closeAccount.js';
import { refundPayer, releaseToMaker } from '../../services/payments/funds.js';
import { findPayoutAccount, savePayoutAccount } from '../../services/payments/payoutAccounts.js';
import { startPayment } from '../../services/payments/trades.js';
import { expectBalancedLedger, letTimePass } from '../support/shopping.js';
import { setUpTestServer } from '../support/testServer.js';

const PRICE = 8801;
const TRANSFER = '/v3/alipay/fund/trans/uni/transfer';
const REFUND = '/v3/alipay/trade/refund';

const server = setUpTestServer();
let alipay, operator, payer, maker, payable, tradeId;

const within = (work, ...values) => inTransaction(server.context, (ctx) => work(ctx, ...values));
const saveAccount = (login) => within(savePayoutAccount, maker.id, { login, name: '林小梅' });
const release = () => within(releaseToMaker, payable, maker.id);
const transfer = () =>
  server.context.db.one('SELECT * FROM transfers WHERE trade_id = $1', [tradeId]);
const receivedBy = (login) =>
  Object.values(alipay.books.transfers).flatMap((sent) =>
    sent.login === login ? sent.amountFen : [],
  );
const failures = async () => (await operator.get('/admin/transfers').expect(200)).body.items;

async function retry() {
  await operator.post(`/admin/transfers/${(await transfer()).id}/retry`).expect(204);
  await server.runJobs();
}

function interfereWith(wanted, handler) {
  alipay.intercept((path, work) => (path === wanted ? handler(work) : work()));
}
const loseAnswer = (work) => {
  work();
  throw new Error('Connection lost');
};
const decline = (code) => () => {
  throw new Declined(code);
};

beforeAll(async () => {
  alipay = server.standIns.payments.alipay;
  operator = await server.makeUser({ isOperator: true });
  const piece = {
    subject: 'A piece',
    lock: () => ({ payerId: payer.id, amountFen: PRICE, isDue: true }),
    markPaid() {},
  };
  server.context.areas = [...server.context.areas, { payables: { piece } }];
});

beforeEach(async () => {
  [payer, maker] = await Promise.all([server.makeUser(), server.makeUser()]);
  payable = { kind: 'piece', id: randomUUID() };
  const trade = alipay.charge((await startPayment(server.context, payable, payer.id)).orderString);
  await alipay.notify(trade);
  tradeId = trade.id;
});

afterEach(async () => {
  alipay.intercept();
  await expectBalancedLedger(server);
});

test('a payout waits for the maker’s account, then leaves once', async () => {
  await release();
  await server.runJobs();
  expect((await transfer()).status).toBe('needs_account');

  await saveAccount('+8613800138000');
  await Promise.all([server.runJobs(), server.runJobs()]);
  await letTimePass(server, { days: 1 });
  expect(receivedBy('13800138000')).toEqual([PRICE]);
  expect((await transfer()).status).toBe('sent');
});

test('held money goes one way only, however many try at once', async () => {
  const tries = await Promise.allSettled([release(), within(refundPayer, payable), release()]);
  expect(tries.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  await server.runJobs();
});

test('a payout whose answer is lost is not sent again, even to a new account', async () => {
  await saveAccount(maker.email);
  await release();
  interfereWith(TRANSFER, loseAnswer);
  await server.runJobs();
  expect((await transfer()).status).toBe('pending');

  alipay.intercept();
  await saveAccount(`new-${maker.email}`);
  await letTimePass(server, { minutes: 1 });
  expect([receivedBy(maker.email), receivedBy(`new-${maker.email}`)]).toEqual([[PRICE], []]);
});

test('a payout to a wrong account fails in plain sight, and a corrected account gets it', async () => {
  await saveAccount('nobody@example.com');
  await release();
  await server.runJobs();
  expect(await failures()).toMatchObject([
    { failure: 'PAYEE_NOT_EXIST', amountFen: PRICE, recipient: { id: maker.id } },
  ]);

  await saveAccount(maker.email);
  await server.runJobs();
  expect(receivedBy(maker.email)).toEqual([PRICE]);
  expect(await failures()).toEqual([]);
});

test('a retry does not pay again where the refused attempt went through after all', async () => {
  await saveAccount(maker.email);
  await release();
  let finishLate;
  interfereWith(TRANSFER, (work) => {
    finishLate = work;
    throw new Declined('REQUEST_PROCESSING');
  });
  await server.runJobs();
  finishLate();

  alipay.intercept();
  await retry();
  expect(receivedBy(maker.email)).toEqual([PRICE]);
});

test('a refund whose answers are lost is shown to the operator, and paid once', async () => {
  await within(refundPayer, payable);
  interfereWith(REFUND, loseAnswer);
  for (let round = 0; round < 5; round++) await letTimePass(server, { hours: 1 });
  expect(await failures()).toMatchObject([{ type: 'refund', failure: 'NO_ANSWER' }]);

  alipay.intercept();
  await letTimePass(server, { hours: 1 });
  expect(Object.values(alipay.books.trades[tradeId].refunds)).toEqual([PRICE]);
  expect(await failures()).toEqual([]);
});

test('a refused refund waits for the operator’s retry', async () => {
  await within(refundPayer, payable);
  interfereWith(REFUND, decline('ACQ.SELLER_BALANCE_NOT_ENOUGH'));
  await server.runJobs();
  expect((await transfer()).status).toBe('failed');

  alipay.intercept();
  await retry();
  await retry();
  expect((await transfer()).status).toBe('sent');
});

test('only a refund that Alipay has refused can be marked as paid by hand', async () => {
  await within(refundPayer, payable);
  const settle = async () =>
    (await operator.post(`/admin/transfers/${(await transfer()).id}/settle`)).status;
  expect(await settle()).toBe(409);

  interfereWith(REFUND, decline('ACQ.TRADE_HAS_FINISHED'));
  await server.runJobs();
  alipay.books.balanceFen -= PRICE;
  expect([await settle(), await settle()]).toEqual([204, 409]);
  alipay.intercept();
  await retry();
  expect(alipay.books.trades[tradeId].refunds).toEqual({});
});

test('no account closes while money is held or owed, and none leaves its Alipay login', async () => {
  await expect(within(closePaymentsAccount, payer.id)).rejects.toThrow('payments.moneyHeld');
  await release();
  await expect(within(closePaymentsAccount, maker.id)).rejects.toThrow('payments.payoutOwed');

  await saveAccount(maker.email);
  await server.runJobs();
  await within(closePaymentsAccount, payer.id);
  await within(closePaymentsAccount, maker.id);
  expect(await findPayoutAccount(server.context, maker.id)).toBeNull();
  expect(await transfer()).toMatchObject({ status: 'sent', payee: null });
});
