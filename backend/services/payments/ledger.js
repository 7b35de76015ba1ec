// The double-entry ledger. Each trade's money moves as a whole from one account to the next:
//   alipay → held → sales | owed_to_makers | owed_to_buyers → alipay

/** Moves the money of a trade, as last read, to another account. */
export async function moveFunds({ db, clock }, trade, account) {
  const moved = await db.run(
    `WITH moved AS (UPDATE trades SET funds = $3 WHERE id = $1 AND funds = $2 RETURNING amount_fen),
     totalled AS (INSERT INTO ledger_totals SELECT $2, $3, amount_fen FROM moved)
     INSERT INTO ledger_entries (trade_id, debit, credit, amount_fen, created_at)
     SELECT $1, $2, $3, amount_fen, $4 FROM moved`,
    [trade.id, trade.funds, account, clock.now()],
  );
  if (!moved) throw new Error(`The money of trade ${trade.id} is not in ${trade.funds}`);
  return { ...trade, funds: account };
}

/** Leaves one row of totals for each pair of accounts. */
export const foldTotals = ({ db }) =>
  db.run(
    `WITH folded AS (DELETE FROM ledger_totals RETURNING *)
     INSERT INTO ledger_totals SELECT debit, credit, sum(amount_fen) FROM folded GROUP BY 1, 2`,
  );

/** Each account's balance. What is at Alipay always equals the sum of the others. */
export function readBalances({ db }) {
  const credited = (account) =>
    `coalesce(sum(amount_fen) FILTER (WHERE credit = '${account}'), 0)
     - coalesce(sum(amount_fen) FILTER (WHERE debit = '${account}'), 0)`;
  return db.one(
    `SELECT -(${credited('alipay')}) AS alipay_fen,
            ${credited('held')} AS held_fen,
            ${credited('sales')} AS sales_fen,
            ${credited('owed_to_buyers')} AS owed_to_buyers_fen,
            ${credited('owed_to_makers')} AS owed_to_makers_fen
     FROM ledger_totals`,
  );
}
