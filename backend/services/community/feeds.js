// Lists of works, newest first. A page comes as JSON text, which PostgreSQL writes: parsing it
// only to write it again would take a quarter of the server's one thread.
import { fetchPage } from '../../database/fetchPage.js';
import { visibleTo } from './visibility.js';
import { workColumns } from './workCards.js';

export const RECENT_WORKS = 1000;

const pageWhere = (condition) => `
  SELECT w.seq, (SELECT row_to_json(work)::text FROM (SELECT ${workColumns('$3')}) work) AS json
  FROM works w
  WHERE ${condition} ORDER BY w.seq DESC LIMIT $2`;

const OLDER_BY_AUTHOR = `
  SELECT seq FROM works
  WHERE author_id = followed_id AND NOT hidden AND seq < (SELECT min(seq) FROM recent)
  ORDER BY seq DESC`;

// Someone who follows many fills a page from the most recent works alone. Only when that falls
// short does the second half run, and ask each followed author for their newest. So neither
// following thousands nor following one quiet person reads the whole table.
// A block ends the follow, so none is looked up.
const FOLLOWED_WORKS = `
  WITH recent AS MATERIALIZED (
    SELECT seq, author_id FROM works WHERE NOT hidden AND seq < $1
    ORDER BY seq DESC LIMIT ${RECENT_WORKS}
  )
  (SELECT seq FROM recent
   WHERE (author_id IN (SELECT followed_id FROM follows WHERE follower_id = $3)) IS TRUE
   ORDER BY seq DESC)
  UNION ALL
  (SELECT older.seq
   FROM (SELECT followed_id FROM follows WHERE follower_id = $3
         ORDER BY (${OLDER_BY_AUTHOR} LIMIT 1) DESC NULLS LAST LIMIT $2) last_to_post,
        LATERAL (${OLDER_BY_AUTHOR} LIMIT $2) older
   ORDER BY older.seq DESC LIMIT $2)
  LIMIT $2`;

const LATEST = pageWhere(`w.seq < $1 AND ${visibleTo('w', '$3')}`);
const FOLLOWING = pageWhere(`NOT w.hidden AND w.seq = ANY(ARRAY(${FOLLOWED_WORKS}))`);
const BY_AUTHOR = pageWhere(`w.seq < $1 AND w.author_id = $4 AND ${visibleTo('w', '$3')}`);

async function pageText(db, page, sql, values) {
  const { items, nextCursor } = await fetchPage(db, page, sql, values);
  return `{"items":[${items.map(({ json }) => json)}],"nextCursor":${JSON.stringify(nextCursor)}}`;
}

export const listLatest = ({ db }, viewer, page) => pageText(db, page, LATEST, [viewer?.id]);

export const listFollowing = ({ db }, viewer, page) => pageText(db, page, FOLLOWING, [viewer.id]);

export const listWorksBy = ({ db }, viewer, { userId, ...page }) =>
  pageText(db, page, BY_AUTHOR, [viewer?.id, userId]);

export const listPortfolio = ({ db }, viewer, userId) =>
  db.many(
    `SELECT ${workColumns('$2')} FROM works w
     WHERE w.author_id = $1 AND w.pinned_at IS NOT NULL AND ${visibleTo('w', '$2')}
     ORDER BY w.pinned_at DESC, w.seq DESC`,
    [userId, viewer?.id],
  );
