// The community's step in deleting an account. The tables' triggers put the counts right.
const OWN_ROWS = [
  'works WHERE author_id = $1',
  'likes WHERE user_id = $1',
  'comments WHERE author_id = $1',
  'follows WHERE $1 IN (follower_id, followed_id)',
  'blocks WHERE $1 IN (blocker_id, blocked_id)',
  'reports WHERE reporter_id = $1',
  'artist_applications WHERE user_id = $1',
];

export async function leaveCommunity({ db }, userId) {
  for (const rows of OWN_ROWS) await db.run(`DELETE FROM ${rows}`, [userId]);
}
