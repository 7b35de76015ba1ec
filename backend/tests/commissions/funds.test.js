// A commission's money: held, released, frozen and refunded, whatever races with what.
import { mayMove, STATUSES, USUAL_PATH } from '../../../core/commissions/states.js';
import { PRICE_FEN } from '../../../test/support/commissionSteps.js';
import { bodyOf, codeOf, DISPUTE, makeCommission } from '../support/commissions.js';
import { ADDRESS, expectBalancedLedger, letTimePass, TRACKING } from '../support/shopping.js';
import { tablesThatMention } from '../support/tablesThatMention.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const ACCOUNT = { login: 'maker@example.com', name: '林小梅' };
const CONFIRM = { status: 'completed' };

const transfersOf = async (job) =>
  (await job.read()).deal.transfers.map(({ type, status }) => `${type} ${status}`);
const makeMany = (count, status) =>
  Promise.all(Array.from({ length: count }, () => makeCommission(server, status)));

afterEach(async () => {
  await server.runJobs();
  const { heldFen } = await expectBalancedLedger(server);
  const { sum } = await server.context.db.one(
    `SELECT coalesce(sum(price_fen), 0) AS sum FROM requests
     WHERE status IN ('paid', 'in_progress', 'shipped', 'disputed')`,
  );
  expect(heldFen).toBe(sum);
});

test('money is held until the client confirms, and sent once the maker names an account', async () => {
  const job = await makeCommission(server, 'shipped');
  const earnings = () => bodyOf(job.maker.get('/earnings'));
  expect(await earnings()).toEqual({ heldFen: PRICE_FEN, earnedFen: 0, owedFen: 0, account: null });

  const { deal } = await bodyOf(job.client.patch(job.path, CONFIRM));
  expect(deal.events.map(({ status }) => status)).toEqual(USUAL_PATH);
  expect(await earnings()).toMatchObject({ heldFen: 0, earnedFen: PRICE_FEN, owedFen: PRICE_FEN });

  await job.maker.put('/earnings/account', ACCOUNT).expect(200);
  await server.runJobs();
  expect(await earnings()).toMatchObject({ earnedFen: PRICE_FEN, owedFen: 0, account: ACCOUNT });
  expect((await bodyOf(job.maker.get('/earnings/payouts'))).items).toMatchObject([
    { requestId: job.id, title: 'Portrait of my shiba', amountFen: PRICE_FEN, status: 'sent' },
  ]);
});

test.each(USUAL_PATH)('from %s, every move that the table lacks is refused', async (from) => {
  const job = await makeCommission(server, from);
  const users = {
    client: job.client,
    maker: job.maker,
    operator: await server.makeUser({ isOperator: true }),
  };
  const extras = { note: 'Because', tracking: TRACKING, bidId: job.bid.id, priceFen: PRICE_FEN };
  for (const [role, user] of Object.entries(users)) {
    for (const status of STATUSES.filter((to) => !mayMove(from, to, role))) {
      expect([403, 409]).toContain((await user.patch(job.path, { status, ...extras })).status);
    }
  }
  expect((await job.read()).status).toBe(from);
});

test('shipping needs a tracking number, and correcting it leaves the clock alone', async () => {
  const { maker, path } = await makeCommission(server, 'in_progress');
  expect(await codeOf(maker.patch(path, { status: 'shipped' }))).toBe('common.required');
  const shipped = await bodyOf(maker.patch(path, { status: 'shipped', tracking: TRACKING }));
  const { deal } = await bodyOf(
    maker.put(`${path}/tracking`, { tracking: { number: 'yt 99887' } }),
  );
  expect(deal).toMatchObject({
    tracking: { number: 'YT99887' },
    completesAt: shipped.deal.completesAt,
  });
});

test('ten days after shipping it completes by itself, once', async () => {
  const job = await makeCommission(server, 'shipped');
  await letTimePass(server, { days: 9, hours: 23 });
  expect((await job.read()).status).toBe('shipped');
  server.clock.advance({ hours: 1 });
  await Promise.all([server.runJobs(), server.runJobs()]);
  expect((await job.read()).deal.events.at(-1)).toMatchObject({
    status: 'completed',
    role: 'system',
  });
  expect(await transfersOf(job)).toEqual(['payout needs_account']);
});

