// Payments' step in deleting an account: no money may be left behind, and no Alipay login.
import { Refusal } from '../../Refusal.js';

export async function closePaymentsAccount({ db }, userId) {
  if (await db.run(`SELECT 1 FROM trades WHERE payer_id = $1 AND funds = 'held'`, [userId])) {
    throw new Refusal(409, 'payments.moneyHeld');
  }
  const owed = await db.one(
    `SELECT type FROM transfers WHERE recipient_id = $1 AND status <> 'sent'`,
    [userId],
  );
  if (owed?.type === 'refund') throw new Refusal(409, 'payments.refundOwed');
  if (owed) throw new Refusal(409, 'payments.payoutOwed');
  await db.run('DELETE FROM payout_accounts WHERE user_id = $1', [userId]);
  await db.run('UPDATE transfers SET payee = NULL WHERE recipient_id = $1', [userId]);
}
