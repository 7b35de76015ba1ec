// The private thread of a bid.
import { bodyOf, codeOf, DISPUTE, makeCommission } from '../support/commissions.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const say = (user, { thread }, text) => user.post(`${thread}/messages`, { text });
const unreadOf = (user) => bodyOf(user.get('/threads/unread'));

test("unread counts the other side's messages until they are read", async () => {
  const job = await makeCommission(server, 'open');
  const { client, maker, thread } = job;
  await say(maker, job, 'Matte or glossy?').expect(200);
  await say(maker, job, 'And a stand?').expect(200);
  // Writing is not reading.
  await say(client, job, 'Hello').expect(200);

  expect(await unreadOf(client)).toMatchObject({ mine: 2, jobs: 0 });
  expect(await unreadOf(maker)).toMatchObject({ mine: 0, jobs: 1 });
  expect((await bodyOf(client.get('/requests/mine'))).items[0].unread).toBe(2);

  await client.put(`${thread}/read`, { number: 1 }).expect(204);
  expect((await job.read()).bids[0].unread).toBe(1);
  await client.put(`${thread}/read`, { number: 99 }).expect(204);
  await client.put(`${thread}/read`, { number: 1 }).expect(204);
  await say(maker, job, 'Thanks').expect(200);
  expect((await unreadOf(client)).mine).toBe(1);
});

test('reading while messages arrive leaves the exact count', async () => {
  const job = await makeCommission(server, 'open');
  const saySix = () => Array.from({ length: 6 }, () => say(job.maker, job, 'Hi').expect(200));
  await Promise.all(saySix());
  const reads = [2, 4, 4, 3].map((number) => job.client.put(`${job.thread}/read`, { number }));
  await Promise.all([...saySix(), ...reads]);
  expect((await unreadOf(job.client)).mine).toBe(8);
});

test.each([
  ['open', 1],
  ['awarded', 1],
  ['paid', 0],
])('a request with a bid, when %s, counts %i for its client to decide', async (status, count) => {
  const { client } = await makeCommission(server, status);
  expect((await unreadOf(client)).requestsToDecide).toBe(count);
});

test('a withdrawn bid leaves nothing to decide', async () => {
  const { client, maker, bid } = await makeCommission(server, 'open');
  await maker.delete(`/bids/${bid.id}`).expect(204);
  expect((await unreadOf(client)).requestsToDecide).toBe(0);
});

test('a paid job calls for its maker until they start', async () => {
  const { maker, path } = await makeCommission(server, 'paid');
  expect((await unreadOf(maker)).jobsToStart).toBe(1);
  await maker.patch(path, { status: 'in_progress' }).expect(200);
  expect((await unreadOf(maker)).jobsToStart).toBe(0);
});

test('messages sent at once are numbered without a gap', async () => {
  const job = await makeCommission(server, 'open');
  const senders = Array.from({ length: 12 }, (_, index) => (index % 2 ? job.client : job.maker));
  await Promise.all(senders.map((sender) => say(sender, job, 'Hi').expect(200)));
  const { items } = await bodyOf(job.client.get(`${job.thread}/messages`));
  expect(items.map(({ number }) => number)).toEqual(senders.map((_, index) => 12 - index));
});

test('a thread and its pictures show to its two people, and to an operator only in a dispute', async () => {
  const { client, maker, thread, path } = await makeCommission(server, 'paid');
  const picture = await maker.upload();
  await maker.post(`${thread}/messages`, { imageId: picture.id }).expect(200);
  const operator = await server.makeUser({ isOperator: true });
  const statuses = (viewer) =>
    Promise.all(
      [picture.url, `${thread}/messages`].map(async (url) => (await viewer.get(url)).status),
    );

  expect(await statuses(client)).toEqual([200, 200]);
  expect(await statuses(await server.makeUser())).toEqual([404, 404]);
  expect(await statuses(operator)).toEqual([404, 404]);
  await client.patch(path, DISPUTE).expect(200);
  expect(await statuses(operator)).toEqual([200, 200]);
  await say(operator, { thread }, 'Hello').expect(404);
});

test('an empty message is refused, and a cancelled commission takes none', async () => {
  const job = await makeCommission(server, 'awarded');
  expect(await codeOf(say(job.client, job, '  '))).toBe('common.required');
  await job.maker.patch(job.path, { status: 'cancelled' }).expect(200);
  expect(await codeOf(say(job.client, job, 'Why?'))).toBe('commissions.chatClosed');
});

test.each([
  ['open', 409],
  ['paid', 200],
])('after a block, a message on a commission that is %s gets %i', async (status, answer) => {
  const job = await makeCommission(server, status);
  await server.context.db.run('INSERT INTO blocks VALUES ($1, $2)', [job.client.id, job.maker.id]);
  await say(job.maker, job, 'Hello').expect(answer);
});
