// The board, bids, and who learns what of a request.
import { PRICE_FEN, requestFor } from '../../../test/support/commissionSteps.js';
import { bodyOf, codeOf, makeCommission } from '../support/commissions.js';
import { ADDRESS } from '../support/shopping.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const isOnBoard = async ({ id }, viewer = server.guest) =>
  (await bodyOf(viewer.get('/requests?limit=100'))).items.some((item) => item.id === id);
const bidOn = ({ id }, maker, priceFen = 9900) =>
  maker.post('/bids', { requestId: id, priceFen, days: 5 });
const award = ({ client, path }, bid) =>
  client.patch(path, { status: 'awarded', bidId: bid.id, priceFen: bid.priceFen, days: bid.days });

test.each([
  [{ description: '豆'.repeat(2001) }, 'common.tooLong'],
  [{ title: ' ' }, 'common.required'],
  [{ budgetFen: 12.5 }, 'account.invalidField'],
  [{ deadline: '2020-01-01' }, 'commissions.deadlinePassed'],
  [{ imageIds: ['3f1c7a52-0000-4000-8000-000000000000'] }, 'account.pictureMissing'],
  [{ description: '👩‍👩‍👧'.repeat(2000) }, undefined],
])('request %# is answered with the error %s', async (change, code) => {
  const client = await server.makeUser();
  expect(await codeOf(client.post('/requests', { ...requestFor(), ...change }))).toBe(code);
});

test('a request and its pictures are public only until it is awarded', async () => {
  const client = await server.makeUser();
  const picture = await client.upload();
  const job = await makeCommission(server, 'open', { client, imageIds: [picture.id] });
  expect(await isOnBoard(job)).toBe(true);
  expect(await job.read(server.guest)).toMatchObject({
    imageUrls: [picture.url],
    bidCount: 1,
    bids: [],
    deal: null,
  });
  await server.guest.get(picture.url).expect(200);

  await award(job, job.bid).expect(200);
  expect(await isOnBoard(job)).toBe(false);
  await server.guest.get(picture.url).expect(404);
  await job.maker.get(picture.url).expect(200);
});

test("a bidder sees only their own bid, and never the winner's price", async () => {
  const job = await makeCommission(server, 'open');
  const rival = await server.makeUser();
  await bidOn(job, rival).expect(200);
  expect((await job.read()).bids).toHaveLength(2);
  await award(job, job.bid).expect(200);

  const seen = [await job.read(rival), await bodyOf(rival.get('/requests/jobs'))];
  expect(seen[0]).toMatchObject({ deal: null, bids: [{ state: 'lost', priceFen: 9900 }] });
  expect(JSON.stringify(seen)).not.toMatch(new RegExp(`:${PRICE_FEN}|${job.maker.id}`));
});

test('a bid that was raised or withdrawn cannot be accepted unseen', async () => {
  const job = await makeCommission(server, 'open');
  const raised = await bodyOf(bidOn(job, job.maker, 99_900));
  expect(await codeOf(award(job, job.bid))).toBe('commissions.bidChanged');
  await job.maker.delete(`/bids/${raised.id}`).expect(204);
  expect(await codeOf(award(job, raised))).toBe('commissions.bidChanged');
  expect(await job.read()).toMatchObject({ status: 'open', bidCount: 0, bids: [] });
});

test('of two awards at once, one wins', async () => {
  const job = await makeCommission(server, 'open');
  const bids = [job.bid, await bodyOf(bidOn(job, await server.makeUser()))];
  const statuses = (await Promise.all(bids.map((bid) => award(job, bid)))).map(
    ({ status }) => status,
  );
  expect([...statuses].sort()).toEqual([200, 409]);
  expect((await job.read()).deal.priceFen).toBe(bids[statuses.indexOf(200)].priceFen);
});

test('nobody bids on their own request, on a hidden one, or past a block', async () => {
  const { db } = server.context;
  const job = await makeCommission(server, 'open');
  expect(await codeOf(bidOn(job, job.client))).toBe('commissions.ownRequest');

  const pest = await server.makeUser();
  await db.run('INSERT INTO blocks VALUES ($1, $2)', [job.client.id, pest.id]);
  expect(await isOnBoard(job, pest)).toBe(false);
  await bidOn(job, pest).expect(404);

  await db.run('UPDATE requests SET hidden = true WHERE id = $1', [job.id]);
  expect(await isOnBoard(job)).toBe(false);
  await job.maker.get(job.path).expect(404);
  await bidOn(job, job.maker).expect(409);
});

describe('no bid is accepted', () => {
  const accept = ({ client, path, bid }) =>
    client.patch(path, { status: 'awarded', bidId: bid.id, priceFen: PRICE_FEN });

  test('across a block, which paying would undo', async () => {
    const job = await makeCommission(server, 'open');
    await server.context.db.run('INSERT INTO blocks VALUES ($1, $2)', [
      job.maker.id,
      job.client.id,
    ]);
    expect(await codeOf(accept(job))).toBe('commissions.bidChanged');
  });

  test('on a request that an operator has hidden', async () => {
    const job = await makeCommission(server, 'open');
    await server.context.db.run('UPDATE requests SET hidden = true WHERE id = $1', [job.id]);
    expect(await codeOf(accept(job))).toBe('commissions.biddingClosed');
  });
});

test('the maker learns the address only once the piece is paid for', async () => {
  const job = await makeCommission(server, 'awarded');
  await job.client.put(`${job.path}/address`, { address: ADDRESS }).expect(200);
  expect((await job.read(job.maker)).deal.address).toBeNull();
  const { orderString } = await bodyOf(job.client.post('/payments', job.payable));
  await server.standIns.payments.pay(orderString);
  expect((await job.read(job.maker)).deal.address).toEqual(ADDRESS);
});

test('paging neither repeats nor skips while others post', async () => {
  const client = await server.makeUser();
  const post = async () => (await bodyOf(client.post('/requests', requestFor()))).id;
  const ids = [await post(), await post(), await post()];
  const first = await bodyOf(client.get('/requests/mine?limit=2'));
  await post();
  const second = await bodyOf(client.get(`/requests/mine?limit=2&cursor=${first.nextCursor}`));
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(ids.reverse());
  expect(second.nextCursor).toBeNull();
});

test('past its deadline a request leaves the board and takes no bids', async () => {
  const job = await makeCommission(server, 'open');
  server.clock.advance({ days: 33 });
  expect(await isOnBoard(job)).toBe(false);
  expect(await codeOf(bidOn(job, job.maker))).toBe('commissions.biddingClosed');
});
