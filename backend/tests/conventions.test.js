// What all routes share: the shape of errors, retried writes and transactions.
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

const feedback = (text) => ({ text, appVersion: '1.0.0' });
const timesKept = (text) => server.context.db.run('SELECT 1 FROM feedback WHERE text = $1', [text]);

test('an unknown address, broken JSON and too large a body are each named', async () => {
  const { guest } = server;
  const answers = await Promise.all([
    guest.get('/nowhere'),
    guest.get('/media/%E0%A4%A'),
    guest.post('/feedback', '{"text":').type('json'),
    guest.post('/feedback', feedback('x'.repeat(40_000))),
    guest.post('/feedback'),
  ]);
  expect(answers.map(({ status, body }) => [status, body.error.code])).toEqual([
    [404, 'account.notFound'],
    [400, 'account.unreadable'],
    [400, 'account.unreadable'],
    [413, 'account.tooLarge'],
    [400, 'account.invalidField'],
  ]);
});

test('a write sent many times at once under one key happens once', async () => {
  const ann = await server.makeUser();
  const send = () => ann.post('/feedback', feedback('twins')).set('Idempotency-Key', 'k');
  await Promise.all(Array.from({ length: 8 }, () => send().expect(204)));
  expect(await timesKept('twins')).toBe(1);
});

test('a retry gets the first answer and changes nothing', async () => {
  const ann = await server.makeUser();
  const rename = (displayName, key) =>
    ann.patch('/account', { displayName }).set('Idempotency-Key', key);
  const first = await rename('First', 'a');
  await rename('Second', 'b');
  expect((await rename('First', 'a')).body).toEqual(first.body);
  expect((await ann.get('/account')).body.displayName).toBe('Second');
  expect((await rename('Third', 'a').expect(422)).body.error.code).toBe('account.keyReused');
});

test("one user's key never answers for another", async () => {
  for (const user of [await server.makeUser(), await server.makeUser()]) {
    const { body } = await user.patch('/account', { bio: 'Hi' }).set('Idempotency-Key', 'same');
    expect(body.id).toBe(user.id);
  }
});

test('text with a NUL or half an emoji is stored without them', async () => {
  const ann = await server.makeUser();
  const { body } = await ann.patch('/account', { bio: 'a\0b\ud83d' }).set('Idempotency-Key', 'odd');
  expect(body.bio).toBe('ab');
});

test('a transaction that loses its connection keeps nothing, and the server goes on', async () => {
  const failing = server.context.db.transaction(async (db) => {
    await db.run("INSERT INTO feedback (text, app_version) VALUES ('lost', '1')");
    await db.run('SELECT pg_terminate_backend(pg_backend_pid())');
  });
  await expect(failing).rejects.toThrow('terminating connection');
  expect(await timesKept('lost')).toBe(0);
  await server.guest.get('/health').expect(200, { status: 'ok' });
});
