// What becomes of held money. Call these in the transaction that changes the payable's status.
// A payable is `{ kind, id }`.
import { moveFunds } from './ledger.js';
import { queuePayout, queueRefund } from './transferQueue.js';

async function lockFunds({ db }, { kind, id }, accounts) {
  const trade = await db.one(
    'SELECT * FROM trades WHERE payable_id = $1 AND kind = $2 AND accepted FOR UPDATE',
    [id, kind],
  );
  if (!accounts.includes(trade?.funds)) throw new Error(`No money is held for ${kind} ${id}`);
  return trade;
}

export async function keepAsSale(ctx, payable) {
  await moveFunds(ctx, await lockFunds(ctx, payable, ['held']), 'sales');
}

export async function releaseToMaker(ctx, payable, makerId) {
  await queuePayout(ctx, await lockFunds(ctx, payable, ['held']), makerId);
}

export async function refundPayer(ctx, payable) {
  await queueRefund(ctx, await lockFunds(ctx, payable, ['held', 'sales']));
}
