// Makes a retried write harmless: its answer is stored in the transaction that did the work.
import { Refusal } from '../Refusal.js';
import { before } from '../time.js';
import { digest } from './digest.js';

const KEPT_FOR = { days: 7 };

export async function runOnce({ db, clock }, { userId, key, request }, work) {
  const id = digest(`${userId}:${key}`);
  const fingerprint = digest(JSON.stringify(request));
  // A twin that is still running holds this row, so the insert waits for its outcome.
  const isFirst = await db.run(
    `INSERT INTO idempotency_keys (id, user_id, fingerprint, created_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT DO NOTHING`,
    [id, userId, fingerprint, clock.now()],
  );
  if (!isFirst) {
    const first = await db.one('SELECT * FROM idempotency_keys WHERE id = $1', [id]);
    if (first.fingerprint !== fingerprint) throw new Refusal(422, 'account.keyReused');
    return first.answer.result;
  }
  const result = await work();
  await db.run('UPDATE idempotency_keys SET answer = $2 WHERE id = $1', [id, { result }]);
  return result;
}

export const forgetOldKeys = ({ db, clock }) =>
  db.run('DELETE FROM idempotency_keys WHERE created_at < $1', [before(clock.now(), KEPT_FOR)]);
