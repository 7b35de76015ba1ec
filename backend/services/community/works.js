// Publishing a work, reading it, and what its author may change.
import { DEFAULT_PAPER, PAPERS } from '../../../core/community/framing.js';
import { MAX_PINNED_WORKS } from '../../../core/community/rules.js';
import { workFacts } from '../../../core/community/workFacts.js';
import { fromSnapshot } from '../../../core/share/snapshot.js';
import { Refusal } from '../../Refusal.js';
import { requireOwnMedia, storeMedia } from '../media/index.js';
import { renderPiece } from './renderPiece.js';
import { found, visibleTo } from './visibility.js';
import { workColumns } from './workCards.js';

const VISIBLE_WORK = `FROM works w WHERE w.id = $1 AND ${visibleTo('w', '$2')}`;
const OWN_WORK = 'id = $1 AND author_id = $2 AND NOT hidden';

export const getWork = async ({ db }, viewer, { workId }) =>
  found(await db.one(`SELECT ${workColumns('$2')} ${VISIBLE_WORK}`, [workId, viewer?.id]));

/** Makes others wait for this transaction before they change, hide or delete the work. */
export const holdWork = async ({ db }, viewer, workId) =>
  found(await db.run(`SELECT 1 ${VISIBLE_WORK} FOR NO KEY UPDATE`, [workId, viewer.id]));

export async function getWorkPattern({ db }, viewer, { workId }) {
  const { snapshot } = found(await db.one(`SELECT snapshot ${VISIBLE_WORK}`, [workId, viewer.id]));
  if (!snapshot) throw new Refusal(403, 'community.importNotAllowed');
  return snapshot;
}

/** Draws the pattern and keeps the picture as the author's. Gives its id. */
export async function drawWork(ctx, author, { snapshot, paper = DEFAULT_PAPER }) {
  const drawn = await renderPiece(fromSnapshot(snapshot), { paper: PAPERS[paper] });
  return (await storeMedia(ctx, author.id, drawn)).id;
}

export async function publishWork(ctx, author, { snapshot, caption = '', allowImport, photoId }) {
  await requireOwnMedia(ctx, author.id, [photoId]);
  const facts = workFacts(fromSnapshot(snapshot));
  const kept = allowImport ? snapshot : null;
  const { id } = await ctx.db.one(
    `INSERT INTO works (author_id, picture_id, title, caption, facts, snapshot, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING id`,
    [author.id, photoId, snapshot.title, caption, facts, kept, ctx.clock.now()],
  );
  return getWork(ctx, author, { workId: id });
}

export async function editCaption(ctx, author, { workId, caption }) {
  const values = [workId, author.id, caption];
  found(await ctx.db.run(`UPDATE works SET caption = $3 WHERE ${OWN_WORK}`, values));
  return getWork(ctx, author, { workId });
}

export async function deleteWork({ db }, author, { workId }) {
  found(await db.run(`DELETE FROM works WHERE ${OWN_WORK}`, [workId, author.id]));
}

export async function setPinned(ctx, author, { workId, pinned }) {
  const { db, clock } = ctx;
  if (!author.isArtist) throw new Refusal(403, 'community.artistsOnly');
  // One pin at a time, or two at once could both find room.
  await db.run('SELECT 1 FROM users WHERE id = $1 FOR NO KEY UPDATE', [author.id]);
  const values = [workId, author.id, pinned ? clock.now() : null];
  found(await db.run(`UPDATE works SET pinned_at = $3 WHERE ${OWN_WORK}`, values));
  const pins = await db.run(
    'SELECT 1 FROM works WHERE author_id = $1 AND pinned_at IS NOT NULL AND NOT hidden',
    [author.id],
  );
  if (pins > MAX_PINNED_WORKS) {
    throw new Refusal(409, 'community.portfolioFull', { max: MAX_PINNED_WORKS });
  }
  return getWork(ctx, author, { workId });
}

export const isWorkPicture = async ({ db }, mediaId) =>
  (await db.run('SELECT 1 FROM works WHERE picture_id = $1 AND NOT hidden LIMIT 1', [mediaId])) > 0;
