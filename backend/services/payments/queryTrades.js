// Asking Alipay about trades for which no notification has come.
import { after } from '../../time.js';
import { payablesOf } from './payables.js';
import { sweepDue } from './sweepDue.js';
import { applyReport, lockOwnPayable } from './trades.js';

// Alipay's clock decides when a trade expires, and ours may run ahead of it.
const CLOCK_MARGIN = { minutes: 10 };

async function queryTrade(ctx, tradeId) {
  const report = await ctx.gateways.alipay.queryTrade(tradeId);
  if (report && !(await applyReport(ctx, report))) {
    throw new Error(`Alipay's report does not match trade ${tradeId}`);
  }
  return report;
}

/** Brings a payable up to date with Alipay. False if Alipay gave no answer; the job asks again. */
export async function catchUpWithAlipay(ctx, { kind, id }) {
  const open = await ctx.db.many(
    'SELECT id FROM trades WHERE payable_id = $1 AND kind = $2 AND due_at IS NOT NULL',
    [id, kind],
  );
  try {
    for (const trade of open) await queryTrade(ctx, trade.id);
    return true;
  } catch (error) {
    ctx.log.warn({ err: error, kind, id }, 'Could not ask Alipay');
    return false;
  }
}

/** For a buyer who is back from Alipay: `paid`, `unpaid`, `returned` or `unknown`. */
export async function checkPayment(ctx, payable, userId) {
  await lockOwnPayable(ctx, payable, userId);
  const answered = await catchUpWithAlipay(ctx, payable);
  const { accepted } = await ctx.db.one(
    `SELECT bool_or(accepted) AS accepted FROM trades
     WHERE payable_id = $1 AND kind = $2 AND status = 'paid'`,
    [payable.id, payable.kind],
  );
  if (accepted !== null) return { state: accepted ? 'paid' : 'returned' };
  return { state: answered ? 'unpaid' : 'unknown' };
}

export const queryOverdueTrades = (ctx) =>
  sweepDue(ctx, 'trades', async ({ id, kind, payableId, expiresAt }) => {
    const isOver = after(expiresAt, CLOCK_MARGIN) <= ctx.clock.now();
    const report = await queryTrade(ctx, id);
    if (!report && isOver) await ctx.db.run('UPDATE trades SET due_at = NULL WHERE id = $1', [id]);
    if (report?.state !== 'waiting') return;

    const bill = await payablesOf(ctx)[kind].lock(ctx, payableId);
    if (isOver || !bill?.isDue) {
      await ctx.gateways.alipay.closeTrade(id);
      await applyReport(ctx, { ...report, state: 'closed' });
    }
  });
