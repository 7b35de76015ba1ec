// An account as its owner sees and changes it.
import { mediaUrlSql, requireOwnMedia } from '../media/index.js';

export const readAccount = ({ db }, userId) =>
  db.one(
    `SELECT id, email, phone, display_name, bio, ${mediaUrlSql('avatar_id')} AS avatar_url,
            is_artist, is_operator, follower_count, locale, theme, created_at
     FROM users WHERE id = $1`,
    [userId],
  );

/** Fields left out stay as they are; an `avatarId` of null removes the picture. */
export async function updateAccount(ctx, userId, { displayName, bio, locale, theme, avatarId }) {
  if (avatarId) await requireOwnMedia(ctx, userId, [avatarId]);
  await ctx.db.run(
    `UPDATE users SET
       display_name = coalesce($2, display_name), bio = coalesce($3, bio),
       locale = coalesce($4, locale), theme = coalesce($5, theme),
       avatar_id = CASE WHEN $6 THEN $7 ELSE avatar_id END
     WHERE id = $1`,
    [userId, displayName, bio, locale, theme, avatarId !== undefined, avatarId],
  );
  return readAccount(ctx, userId);
}

export const isAvatar = ({ db }, mediaId) =>
  db.run('SELECT 1 FROM users WHERE avatar_id = $1', [mediaId]);
