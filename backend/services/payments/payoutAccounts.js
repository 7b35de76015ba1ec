// The Alipay account to which a maker's payouts go.
import { addressPayouts } from './transferQueue.js';

export async function findPayoutAccount({ db }, userId) {
  const account = await db.one('SELECT login, name FROM payout_accounts WHERE user_id = $1', [
    userId,
  ]);
  return account ?? null;
}

/** Saving also sends whatever waited for an account, or failed on the old one. */
export async function savePayoutAccount(ctx, userId, { login, name }) {
  await ctx.db.run(
    `INSERT INTO payout_accounts (user_id, login, name) VALUES ($1, $2, $3)
     ON CONFLICT (user_id) DO UPDATE SET login = $2, name = $3`,
    [userId, login, name],
  );
  await ctx.db.run(
    `UPDATE transfers SET status = 'needs_account'
     WHERE recipient_id = $1 AND type = 'payout' AND status = 'failed'`,
    [userId],
  );
  await addressPayouts(ctx, userId);
  return { login, name };
}
