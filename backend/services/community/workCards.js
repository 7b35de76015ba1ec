// The one shape in which a work is sent. It never holds the cells.
import { personJson } from '../accounts/people.js';
import { mediaUrlSql } from '../media/index.js';

// Subqueries in the select list run only for the rows that are sent, and leave no join to plan.
export const workColumns = (viewer) => `
  w.id, w.title, w.caption, w.facts, w.like_count AS "likeCount", w.comment_count AS "commentCount",
  to_char(w.created_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "createdAt",
  w.snapshot IS NOT NULL AS "allowImport",
  w.pinned_at IS NOT NULL AS pinned,
  (SELECT true FROM likes WHERE work_id = w.id AND user_id = ${viewer}) IS TRUE AS liked,
  (SELECT json_build_object('url', ${mediaUrlSql('m.id')}, 'width', m.width, 'height', m.height)
   FROM media m WHERE m.id = w.picture_id) AS picture,
  ${personById('w.author_id')} AS author`;

export const personById = (column) =>
  `(SELECT ${personJson('p')} FROM users p WHERE p.id = ${column})`;
