// Makes a signed-in account without the round trip of a code.
import { randomBytes } from 'node:crypto';

import { startSession } from '../../backend/services/accounts/sessions.js';

export async function makeUser(ctx, traits = {}) {
  const tag = randomBytes(5).toString('hex');
  const {
    email = `${tag}@example.com`,
    displayName = `Crafter ${tag}`,
    bio = '',
    locale = 'en',
    isOperator = false,
    isArtist = false,
  } = traits;
  const user = await ctx.db.one(
    `INSERT INTO users (email, display_name, bio, locale, is_operator, is_artist, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING *`,
    [email, displayName, bio, locale, isOperator, isArtist, ctx.clock.now()],
  );
  return { ...user, token: await startSession(ctx, user.id) };
}
