// Lists of works, newest first.
import { fetchPage } from '../../database/fetchPage.js';
import { visibleTo } from './visibility.js';
import { workColumns } from './workCards.js';

export const RECENT_WORKS = 1000;

const pageWhere = (condition) => `
  SELECT w.seq, ${workColumns('$3')} FROM works w
  WHERE ${condition} ORDER BY w.seq DESC LIMIT $2`;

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
  (SELECT older.seq FROM follows, LATERAL (
     SELECT seq FROM works
     WHERE author_id = followed_id AND NOT hidden AND seq < (SELECT min(seq) FROM recent)
     ORDER BY seq DESC LIMIT $2) older
   WHERE follower_id = $3 ORDER BY older.seq DESC LIMIT $2)
  LIMIT $2`;

const LATEST = pageWhere(`w.seq < $1 AND ${visibleTo('w', '$3')}`);
const FOLLOWING = pageWhere(`NOT w.hidden AND w.seq = ANY(ARRAY(${FOLLOWED_WORKS}))`);
const BY_AUTHOR = pageWhere(`w.seq < $1 AND w.author_id = $4 AND ${visibleTo('w', '$3')}`);

export const listLatest = ({ db }, viewer, page) => fetchPage(db, page, LATEST, [viewer?.id]);

export const listFollowing = ({ db }, viewer, page) => fetchPage(db, page, FOLLOWING, [viewer.id]);

export const listWorksBy = ({ db }, viewer, { userId, ...page }) =>
  fetchPage(db, page, BY_AUTHOR, [viewer?.id, userId]);

export const listPortfolio = ({ db }, viewer, userId) =>
  db.many(
    `SELECT ${workColumns('$2')} FROM works w
     WHERE w.author_id = $1 AND w.pinned_at IS NOT NULL AND ${visibleTo('w', '$2')}
     ORDER BY w.pinned_at DESC, w.seq DESC`,
    [userId, viewer?.id],
  );
