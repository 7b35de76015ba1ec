// Requests for custom pieces, their bids, and their way to completion.
import { Router } from 'express';

import * as rules from '../../core/commissions/fields.js';
import { STATUSES } from '../../core/commissions/states.js';
import { PRICE_LIMITS } from '../../core/money/price.js';
import { ADDRESS_FIELDS, TRACKING_FIELDS } from '../../core/shop/fields.js';
import {
  body,
  field,
  limit,
  operatorOnly,
  pageFields,
  param,
  respond,
  signedIn,
  validate,
  write,
} from '../middleware/index.js';
import { placeBid, withdrawBid } from '../services/commissions/bids.js';
import { readRequest } from '../services/commissions/detail.js';
import {
  listBoard,
  listDisputes,
  listJobs,
  listOwnRequests,
} from '../services/commissions/lists.js';
import {
  correctTracking,
  moveRequest,
  saveDeliveryAddress,
} from '../services/commissions/moves.js';
import { postRequest } from '../services/commissions/requests.js';

const requestId = field.id(param('requestId'));

const paged = (list) => [
  validate(...pageFields),
  respond((ctx, { user, input }) => list(ctx, user, input)),
];

const changeRequest = (change) =>
  write(async (ctx, { user, input }) => {
    await change(ctx, user, input);
    return readRequest(ctx, user, input.requestId);
  });

export function requestRoutes(context) {
  const router = Router();

  router.get('/requests', paged(listBoard));
  router.get('/requests/mine', signedIn, paged(listOwnRequests));
  router.get('/requests/jobs', signedIn, paged(listJobs));
  router.get('/admin/disputes', operatorOnly, paged(listDisputes));

  router.post(
    '/requests',
    signedIn,
    validate(
      field.readString(body('title'), rules.readTitle),
      field.readString(body('description'), rules.readDescription),
      field.list(body('imageIds').optional(), { max: rules.MAX_REQUEST_IMAGES }),
      field.id(body('imageIds.*')),
      field.integer(body('widthBeads'), rules.WIDTH_LIMITS),
      field.integer(body('budgetFen'), PRICE_LIMITS),
      field.readString(body('deadline'), String),
    ),
    limit(context, { name: 'requests', max: 20, minutes: 60 }),
    write(async (ctx, { user, input }) =>
      readRequest(ctx, user, await postRequest(ctx, user, input)),
    ),
  );

  router.get(
    '/requests/:requestId',
    validate(requestId),
    respond((ctx, { user, input }) => readRequest(ctx, user, input.requestId)),
  );

  router.patch(
    '/requests/:requestId',
    signedIn,
    validate(
      requestId,
      field.oneOf(body('status'), STATUSES),
      field.id(body('bidId').optional()),
      field.integer(body('priceFen').optional(), PRICE_LIMITS),
      field.integer(body('days').optional(), rules.DAYS_LIMITS),
      ...field.group('tracking', TRACKING_FIELDS, { optional: true }),
      field.readString(body('note').optional(), rules.readReason),
    ),
    changeRequest(moveRequest),
  );

  router.put(
    '/requests/:requestId/tracking',
    signedIn,
    validate(requestId, ...field.group('tracking', TRACKING_FIELDS)),
    changeRequest(correctTracking),
  );

  router.put(
    '/requests/:requestId/address',
    signedIn,
    validate(requestId, ...field.group('address', ADDRESS_FIELDS)),
    changeRequest(saveDeliveryAddress),
  );

  router.post(
    '/bids',
    signedIn,
    validate(
      field.id(body('requestId')),
      field.integer(body('priceFen'), PRICE_LIMITS),
      field.integer(body('days'), rules.DAYS_LIMITS),
      field.readString(body('note').optional(), rules.readBidNote),
    ),
    limit(context, { name: 'bids', max: 60, minutes: 60 }),
    write((ctx, { user, input }) => placeBid(ctx, user, input)),
  );

  router.delete(
    '/bids/:bidId',
    signedIn,
    validate(field.id(param('bidId'))),
    write((ctx, { user, input }) => withdrawBid(ctx, user, input.bidId)),
  );

  return router;
}
