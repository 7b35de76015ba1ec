// Commissions' step in deleting an account. Paid ones stay as records, with nothing personal.
import { HELD_STATUSES } from '../../../core/commissions/states.js';
import { Refusal } from '../../Refusal.js';
import { setStatus } from './requests.js';

const ERASURES = [
  `DELETE FROM requests r WHERE client_id = $1
     AND NOT EXISTS (SELECT 1 FROM request_events WHERE request_id = r.id AND status = 'paid')`,
  'DELETE FROM request_images USING requests WHERE id = request_id AND client_id = $1',
  "UPDATE requests SET title = '', description = '', address = NULL WHERE client_id = $1",
  'UPDATE requests SET tracking = NULL WHERE client_id = $1 OR maker_id = $1',
  `UPDATE request_events SET note = NULL FROM requests
   WHERE id = request_id AND (client_id = $1 OR maker_id = $1)`,
  "UPDATE bids SET note = '', withdrawn = true, client_unread = 0 WHERE maker_id = $1",
  'UPDATE bids SET maker_unread = 0 WHERE client_id = $1 AND maker_unread > 0',
  'DELETE FROM messages WHERE sender_id = $1',
];

export async function leaveCommissions(ctx, userId) {
  // Locked, so that no payment or award arrives between this check and the deletion.
  const live = await ctx.db.many(
    `SELECT id, status, client_id, maker_id FROM requests
     WHERE status NOT IN ('completed', 'cancelled') AND id IN (
       SELECT id FROM requests WHERE client_id = $1
       UNION ALL SELECT request_id FROM bids WHERE maker_id = $1)
     ORDER BY id FOR UPDATE`,
    [userId],
  );
  for (const { id, status, clientId, makerId } of live) {
    if (![clientId, makerId].includes(userId)) continue;
    if (HELD_STATUSES.includes(status)) throw new Refusal(409, 'commissions.moneyHeld');
    if (makerId === userId) await setStatus(ctx, id, 'cancelled', { role: 'maker' });
  }
  for (const sql of ERASURES) await ctx.db.run(sql, [userId]);
}
