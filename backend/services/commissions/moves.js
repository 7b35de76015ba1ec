// Moves a commission to another status, with all that the move entails, money included.
import { AWAITING_SHIPMENT, mayMove, roleOf, STATUSES } from '../../../core/commissions/states.js';
import { Problem } from '../../../core/Problem.js';
import { inTransaction } from '../../database/inTransaction.js';
import { forbidden, notFound, Refusal } from '../../Refusal.js';
import { refundPayer, releaseToMaker } from '../payments/funds.js';
import { areOnTerms, biddingClosed } from './bids.js';
import { lockRequest, setStatus } from './requests.js';

const payableOf = ({ id }) => ({ kind: 'commission', id });

const movedOn = () => new Refusal(409, 'commissions.movedOn');

const missing = (field) => new Problem('common.required', { field });

async function award(ctx, request, input) {
  const { db } = ctx;
  if (request.hidden) throw biddingClosed();
  if (!input.bidId) throw missing('bidId');
  if (!input.priceFen) throw missing('priceFen');
  const bid = await db.one('SELECT * FROM bids WHERE id = $1 AND request_id = $2', [
    input.bidId,
    request.id,
  ]);
  if (!bid) throw notFound();
  // The client agrees to the terms that they saw.
  const { priceFen, days = bid.days } = input;
  const stands = !bid.withdrawn && (await areOnTerms(ctx, request.clientId, bid.makerId));
  if (!stands || bid.priceFen !== priceFen || bid.days !== days) {
    throw new Refusal(409, 'commissions.bidChanged');
  }
  await db.run('UPDATE requests SET maker_id = $2, price_fen = $3 WHERE id = $1', [
    request.id,
    bid.makerId,
    priceFen,
  ]);
}

async function saveTracking({ db }, request, input) {
  if (!input.tracking?.number) throw missing('tracking.number');
  await db.run('UPDATE requests SET tracking = $2 WHERE id = $1', [request.id, input.tracking]);
}

const ON_ENTERING = {
  awarded: award,
  shipped: saveTracking,
  completed: (ctx, request) => releaseToMaker(ctx, payableOf(request), request.makerId),
  async cancelled(ctx, request) {
    if (request.status === 'disputed') await refundPayer(ctx, payableOf(request));
  },
};

async function move(ctx, request, role, { status, ...input }) {
  if (!mayMove(request.status, status, role)) {
    throw STATUSES.some((from) => mayMove(from, status, role)) ? movedOn() : forbidden();
  }
  const needsReason = [request.status, status].includes('disputed');
  if (needsReason && !input.note) throw missing('note');
  await ON_ENTERING[status]?.(ctx, request, input);
  await setStatus(ctx, request.id, status, { role, note: needsReason ? input.note : null });
}

async function lockAs(ctx, user, requestId) {
  const request = await lockRequest(ctx, requestId);
  if (!request) throw notFound();
  return { request, role: roleOf(request, user) };
}

export async function moveRequest(ctx, user, { requestId, ...input }) {
  const { request, role } = await lockAs(ctx, user, requestId);
  await move(ctx, request, role, input);
}

export async function correctTracking(ctx, user, { requestId, ...input }) {
  const { request, role } = await lockAs(ctx, user, requestId);
  if (role !== 'maker') throw forbidden();
  if (request.status !== 'shipped') throw movedOn();
  await saveTracking(ctx, request, input);
}

export async function saveDeliveryAddress(ctx, user, { requestId, address }) {
  const { request, role } = await lockAs(ctx, user, requestId);
  if (role !== 'client') throw forbidden();
  if (!AWAITING_SHIPMENT.includes(request.status)) throw movedOn();
  await ctx.db.run('UPDATE requests SET address = $2 WHERE id = $1', [requestId, address]);
}

/** Completes what was shipped ten days ago and has been neither confirmed nor disputed. */
export async function completeOverdue(context) {
  const due = await context.db.many('SELECT id FROM requests WHERE completes_at <= $1', [
    context.clock.now(),
  ]);
  for (const { id } of due) {
    await inTransaction(context, async (ctx) => {
      const request = await lockRequest(ctx, id);
      if (request.status === 'shipped') await move(ctx, request, 'system', { status: 'completed' });
    }).catch((error) => context.log.error({ err: error, id }, 'A commission did not complete'));
  }
}
