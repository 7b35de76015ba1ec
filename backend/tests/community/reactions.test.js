// Likes and comments, and their counts.
import { setUpTestServer } from '../support/testServer.js';
import { comment, errorOf, idsAt, makeUsers, ok, publish } from './support.js';

const server = setUpTestServer();
let work;
let ann;

beforeEach(async () => {
  ann = await server.makeUser();
  work = await publish(await server.makeUser());
});

const like = (user, liked) => user.post('/like', { workId: work.id, liked });
const seenBy = (caller) => ok(caller.get(`/works/${work.id}`));

test('check 8: a second like takes the first back', async () => {
  expect(await ok(like(ann))).toEqual({ liked: true, likeCount: 1 });
  expect(await seenBy(ann)).toMatchObject({ liked: true, likeCount: 1 });
  expect(await seenBy(server.guest)).toMatchObject({ liked: false, likeCount: 1 });
  expect(await ok(like(ann))).toEqual({ liked: false, likeCount: 0 });
});

test('a retried toggle counts once', async () => {
  const send = () => ok(like(ann).set('Idempotency-Key', work.id));
  await Promise.all([send(), send(), send()]);
  expect(await send()).toEqual({ liked: true, likeCount: 1 });
  expect((await seenBy(ann)).likeCount).toBe(1);
});

test('50 parallel likes and unlikes leave the exact count', async () => {
  const fans = await makeUsers(server, 50);
  await Promise.all(fans.slice(0, 20).map((fan) => ok(like(fan))));
  await Promise.all(fans.map((fan) => ok(like(fan))));
  expect((await seenBy(ann)).likeCount).toBe(30);

  await Promise.all(fans.map(() => ok(like(ann))));
  expect(await seenBy(ann)).toMatchObject({ liked: false, likeCount: 30 });

  await Promise.all(fans.map(() => ok(like(ann, true))));
  expect(await seenBy(ann)).toMatchObject({ liked: true, likeCount: 31 });
});

test.each(['a', '豆', 'e\u0301', '👨‍👩‍👧‍👦', '🇯🇵'])(
  'a comment holds 500 of %s and no more',
  async (character) => {
    const text = character.repeat(500);
    expect((await comment(ann, work, ` ${text}\n`)).text).toBe(text);
    const tooLong = ann.post(`/works/${work.id}/comments`, { text: text + character });
    expect(await errorOf(tooLong)).toEqual([400, 'common.tooLong']);
  },
);

test('a blank comment is refused', async () => {
  const blank = ann.post(`/works/${work.id}/comments`, { text: ' \n\u3000' });
  expect(await errorOf(blank)).toEqual([400, 'common.required']);
});

test('comments come newest first, and deleting one lowers the count once', async () => {
  const path = `/works/${work.id}/comments`;
  const first = await comment(ann, work);
  const second = await comment(ann, work);
  expect(await idsAt(server.guest, path)).toEqual([second.id, first.id]);

  await Promise.all([1, 2].map(() => ann.delete(`/comments/${first.id}`)));
  expect(await idsAt(server.guest, path)).toEqual([second.id]);
  expect((await seenBy(ann)).commentCount).toBe(1);
});
