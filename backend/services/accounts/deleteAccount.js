// Deletes an account: every area removes its part or refuses, all in one transaction.
import { inTransaction } from '../../database/inTransaction.js';
import { removeMediaOf } from '../media/sweepMedia.js';

export async function deleteAccount(context, userId) {
  await inTransaction(context, async (ctx) => {
    // Waits for the account's writes in flight, and keeps new ones out.
    const { email, phone } = await ctx.db.one(
      'SELECT email, phone FROM users WHERE id = $1 FOR UPDATE',
      [userId],
    );
    for (const area of ctx.areas) await area.deleteAccount?.(ctx, userId);

    for (const table of ['sessions', 'known_devices', 'feedback']) {
      await ctx.db.run(`DELETE FROM ${table} WHERE user_id = $1`, [userId]);
    }
    // An answer kept for someone else's retry may quote this person's name or address.
    await ctx.db.run(
      'DELETE FROM idempotency_keys WHERE user_id = $1 OR strpos(answer::text, $1::text) > 0',
      [userId],
    );
    await ctx.db.run('DELETE FROM sign_in_codes WHERE address IN ($1, $2)', [email, phone]);
    await ctx.db.run(
      `UPDATE users SET email = NULL, phone = NULL, display_name = '', bio = '', avatar_id = NULL,
         is_artist = false, is_operator = false, locale = DEFAULT, theme = DEFAULT, deleted_at = $2
       WHERE id = $1`,
      [userId, ctx.clock.now()],
    );
  });
  // Files cannot be rolled back, so they go last. The daily sweep catches any that are left.
  await removeMediaOf(context, userId).catch((error) =>
    context.log.error({ err: error }, "A deleted account's pictures wait for the sweep"),
  );
}
