// The two feeds and their paging.
import { RECENT_WORKS } from '../../services/community/feeds.js';
import { setUpTestServer } from '../support/testServer.js';
import { follow, makeUsers, ok, publish } from './support.js';

const server = setUpTestServer();
const WORK_COUNT = RECENT_WORKS * 2.5;
let authors;

// One author posts nearly everything, one every 70th work and one only the very first.
beforeAll(async () => {
  const [busy, steady, quiet] = await makeUsers(server, 3);
  authors = { busy, steady, quiet };
  await server.context.db.run(
    `INSERT INTO works (author_id, picture_id, title, caption, facts, hidden, created_at)
     SELECT CASE WHEN n = 1 THEN $3::uuid WHEN n % 70 = 0 THEN $2::uuid ELSE $1::uuid END,
            $4, n, '', '{}', n % 11 = 0, now()
     FROM generate_series(1, ${WORK_COUNT}) n`,
    [busy.id, steady.id, quiet.id, (await busy.upload()).id],
  );
});

async function readAll(reader, feed, limit, betweenPages) {
  const ids = [];
  let query = '';
  do {
    const { items, nextCursor } = await ok(reader.get(`/feed/${feed}?limit=${limit}${query}`));
    ids.push(...items.map(({ id }) => id));
    query = nextCursor && `&cursor=${nextCursor}`;
    await betweenPages?.(items);
  } while (query);
  return ids;
}

async function shownBy(people) {
  const rows = await server.context.db.many(
    'SELECT id FROM works WHERE NOT hidden AND author_id = ANY($1) ORDER BY seq DESC',
    [people.map(({ id }) => id)],
  );
  return rows.map(({ id }) => id);
}

test.each([
  [[], 20],
  [['quiet'], 20],
  [['steady', 'quiet'], 20],
  [['steady', 'quiet'], 3],
  [['busy', 'quiet'], 100],
])('following %j gives exactly their works, %i a page', async (names, limit) => {
  const reader = await server.makeUser();
  const followed = names.map((name) => authors[name]);
  for (const author of followed) await ok(follow(reader, author));
  expect(await readAll(reader, 'following', limit)).toEqual(await shownBy(followed));
});

test.each(['latest', 'following'])(
  '%s neither repeats nor skips while others post and delete',
  async (feed) => {
    const reader = await server.makeUser();
    const everyone = Object.values(authors);
    for (const author of everyone) await ok(follow(reader, author));
    const atStart = await shownBy(everyone);
    const photoId = (await authors.busy.upload()).id;

    const read = await readAll(reader, feed, 100, async (page) => {
      await publish(authors.busy, { photoId });
      await authors.busy.delete(`/works/${page.at(-1).id}`);
    });
    expect(read).toEqual(atStart);
  },
);

test('a cursor that the server never gave is refused', async () => {
  const { status, body } = await server.guest.get('/feed/latest?cursor=abc');
  expect([status, body.error.details]).toEqual([400, { field: 'cursor' }]);
});
