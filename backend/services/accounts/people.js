// What other areas need to know of an account.
import { signedOut } from '../../Refusal.js';
import { mediaUrlSql } from '../media/index.js';

/** SQL for the public face of the `users` row with this alias, or null where a join found none. */
export const personJson = (alias) => `
  CASE WHEN ${alias}.id IS NOT NULL THEN json_build_object(
    'id', ${alias}.id,
    'displayName', ${alias}.display_name,
    'avatarUrl', ${mediaUrlSql(`${alias}.avatar_id`)},
    'isArtist', ${alias}.is_artist,
    'deleted', ${alias}.deleted_at IS NOT NULL
  ) END`;

/** Keeps the account from being deleted until the transaction ends. */
export async function holdAccount({ db }, userId) {
  const held = await db.run(
    'SELECT 1 FROM users WHERE id = $1 AND deleted_at IS NULL FOR KEY SHARE',
    [userId],
  );
  if (!held) throw signedOut();
}
