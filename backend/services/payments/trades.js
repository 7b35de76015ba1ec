// Taking a payment: the order string out, and Alipay's word on it back in.
// Whatever locks both takes the payable first and its trade second.
import { inTransaction } from '../../database/inTransaction.js';
import { notFound, Refusal } from '../../Refusal.js';
import { after } from '../../time.js';
import { moveFunds } from './ledger.js';
import { payablesOf } from './payables.js';
import { queueRefund } from './transferQueue.js';

const TIME_TO_PAY = { minutes: 30 };
const LEAST_TIME_TO_PAY = { minutes: 2 };
const NOTIFICATION_OVERDUE = { minutes: 1 };

export async function lockOwnPayable(ctx, { kind, id }, userId) {
  const bill = await payablesOf(ctx)[kind].lock(ctx, id);
  if (bill?.payerId !== userId) throw notFound();
  return bill;
}

/** A retry gets the same trade while that lasts, because Alipay charges a trade only once. */
async function openTrade({ db, clock }, { kind, id }, { payerId, amountFen, deadline }) {
  const now = clock.now();
  const open = await db.one(
    `SELECT * FROM trades
     WHERE payable_id = $1 AND kind = $2 AND amount_fen = $3 AND status = 'pending'
       AND expires_at >= $4`,
    [id, kind, amountFen, deadline ?? after(now, LEAST_TIME_TO_PAY)],
  );
  if (open) return open;
  const expiresAt = deadline ?? after(now, TIME_TO_PAY);
  return db.one(
    `INSERT INTO trades (payable_id, kind, amount_fen, payer_id, created_at, expires_at, due_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING *`,
    [id, kind, amountFen, payerId, now, expiresAt, after(now, NOTIFICATION_OVERDUE)],
  );
}

export const startPayment = (context, payable, userId) =>
  inTransaction(context, async (ctx) => {
    const bill = await lockOwnPayable(ctx, payable, userId);
    const now = ctx.clock.now();
    if (!bill.isDue || (bill.deadline && bill.deadline <= now)) {
      throw new Refusal(409, 'payments.notDue');
    }
    const { id: tradeId, amountFen, expiresAt } = await openTrade(ctx, payable, bill);
    const { subject } = payablesOf(ctx)[payable.kind];
    return {
      orderString: ctx.gateways.alipay.orderString({ tradeId, amountFen, subject, expiresAt, now }),
    };
  });

const receiveMoney = (context, { id, kind, payableId, amountFen }, alipayNumber) =>
  inTransaction(context, async (ctx) => {
    const bill = await payablesOf(ctx)[kind].lock(ctx, payableId);
    const accepted = Boolean(bill?.isDue) && bill.amountFen === amountFen;
    const trade = await ctx.db.one(
      `UPDATE trades SET status = 'paid', accepted = $2, alipay_number = $3, due_at = NULL
       WHERE id = $1 AND status = 'pending' RETURNING *`,
      [id, accepted, alipayNumber],
    );
    if (!trade) return;
    const held = await moveFunds(ctx, trade, 'held');
    if (accepted) await payablesOf(ctx)[kind].markPaid(ctx, payableId);
    else await queueRefund(ctx, held);
  });

/** Acts on what Alipay says of a trade. Only the first final word counts, so repeats do nothing. */
export async function applyReport(ctx, { tradeId, amountFen, state, alipayNumber }) {
  const trade = await ctx.db.one('SELECT * FROM trades WHERE id = $1', [tradeId]);
  if (!trade || trade.amountFen !== amountFen) return false;
  if (state === 'paid') await receiveMoney(ctx, trade, alipayNumber);
  if (state === 'closed') {
    await ctx.db.run(
      `UPDATE trades SET status = 'closed', due_at = NULL WHERE id = $1 AND status = 'pending'`,
      [tradeId],
    );
  }
  return true;
}

/** Whether the posted form was Alipay's word on one of our trades. */
export async function applyNotification(ctx, form) {
  const report = ctx.gateways.alipay.readNotification(form);
  return report !== null && applyReport(ctx, report);
}
