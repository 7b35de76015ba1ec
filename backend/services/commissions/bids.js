// A maker's one bid on an open request: placed, changed or withdrawn.
import { earliestToday } from '../../../core/commissions/days.js';
import { MAX_BIDS } from '../../../core/commissions/fields.js';
import { notFound, Refusal } from '../../Refusal.js';
import { notBlocked } from '../community/visibility.js';
import { lockRequest } from './requests.js';

export const biddingClosed = () => new Refusal(409, 'commissions.biddingClosed');

export const takesBids = ({ status, hidden, deadline }, now) =>
  status === 'open' && !hidden && deadline >= earliestToday(now);

export const areOnTerms = ({ db }, oneId, otherId) =>
  db.run(`SELECT 1 WHERE ${notBlocked('$1::uuid', '$2')}`, [oneId, otherId]);

export async function placeBid(ctx, user, { requestId, priceFen, days, note = '' }) {
  const now = ctx.clock.now();
  const request = await lockRequest(ctx, requestId);
  if (!request || !(await areOnTerms(ctx, request.clientId, user.id))) throw notFound();
  if (request.clientId === user.id) throw new Refusal(403, 'commissions.ownRequest');
  if (!takesBids(request, now)) throw biddingClosed();

  const others = await ctx.db.run(
    'SELECT 1 FROM bids WHERE request_id = $1 AND maker_id <> $2 AND NOT withdrawn',
    [requestId, user.id],
  );
  if (others >= MAX_BIDS) throw biddingClosed();

  return ctx.db.one(
    `INSERT INTO bids (request_id, client_id, maker_id, price_fen, days, note, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (request_id, maker_id)
       DO UPDATE SET price_fen = $4, days = $5, note = $6, withdrawn = false
     RETURNING id, request_id, price_fen, days, note`,
    [requestId, request.clientId, user.id, priceFen, days, note, now],
  );
}

export async function withdrawBid(ctx, user, bidId) {
  const bid = await ctx.db.one('SELECT request_id FROM bids WHERE id = $1 AND maker_id = $2', [
    bidId,
    user.id,
  ]);
  if (!bid) throw notFound();
  if ((await lockRequest(ctx, bid.requestId))?.status !== 'open') throw biddingClosed();
  await ctx.db.run('UPDATE bids SET withdrawn = true WHERE id = $1', [bidId]);
}
