// The private thread between a client and each bidder. An operator reads it only in a dispute.
import { earliestToday } from '../../../core/commissions/days.js';
import { HELD_STATUSES } from '../../../core/commissions/states.js';
import { Problem } from '../../../core/Problem.js';
import { fetchPage } from '../../database/fetchPage.js';
import { notFound, Refusal } from '../../Refusal.js';
import { personJson } from '../accounts/people.js';
import { notBlocked } from '../community/visibility.js';
import { mediaUrlSql, requireOwnMedia } from '../media/index.js';
import { areOnTerms } from './bids.js';

const MESSAGE = `id, seq AS number, sender_id, text, ${mediaUrlSql('image_id')} AS image_url, at`;

const OTHER = { client: 'maker', maker: 'client' };

/** A hidden request leaves the lists of all its bidders but the chosen one. */
export const SHOWS_TO_BIDDER = '(NOT r.hidden OR r.maker_id = b.maker_id)';

async function findThread({ db }, user, threadId) {
  const thread = await db.one(
    `SELECT b.*, r.title, r.status, b.maker_id = r.maker_id AS is_awarded,
            ${personJson('client')} AS client, ${personJson('maker')} AS maker
     FROM bids b JOIN requests r ON r.id = b.request_id
       JOIN users client ON client.id = b.client_id JOIN users maker ON maker.id = b.maker_id
     WHERE b.id = $1`,
    [threadId],
  );
  if (!thread) return null;
  const side = ['client', 'maker'].find((each) => thread[each].id === user.id);
  const isJudge = user.isOperator && thread.isAwarded && thread.status === 'disputed';
  return side || isJudge ? { ...thread, side } : null;
}

async function findOwnThread(ctx, user, threadId) {
  const thread = await findThread(ctx, user, threadId);
  if (!thread?.side) throw notFound();
  return thread;
}

// While money is held the two must be able to talk, even past a block.
async function isOpen(ctx, { status, isAwarded, withdrawn, client, maker }) {
  if (isAwarded && HELD_STATUSES.includes(status)) return true;
  const isLive = isAwarded ? status !== 'cancelled' : status === 'open' && !withdrawn;
  if (!isLive || client.deleted || maker.deleted) return false;
  return Boolean(await areOnTerms(ctx, client.id, maker.id));
}

export async function readThread(ctx, user, threadId) {
  const thread = await findThread(ctx, user, threadId);
  if (!thread) throw notFound();
  const { id, requestId, title, client, maker, side, lastMessage } = thread;
  return {
    id,
    requestId,
    title,
    client,
    maker,
    lastMessage,
    side: side ?? null,
    lastRead: side ? thread[`${side}Read`] : lastMessage,
    canWrite: Boolean(side) && (await isOpen(ctx, thread)),
  };
}

export async function listMessages(ctx, user, { threadId, ...page }) {
  if (!(await findThread(ctx, user, threadId))) throw notFound();
  return fetchPage(
    ctx.db,
    page,
    `SELECT seq, ${MESSAGE} FROM messages WHERE seq < $1 AND thread_id = $3
     ORDER BY seq DESC LIMIT $2`,
    [threadId],
  );
}

export async function sendMessage(ctx, user, { threadId, text = '', imageId }) {
  const { side, ...thread } = await findOwnThread(ctx, user, threadId);
  if (!(await isOpen(ctx, thread))) throw new Refusal(409, 'commissions.chatClosed');
  if (!text && !imageId) throw new Problem('common.required', { field: 'text' });
  if (imageId) await requireOwnMedia(ctx, user.id, [imageId]);
  // The number is drawn under the thread's row lock, so messages commit in their order.
  return ctx.db.one(
    `WITH thread AS (
       UPDATE bids SET last_message = last_message + 1,
         ${OTHER[side]}_unread = ${OTHER[side]}_unread + 1,
         ${side}_read = ${side}_read + (${side}_read = last_message)::integer
       WHERE id = $1 RETURNING last_message)
     INSERT INTO messages (thread_id, seq, sender_id, text, image_id, at)
     SELECT $1, last_message, $2, $3, $4, $5 FROM thread RETURNING ${MESSAGE}`,
    [threadId, user.id, text, imageId, ctx.clock.now()],
  );
}

export async function markRead(ctx, user, { threadId, number }) {
  const { side, lastMessage } = await findOwnThread(ctx, user, threadId);
  // Subtracting, unlike counting afresh, cannot miss a message that arrives meanwhile.
  await ctx.db.run(
    `UPDATE bids b SET ${side}_read = $2, ${side}_unread = greatest(0, ${side}_unread - (
       SELECT count(*) FROM messages m
       WHERE thread_id = $1 AND m.seq > b.${side}_read AND m.seq <= $2 AND sender_id <> $3))
     WHERE id = $1 AND ${side}_read < $2`,
    [threadId, Math.min(number, lastMessage), user.id],
  );
}

// The app shows only whether there are any, so counting can stop early.
const MAX_TO_DECIDE = 99;

export const countUnread = ({ db, clock }, user) =>
  db.one(
    `SELECT
       (SELECT coalesce(sum(client_unread), 0) FROM bids
        WHERE client_id = $1 AND client_unread > 0) AS mine,
       (SELECT coalesce(sum(maker_unread), 0) FROM bids b JOIN requests r ON r.id = b.request_id
        WHERE b.maker_id = $1 AND maker_unread > 0 AND ${SHOWS_TO_BIDDER}) AS jobs,
       (SELECT count(*) FROM requests WHERE maker_id = $1 AND status = 'paid') AS jobs_to_start,
       (SELECT count(*) FROM (
          SELECT 1 FROM requests r
          WHERE client_id = $1 AND status IN ('open', 'awarded') AND NOT hidden AND deadline >= $2
            AND EXISTS (SELECT 1 FROM bids b WHERE request_id = r.id AND NOT withdrawn
                          AND ${notBlocked('b.maker_id', '$1')})
          LIMIT ${MAX_TO_DECIDE}) undecided) AS requests_to_decide`,
    [user.id, earliestToday(clock.now())],
  );

export async function mayViewChatPicture(ctx, mediaId, viewer) {
  if (!viewer) return false;
  const uses = await ctx.db.many('SELECT DISTINCT thread_id FROM messages WHERE image_id = $1', [
    mediaId,
  ]);
  for (const { threadId } of uses) if (await findThread(ctx, viewer, threadId)) return true;
  return false;
}
