// One request, with as much as this viewer may know of it.
import { HELD_STATUSES, isParty, roleOf } from '../../../core/commissions/states.js';
import { notFound } from '../../Refusal.js';
import { notBlocked } from '../community/visibility.js';
import { transfersJson } from '../payments/transferLists.js';
import { takesBids } from './bids.js';
import { BID_STATE, personWithId, PUBLIC_COLUMNS } from './lists.js';

// An open request is public. After that it is for its parties, its bidders and operators.
const VISIBLE = `($3 OR $2 IN (r.client_id, r.maker_id) OR NOT r.hidden AND (
  r.status = 'open' AND ${notBlocked('r.client_id', '$2')}
  OR EXISTS (SELECT 1 FROM bids WHERE request_id = r.id AND maker_id = $2)))`;

const viewerValues = (viewer) => [viewer?.id, viewer?.isOperator ?? false];

function readBids({ db }, request, viewer, role, isJudge) {
  const unread = isJudge ? 0 : `b.${role === 'client' ? 'client' : 'maker'}_unread`;
  return db.many(
    `SELECT b.id, b.price_fen, b.days, b.note, ${BID_STATE} AS state, ${unread} AS unread,
            ${personWithId('b.maker_id')} AS maker
     FROM bids b JOIN requests r ON r.id = b.request_id
     WHERE r.id = $1 AND (b.maker_id = $2
       OR b.client_id = $2 AND (b.maker_id = r.maker_id OR b.last_message > 0
         OR NOT b.withdrawn AND ${notBlocked('b.maker_id', '$2')}))
     ORDER BY b.maker_id = r.maker_id DESC, b.withdrawn, b.seq`,
    [request.id, isJudge ? request.makerId : viewer.id],
  );
}

async function readDeal({ db }, request, role) {
  const deal = await db.one(
    `SELECT r.price_fen, r.address, r.tracking, r.completes_at,
       ${personWithId('r.maker_id')} AS maker, ${transfersJson('r.id')} AS transfers,
       (SELECT json_agg(json_build_object('status', status, 'role', role, 'note', note, 'at', at)
                        ORDER BY seq)
        FROM request_events WHERE request_id = r.id) AS events
     FROM requests r WHERE r.id = $1`,
    [request.id],
  );
  // Where the client lives is told only while there is a paid piece to deliver.
  const showsAddress = role === 'client' || HELD_STATUSES.includes(request.status);
  return showsAddress ? deal : { ...deal, address: null };
}

export async function readRequest(ctx, viewer, id) {
  const request = await ctx.db.one(
    `SELECT ${PUBLIC_COLUMNS}, r.description, r.hidden, r.client_id, r.maker_id
     FROM requests r WHERE r.id = $1 AND ${VISIBLE}`,
    [id, ...viewerValues(viewer)],
  );
  if (!request) throw notFound();
  const role = roleOf(request, viewer);
  const isJudge =
    role === 'operator' &&
    (await ctx.db.run(
      "SELECT 1 FROM request_events WHERE request_id = $1 AND status = 'disputed'",
      [id],
    ));
  const { clientId, makerId, ...shown } = request;
  return {
    ...shown,
    role,
    takesBids: takesBids(request, ctx.clock.now()),
    bids: viewer ? await readBids(ctx, request, viewer, role, isJudge) : [],
    deal: isParty(role) || isJudge ? await readDeal(ctx, request, role) : null,
  };
}

export const mayViewRequestPicture = ({ db }, mediaId, viewer) =>
  db.run(
    `SELECT 1 FROM request_images JOIN requests r ON r.id = request_id
     WHERE media_id = $1 AND ${VISIBLE} LIMIT 1`,
    [mediaId, ...viewerValues(viewer)],
  );
