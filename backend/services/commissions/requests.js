// Posting a request, and the two steps that every later change starts and ends with.
import { earliestToday } from '../../../core/commissions/days.js';
import { readDeadline } from '../../../core/commissions/fields.js';
import { AUTO_COMPLETE_DAYS } from '../../../core/commissions/states.js';
import { after } from '../../time.js';
import { requireOwnMedia } from '../media/index.js';

/** Changes to one request take turns on this lock, which is taken before any trade's. */
export const lockRequest = ({ db }, id) =>
  db.one('SELECT * FROM requests WHERE id = $1 FOR UPDATE', [id]);

export function setStatus({ db, clock }, id, status, { role, note }) {
  const now = clock.now();
  const completesAt = status === 'shipped' ? after(now, { days: AUTO_COMPLETE_DAYS }) : null;
  return db.run(
    `WITH moved AS (UPDATE requests SET status = $2, completes_at = $3 WHERE id = $1)
     INSERT INTO request_events (request_id, status, role, note, at) VALUES ($1, $2, $4, $5, $6)`,
    [id, status, completesAt, role, note, now],
  );
}

export async function postRequest(ctx, user, request) {
  const { title, description, widthBeads, budgetFen, imageIds = [] } = request;
  const now = ctx.clock.now();
  const deadline = readDeadline(request.deadline, earliestToday(now));
  await requireOwnMedia(ctx, user.id, imageIds);
  const { id } = await ctx.db.one(
    `INSERT INTO requests (client_id, title, description, width_beads, budget_fen, deadline, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING id`,
    [user.id, title, description, widthBeads, budgetFen, deadline, now],
  );
  await ctx.db.run(
    `INSERT INTO request_images (request_id, media_id, position)
     SELECT $1, * FROM unnest($2::uuid[]) WITH ORDINALITY`,
    [id, [...new Set(imageIds)]],
  );
  await setStatus(ctx, id, 'open', { role: 'client' });
  return id;
}
