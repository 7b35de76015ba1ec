// The job that asks Alipay for the refunds and payouts that are owed, and books what it answers.
import { inTransaction } from '../../database/inTransaction.js';
import { notFound, Refusal } from '../../Refusal.js';
import { moveFunds } from './ledger.js';
import { sweepDue } from './sweepDue.js';
import { addressPayouts } from './transferQueue.js';

const PAYOUT_TITLE = '豆雀 Beadlark';
const TRIES_BEFORE_TELLING_OPERATOR = 5;

const requestIdOf = ({ id }, attempt) => `${id.replaceAll('-', '')}_${attempt}`;

async function send(alipay, transfer) {
  const { type, tradeId, amountFen, attempt, payee } = transfer;
  const requestId = requestIdOf(transfer, attempt);
  if (type === 'refund') return alipay.refund({ tradeId, requestId, amountFen });

  // A new attempt has a new number, so Alipay would not see that the last one got through after all.
  const last = attempt > 1 && (await alipay.queryTransfer(requestIdOf(transfer, attempt - 1)));
  if (last && last.state !== 'failed') return last;
  return alipay.transfer({ requestId, amountFen, title: PAYOUT_TITLE, payee });
}

const markSent = (context, { id, type, tradeId }) =>
  inTransaction(context, async (ctx) => {
    const isNews = await ctx.db.run(
      `UPDATE transfers SET status = 'sent', sent_at = $2, due_at = NULL, failure = NULL
       WHERE id = $1 AND status <> 'sent'`,
      [id, ctx.clock.now()],
    );
    const funds = type === 'refund' ? 'owed_to_buyers' : 'owed_to_makers';
    if (isNews) await moveFunds(ctx, { id: tradeId, funds }, 'alipay');
  });

const markFailed = ({ db }, { id, attempt }, reason) =>
  db.run(
    `UPDATE transfers SET status = 'failed', failure = $3, due_at = NULL
     WHERE id = $1 AND attempt = $2 AND status = 'pending'`,
    [id, attempt, reason],
  );

/** Books a failed transfer that the operator has paid some other way, as for a very old order. */
export async function settleByHand(ctx, id) {
  const transfer = await ctx.db.one('SELECT * FROM transfers WHERE id = $1 FOR UPDATE', [id]);
  if (!transfer) throw notFound();
  if (transfer.status !== 'failed') throw new Refusal(409, 'payments.notFailed');
  await markSent(ctx, transfer);
}

export async function sendTransfers(ctx) {
  // Catches a payout that was released just as its maker saved an account.
  await addressPayouts(ctx);
  await sweepDue(ctx, 'transfers', async (transfer) => {
    const { state, reason } = await send(ctx.gateways.alipay, transfer);
    if (state === 'sent') await markSent(ctx, transfer);
    if (state === 'failed') await markFailed(ctx, transfer, reason);
  });
  await ctx.db.run(
    `UPDATE transfers SET failure = 'NO_ANSWER'
     WHERE due_at IS NOT NULL AND failure IS NULL AND tries >= $1`,
    [TRIES_BEFORE_TELLING_OPERATOR],
  );
}