test.each([
  ['completed', 'payout sent'],
  ['cancelled', 'refund sent'],
])('a dispute stops the clock until the operator makes it %s', async (status, transfer) => {
  const job = await makeCommission(server, 'shipped');
  await job.maker.put('/earnings/account', ACCOUNT).expect(200);
  await job.client.patch(job.path, DISPUTE).expect(200);
  await letTimePass(server, { days: 11 });
  expect(await transfersOf(job)).toEqual([]);
  await job.client.patch(job.path, CONFIRM).expect(409);

  const operator = await server.makeUser({ isOperator: true });
  expect((await bodyOf(operator.get('/admin/disputes'))).items).toMatchObject([
    { id: job.id, dispute: { role: 'client', note: DISPUTE.note } },
  ]);
  await operator.patch(job.path, { status, note: 'Seen the photos.' }).expect(200);
  await server.runJobs();
  expect(await transfersOf(job)).toEqual([transfer]);
});

test('of a confirmation, a dispute and the clock at once, exactly one wins', async () => {
  const jobs = await makeMany(8, 'shipped');
  server.clock.advance({ days: 10 });
  const race = ({ client, maker, path }, index) => {
    const moves = [client.patch(path, CONFIRM), maker.patch(path, DISPUTE)];
    return Promise.all(index % 2 ? moves : moves.reverse());
  };
  await Promise.all([...jobs.map(race), server.runJobs()]);
  for (const job of jobs) {
    const { status, deal } = await job.read();
    expect(deal.events).toHaveLength(USUAL_PATH.length);
    expect(deal.transfers).toHaveLength({ completed: 1, disputed: 0 }[status]);
  }
});

test('a payment that races a cancellation is either held or refunded', async () => {
  for (const [index, job] of (await makeMany(6, 'awarded')).entries()) {
    const { orderString } = await bodyOf(job.client.post('/payments', job.payable));
    const cancelling = job.maker.patch(job.path, { status: 'cancelled' });
    if (index === 0) await cancelling;
    await Promise.all([server.standIns.payments.pay(orderString), cancelling]);
    await server.runJobs();
    const { status } = await job.read();
    expect(await transfersOf(job)).toEqual({ paid: [], cancelled: ['refund sent'] }[status]);
  }
});

test('neither party can delete their account while money is held or owed', async () => {
  const job = await makeCommission(server, 'shipped');
  for (const party of [job.client, job.maker]) {
    expect(await codeOf(party.delete('/account'))).toBe('commissions.moneyHeld');
  }
  await job.client.patch(job.path, CONFIRM).expect(200);
  expect(await codeOf(job.maker.delete('/account'))).toBe('payments.payoutOwed');
});

test("a deleted client's completed commission stays, with nothing of theirs in it", async () => {
  const client = await server.makeUser();
  const picture = await client.upload();
  const job = await makeCommission(server, 'in_progress', { client, imageIds: [picture.id] });
  const unpaid = await makeCommission(server, 'open', { client });
  await client.put(`${job.path}/address`, { address: ADDRESS }).expect(200);
  await client.post(`${job.thread}/messages`, { text: 'Ring twice' }).expect(200);
  await job.maker
    .patch(job.path, { status: 'shipped', tracking: TRACKING })
    .set('Idempotency-Key', 'ship')
    .expect(200);
  await client.patch(job.path, CONFIRM).expect(200);

  await client.delete('/account').expect(204);

  expect(await job.read(job.maker)).toMatchObject({
    status: 'completed',
    imageUrls: [],
    client: { deleted: true },
  });
  expect(
    await server.context.db.one('SELECT * FROM requests WHERE id = $1', [job.id]),
  ).toMatchObject({
    title: '',
    description: '',
    address: null,
    tracking: null,
    priceFen: PRICE_FEN,
  });
  expect((await bodyOf(job.maker.get(`${job.thread}/messages`))).items).toEqual([]);
  for (const text of [client.displayName, ADDRESS.street]) {
    expect(await tablesThatMention(server, text)).toEqual([]);
  }
  await job.maker.get(picture.url).expect(404);
  await unpaid.maker.get(unpaid.path).expect(404);
});

test("a deleted maker's unpaid job is cancelled", async () => {
  const job = await makeCommission(server, 'awarded');
  await job.maker.delete('/account').expect(204);
  expect((await job.read()).status).toBe('cancelled');
});
