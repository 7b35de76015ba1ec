// Profiles, feedback and deleting an account.
import { randomUUID } from 'node:crypto';

import { readMediaBytes } from '../services/media/index.js';
import { tablesThatMention } from './support/tablesThatMention.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

test('a profile changes only in the fields that are sent, and never its rights', async () => {
  const ann = await server.makeUser({ bio: 'Coasters' });
  const change = { displayName: '  Ann \n Lee ', theme: 'night', isOperator: true };
  const { body } = await ann.patch('/account', change).expect(200);
  expect(body).toMatchObject({
    displayName: 'Ann Lee',
    bio: 'Coasters',
    theme: 'night',
    isOperator: false,
  });
});

test.each([
  [{ displayName: ' ' }, 'common.required'],
  [{ displayName: 'n'.repeat(31) }, 'common.tooLong'],
  [{ displayName: ['Ann'] }, 'account.invalidField'],
  [{ bio: null }, 'account.invalidField'],
  [{ theme: 'neon' }, 'account.invalidField'],
  [{ avatarId: 'me.png' }, 'account.invalidField'],
])('%j is refused as %s, naming the field', async (change, code) => {
  const { body } = await (await server.makeUser()).patch('/account', change).expect(400);
  expect(body.error).toMatchObject({ code, details: { field: Object.keys(change)[0] } });
});

test('a picture is public only while it is an avatar', async () => {
  const ann = await server.makeUser();
  const { id, url } = await ann.upload();
  await ann.patch('/account', { avatarId: id });
  expect((await ann.patch('/account', { bio: '' })).body.avatarUrl).toBe(url);
  await server.guest.get(url).expect(200);
  expect((await ann.patch('/account', { avatarId: null })).body.avatarUrl).toBeNull();
  await server.guest.get(url).expect(404);
});

test('feedback that is sent twice is kept once', async () => {
  const feedback = { id: randomUUID(), text: 'More greens, please', appVersion: '1.0.0' };
  await server.guest.post('/feedback', feedback).expect(204);
  await server.guest.post('/feedback', feedback).expect(204);
  const kept = await server.context.db.many('SELECT user_id FROM feedback WHERE text = $1', [
    feedback.text,
  ]);
  expect(kept).toEqual([{ userId: null }]);
});

test('deleting an account leaves no word or picture of its owner', async () => {
  const zora = await server.makeUser({ email: 'zora@example.com' });
  const [avatar, unused] = [await zora.upload(), await zora.upload()];
  await zora
    .patch('/account', { displayName: 'zora', bio: 'I am zora', avatarId: avatar.id })
    .set('Idempotency-Key', 'profile');
  await zora.post('/feedback', { text: 'From zora', appVersion: '1.0.0' });
  await server.guest.post('/auth/code', { address: zora.email });
  expect(await tablesThatMention(server, 'zora')).toHaveLength(4);

  await zora.delete('/account').expect(204);

  expect(await tablesThatMention(server, 'zora')).toEqual([]);
  await zora.get('/account').expect(401);
  for (const { id } of [avatar, unused]) {
    await expect(readMediaBytes(server.context, id)).rejects.toThrow('ENOENT');
  }
});

test('writes that race the deletion leave nothing behind', async () => {
  const racer = await server.makeUser();
  const send = () => racer.post('/feedback', { text: 'racing', appVersion: '1.0.0' });
  await Promise.all([send(), send(), racer.delete('/account').expect(204), send(), send(), send()]);
  expect(await tablesThatMention(server, 'racing')).toEqual([]);
});
