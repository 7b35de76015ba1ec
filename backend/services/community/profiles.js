// A person's public page, and the lists of people around them.
import { fetchPage } from '../../database/fetchPage.js';
import { personJson } from '../accounts/people.js';
import { listPortfolio } from './feeds.js';
import { found, notBlocked } from './visibility.js';

const personColumns = (viewer) => `
  ${personJson('u')} AS person, u.bio, u.follower_count,
  EXISTS (SELECT 1 FROM follows WHERE follower_id = ${viewer} AND followed_id = u.id) AS followed`;

const flatten = ({ person, ...rest }) => ({ ...person, ...rest });

/** Someone whom the viewer blocked is still found, so that they can be unblocked. */
async function findPerson({ db }, viewer, userId, columns) {
  return found(
    await db.one(
      `SELECT ${columns} FROM users u WHERE u.id = $1 AND u.deleted_at IS NULL
       AND NOT EXISTS (SELECT 1 FROM blocks WHERE blocker_id = $1 AND blocked_id = $2)`,
      [userId, viewer?.id],
    ),
  );
}

export async function getProfile(ctx, viewer, { userId }) {
  const columns = `${personColumns('$2')},
    EXISTS (SELECT 1 FROM blocks WHERE blocker_id = $2 AND blocked_id = $1) AS blocked,
    (SELECT count(*) FROM follows WHERE follower_id = $1) AS following_count,
    (SELECT count(*) FROM works WHERE author_id = $1 AND NOT hidden) AS work_count`;
  const profile = flatten(await findPerson(ctx, viewer, userId, columns));
  return { ...profile, portfolio: await listPortfolio(ctx, viewer, userId) };
}

async function listPeople({ db }, page, links, values) {
  const { items, nextCursor } = await fetchPage(
    db,
    page,
    `SELECT link.seq, ${personColumns('$3')} FROM users u JOIN ${links}
     AND link.seq < $1 ORDER BY link.seq DESC LIMIT $2`,
    values,
  );
  return { items: items.map(flatten), nextCursor };
}

const listFollows =
  (listed, subject) =>
  async (ctx, viewer, { userId, ...page }) => {
    await findPerson(ctx, viewer, userId, 'u.id');
    const links = `follows link ON link.${listed} = u.id
    WHERE link.${subject} = $4 AND ${notBlocked('u.id', '$3')}`;
    return listPeople(ctx, page, links, [viewer?.id, userId]);
  };

export const listFollowers = listFollows('follower_id', 'followed_id');
export const listFollowed = listFollows('followed_id', 'follower_id');

export const listBlocked = (ctx, viewer, page) =>
  listPeople(ctx, page, 'blocks link ON link.blocked_id = u.id WHERE link.blocker_id = $3', [
    viewer.id,
  ]);
