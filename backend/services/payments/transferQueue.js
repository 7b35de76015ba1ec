// Writes down the refunds and payouts that are owed. A job sends them once that has committed.
import { notFound } from '../../Refusal.js';
import { moveFunds } from './ledger.js';

export const SEND_TRANSFERS = 'send-transfers';

export async function queueRefund(ctx, trade) {
  await moveFunds(ctx, trade, 'owed_to_buyers');
  await ctx.db.run(
    `INSERT INTO transfers (trade_id, type, recipient_id, amount_fen, status, created_at, due_at)
     VALUES ($1, 'refund', $2, $3, 'pending', $4, $4)`,
    [trade.id, trade.payerId, trade.amountFen, ctx.clock.now()],
  );
  await ctx.jobs.wake(SEND_TRANSFERS, ctx.db);
}

export async function queuePayout(ctx, trade, makerId) {
  await moveFunds(ctx, trade, 'owed_to_makers');
  await ctx.db.run(
    `INSERT INTO transfers (trade_id, type, recipient_id, amount_fen, status, created_at)
     VALUES ($1, 'payout', $2, $3, 'needs_account', $4)`,
    [trade.id, makerId, trade.amountFen, ctx.clock.now()],
  );
  await addressPayouts(ctx, makerId);
}

/** Starts an attempt at each waiting payout whose maker has an account: one maker's, or all. */
export async function addressPayouts({ db, clock, jobs }, makerId = null) {
  const started = await db.run(
    `UPDATE transfers
     SET status = 'pending', attempt = attempt + 1, tries = 0, failure = NULL, due_at = $2,
         payee = jsonb_build_object('login', login, 'name', name)
     FROM payout_accounts
     WHERE status = 'needs_account' AND user_id = recipient_id
       AND ($1::uuid IS NULL OR recipient_id = $1)`,
    [makerId, clock.now()],
  );
  if (started) await jobs.wake(SEND_TRANSFERS, db);
}

/** Tries a failed or stalled transfer again now. A failed payout goes to today's account. */
export async function retryTransfer(ctx, id) {
  const { db, clock, jobs } = ctx;
  const transfer = await db.one('SELECT * FROM transfers WHERE id = $1 FOR UPDATE', [id]);
  if (!transfer) throw notFound();
  if (!transfer.failure) return;
  if (transfer.type === 'payout' && transfer.status === 'failed') {
    await db.run(`UPDATE transfers SET status = 'needs_account' WHERE id = $1`, [id]);
    await addressPayouts(ctx, transfer.recipientId);
  } else {
    await db.run(
      `UPDATE transfers SET status = 'pending', failure = NULL, tries = 0, due_at = $2
       WHERE id = $1`,
      [id, clock.now()],
    );
    await jobs.wake(SEND_TRANSFERS, db);
  }
}
