// Refunds and payouts as makers, buyers and the operator see them.
import { fetchPage } from '../../database/fetchPage.js';
import { personJson } from '../accounts/people.js';

const COLUMNS = `t.seq, t.id, t.type, t.status, t.amount_fen, t.failure, t.created_at, t.sent_at,
  trades.kind, trades.payable_id`;
const WITH_TRADES = 'transfers t JOIN trades ON trades.id = t.trade_id';

/** SQL for a JSON list of the refunds and payout of the payable whose id is in this column. */
export const transfersJson = (idColumn) => `(
  SELECT coalesce(json_agg(json_build_object(
    'type', t.type, 'status', t.status, 'amountFen', t.amount_fen
  ) ORDER BY t.seq), '[]')
  FROM ${WITH_TRADES} WHERE trades.payable_id = ${idColumn})`;

export const listPayouts = ({ db }, makerId, page) =>
  fetchPage(
    db,
    page,
    `SELECT ${COLUMNS} FROM ${WITH_TRADES}
     WHERE t.seq < $1 AND recipient_id = $3 AND type = 'payout' ORDER BY t.seq DESC LIMIT $2`,
    [makerId],
  );

/** All that was released to a maker, and the part of it that has not reached them yet. */
export const payoutTotals = ({ db }, makerId) =>
  db.one(
    `SELECT coalesce(sum(amount_fen), 0) AS earned_fen,
            coalesce(sum(amount_fen) FILTER (WHERE status <> 'sent'), 0) AS owed_fen
     FROM transfers WHERE recipient_id = $1 AND type = 'payout'`,
    [makerId],
  );

export const listFailedTransfers = ({ db }, page) =>
  fetchPage(
    db,
    page,
    `SELECT ${COLUMNS}, t.payee, trades.alipay_number, ${personJson('users')} AS recipient
     FROM ${WITH_TRADES} JOIN users ON users.id = t.recipient_id
     WHERE t.seq < $1 AND t.failure IS NOT NULL ORDER BY t.seq DESC LIMIT $2`,
  );
