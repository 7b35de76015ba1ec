// Liking a work.
import { holdWork } from './works.js';

/** Sets the like to `liked`, or turns it over when that is left out. */
export async function setLike(ctx, user, { workId, liked: wanted }) {
  const { db, clock } = ctx;
  await holdWork(ctx, user, workId);
  const pair = [workId, user.id];
  const liked =
    wanted ?? !(await db.run('SELECT 1 FROM likes WHERE work_id = $1 AND user_id = $2', pair));
  if (liked) {
    await db.run(
      'INSERT INTO likes (work_id, user_id, created_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
      [...pair, clock.now()],
    );
  } else {
    await db.run('DELETE FROM likes WHERE work_id = $1 AND user_id = $2', pair);
  }
  return { liked, ...(await db.one('SELECT like_count FROM works WHERE id = $1', [workId])) };
}
