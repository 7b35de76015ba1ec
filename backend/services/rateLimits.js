// The counters behind rate limits, as a store for express-rate-limit.
import { after } from '../time.js';
import { digest } from './digest.js';

export function createHitStore({ db, clock }, name, minutes) {
  const prefix = `${name}:`;
  const idOf = (key) => digest(prefix + key);
  return {
    prefix,
    increment(key) {
      const now = clock.now();
      return db.one(
        `INSERT INTO rate_limits AS counter (id, hits, resets_at) VALUES ($1, 1, $3)
         ON CONFLICT (id) DO UPDATE SET
           hits = CASE WHEN counter.resets_at <= $2 THEN 1 ELSE counter.hits + 1 END,
           resets_at = CASE WHEN counter.resets_at <= $2 THEN $3 ELSE counter.resets_at END
         RETURNING hits AS total_hits, resets_at AS reset_time`,
        [idOf(key), now, after(now, { minutes })],
      );
    },
    decrement: (key) =>
      db.run('UPDATE rate_limits SET hits = hits - 1 WHERE id = $1 AND hits > 0', [idOf(key)]),
    resetKey: (key) => db.run('DELETE FROM rate_limits WHERE id = $1', [idOf(key)]),
  };
}

export const forgetOldHits = ({ db, clock }) =>
  db.run('DELETE FROM rate_limits WHERE resets_at <= $1', [clock.now()]);
