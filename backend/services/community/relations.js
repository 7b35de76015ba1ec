// Following and blocking.
import { Refusal } from '../../Refusal.js';
import { found, notBlocked } from './visibility.js';

// Locked in one order, so that a follow cannot slip past a block or a deletion made at that moment.
async function holdPair({ db }, user, otherId) {
  if (user.id === otherId) throw new Refusal(400, 'community.notYourself');
  const held = await db.run(
    'SELECT 1 FROM users WHERE id IN ($1, $2) AND deleted_at IS NULL ORDER BY id FOR NO KEY UPDATE',
    [user.id, otherId],
  );
  found(held === 2);
}

export async function setFollowed(ctx, user, { userId, followed }) {
  const { db, clock } = ctx;
  await holdPair(ctx, user, userId);
  const pair = [user.id, userId];
  if (followed) {
    found(await db.run(`SELECT 1 WHERE ${notBlocked('$2::uuid', '$1')}`, pair));
    await db.run(
      `INSERT INTO follows (follower_id, followed_id, created_at) VALUES ($1, $2, $3)
       ON CONFLICT DO NOTHING`,
      [...pair, clock.now()],
    );
  } else {
    await db.run('DELETE FROM follows WHERE follower_id = $1 AND followed_id = $2', pair);
  }
  return {
    followed,
    ...(await db.one('SELECT follower_count FROM users WHERE id = $1', [userId])),
  };
}

export async function setBlocked(ctx, user, { userId, blocked }) {
  const { db } = ctx;
  await holdPair(ctx, user, userId);
  const pair = [user.id, userId];
  if (blocked) {
    await db.run(
      'INSERT INTO blocks (blocker_id, blocked_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
      pair,
    );
    await db.run(
      'DELETE FROM follows WHERE (follower_id, followed_id) IN (($1, $2), ($2, $1))',
      pair,
    );
  } else {
    await db.run('DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2', pair);
  }
}
