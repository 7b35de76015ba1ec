// Comments on a work.
import { fetchPage } from '../../database/fetchPage.js';
import { found, visibleTo } from './visibility.js';
import { personById } from './workCards.js';
import { getWork, holdWork } from './works.js';

const COLUMNS = `c.id, c.text, c.created_at, ${personById('c.author_id')} AS author`;

export async function listComments(ctx, viewer, { workId, ...page }) {
  await getWork(ctx, viewer, { workId });
  return fetchPage(
    ctx.db,
    page,
    `SELECT c.seq, ${COLUMNS} FROM comments c
     WHERE c.work_id = $4 AND c.seq < $1 AND ${visibleTo('c', '$3')} ORDER BY c.seq DESC LIMIT $2`,
    [viewer?.id, workId],
  );
}

export async function addComment(ctx, author, { workId, text }) {
  await holdWork(ctx, author, workId);
  return ctx.db.one(
    `INSERT INTO comments AS c (work_id, author_id, text, created_at)
     VALUES ($1, $2, $3, $4) RETURNING ${COLUMNS}`,
    [workId, author.id, text, ctx.clock.now()],
  );
}

export async function deleteComment({ db }, author, { commentId }) {
  const values = [commentId, author.id];
  found(await db.run('DELETE FROM comments WHERE id = $1 AND author_id = $2', values));
}
