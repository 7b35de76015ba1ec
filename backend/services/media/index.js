// Stored pictures. Each is private to its uploader until an area shows it to someone else.
import { randomUUID } from 'node:crypto';

import { notFound, Refusal } from '../../Refusal.js';
import { cleanPicture } from './cleanPicture.js';
import { readMediaBytes, writeMediaFile } from './mediaFiles.js';

export { cleanPicture, readMediaBytes };

const SMALL_SIDE = 640;

export const mediaUrl = (id) => (id ? `/media/${id}` : null);
export const mediaUrlSql = (column) => `('/media/' || ${column})`;

export async function storeMedia(ctx, ownerId, upload) {
  const { bytes, type, width, height } = await cleanPicture(upload);
  const isSmall = Math.max(width, height) <= SMALL_SIDE;
  const small = isSmall ? bytes : (await cleanPicture(bytes, SMALL_SIDE)).bytes;
  const id = randomUUID();
  // The row comes first, so that the sweep finds the files of an upload that was cut short.
  await ctx.db.run(
    `INSERT INTO media (id, owner_id, type, width, height, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [id, ownerId, type, width, height, ctx.clock.now()],
  );
  await writeMediaFile(ctx, id, 'full', bytes);
  await writeMediaFile(ctx, id, 'small', small);
  return { id, url: mediaUrl(id), width, height };
}

/** Refuses unless the user uploaded all these pictures: using one can show it to others. */
export async function requireOwnMedia({ db }, userId, ids) {
  const owned = await db.run(
    'SELECT 1 FROM media WHERE id = ANY($1) AND owner_id = $2 FOR KEY SHARE',
    [ids, userId],
  );
  if (owned < new Set(ids).size) throw new Refusal(400, 'account.pictureMissing');
}

export async function findVisibleMedia(ctx, id, viewer) {
  const media = await ctx.db.one('SELECT id, owner_id, type FROM media WHERE id = $1', [id]);
  if (!media) throw notFound();
  if (media.ownerId === viewer?.id) return media;
  for (const area of ctx.areas) {
    if (await area.mayViewMedia?.(ctx, id, viewer)) return media;
  }
  throw notFound();
}
