// Removes pictures that nothing uses. A use is a foreign key, so no table can be overlooked.
import { inTransaction } from '../../database/inTransaction.js';
import { before } from '../../time.js';
import { removeMediaFiles } from './mediaFiles.js';

const TIME_TO_BE_USED = { days: 7 };

const removeUnused = (context, condition, values) =>
  inTransaction(context, async (ctx) => {
    const uses = await ctx.db.many(
      `SELECT format('NOT EXISTS (SELECT 1 FROM %s t WHERE t.%I = media.id)',
                     conrelid::regclass, attname) AS absent
       FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = conkey[1]
       WHERE confrelid = 'media'::regclass`,
    );
    const conditions = [`(${condition})`, ...uses.map(({ absent }) => absent)].join(' AND ');
    const removed = await ctx.db.many(`DELETE FROM media WHERE ${conditions} RETURNING id`, values);
    for (const { id } of removed) await removeMediaFiles(ctx, id);
  });

export const removeMediaOf = (ctx, ownerId) => removeUnused(ctx, 'owner_id = $1', [ownerId]);

export const sweepMedia = (ctx) =>
  removeUnused(ctx, 'created_at < $1', [before(ctx.clock.now(), TIME_TO_BE_USED)]);
