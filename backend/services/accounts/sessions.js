// Session tokens: random, stored only as a hash, and ended by signing out or long disuse.
import { randomBytes } from 'node:crypto';

import { before } from '../../time.js';
import { digest } from '../digest.js';

const IDLE_LIMIT = { days: 180 };
const NOTE_USE_EVERY = { days: 1 };

export async function startSession({ db, clock }, userId) {
  const token = randomBytes(32).toString('base64url');
  await db.run('INSERT INTO sessions (token_hash, user_id, used_at) VALUES ($1, $2, $3)', [
    digest(token),
    userId,
    clock.now(),
  ]);
  return token;
}

export async function findSessionUser({ db, clock }, token) {
  const now = clock.now();
  const tokenHash = digest(token);
  const found = await db.one(
    `SELECT u.id, u.display_name, u.is_operator, u.is_artist, u.locale, s.used_at
     FROM sessions s JOIN users u ON u.id = s.user_id
     WHERE s.token_hash = $1 AND s.used_at > $2 AND u.deleted_at IS NULL`,
    [tokenHash, before(now, IDLE_LIMIT)],
  );
  if (!found) return null;
  const { usedAt, ...user } = found;
  if (usedAt < before(now, NOTE_USE_EVERY)) {
    await db.run('UPDATE sessions SET used_at = $2 WHERE token_hash = $1', [tokenHash, now]);
  }
  return user;
}

export async function endSession({ db }, token) {
  await db.run('DELETE FROM sessions WHERE token_hash = $1', [digest(token)]);
}

export async function endOtherSessions({ db }, userId, keptToken) {
  await db.run('DELETE FROM sessions WHERE user_id = $1 AND token_hash <> $2', [
    userId,
    digest(keptToken),
  ]);
}

export const forgetIdleSessions = ({ db, clock }) =>
  db.run('DELETE FROM sessions WHERE used_at <= $1', [before(clock.now(), IDLE_LIMIT)]);
