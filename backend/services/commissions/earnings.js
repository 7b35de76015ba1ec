// A maker's money: what is held for their jobs, what they have earned, and each payout.
import { HELD_STATUSES } from '../../../core/commissions/states.js';
import { findPayoutAccount } from '../payments/payoutAccounts.js';
import { listPayouts, payoutTotals } from '../payments/transferLists.js';

export async function readEarnings(ctx, user) {
  const held = await ctx.db.one(
    `SELECT coalesce(sum(price_fen), 0) AS held_fen FROM requests
     WHERE maker_id = $1 AND status = ANY($2)`,
    [user.id, HELD_STATUSES],
  );
  return {
    ...held,
    ...(await payoutTotals(ctx, user.id)),
    account: await findPayoutAccount(ctx, user.id),
  };
}

export async function listOwnPayouts(ctx, user, page) {
  const { items, nextCursor } = await listPayouts(ctx, user.id, page);
  const requests = await ctx.db.many('SELECT id, title FROM requests WHERE id = ANY($1)', [
    items.map(({ payableId }) => payableId),
  ]);
  const titles = new Map(requests.map(({ id, title }) => [id, title]));
  const present = ({ id, payableId, status, amountFen, createdAt }) => ({
    id,
    status,
    amountFen,
    createdAt,
    requestId: payableId,
    title: titles.get(payableId),
  });
  return { items: items.map(present), nextCursor };
}
