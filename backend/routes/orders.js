// Checkout, a buyer's orders, and the operator's shipping and refunds.
import { Router } from 'express';

import { PRICE_LIMITS } from '../../core/money/price.js';
import { MAX_CART_LINES, MAX_QUANTITY } from '../../core/shop/cart.js';
import { ADDRESS_FIELDS, readRefundNote, TRACKING_FIELDS } from '../../core/shop/fields.js';
import { ORDER_FILTERS } from '../../core/shop/orders.js';
import {
  body,
  field,
  operatorOnly,
  pageFields,
  param,
  query,
  respond,
  signedIn,
  validate,
  write,
} from '../middleware/index.js';
import { checkout, lastAddress } from '../services/shop/checkout.js';
import { getCurrentOrder } from '../services/shop/deadlines.js';
import { actOnOrder } from '../services/shop/orderActions.js';
import { listOrders } from '../services/shop/orderViews.js';

const orderId = field.id(param('orderId'));
const note = field.readString(body('note'), readRefundNote);
const listing = validate(...pageFields, field.oneOf(query('filter').optional(), ORDER_FILTERS));

const asBuyer = (action, ...fields) => [
  signedIn,
  validate(orderId, ...fields),
  write((ctx, { user, input }) => actOnOrder(ctx, action, input, user.id)),
];

const asOperator = (action, ...fields) => [
  operatorOnly,
  validate(orderId, ...fields),
  write((ctx, { input }) => actOnOrder(ctx, action, input)),
];

export function orderRoutes() {
  const router = Router();

  router.post(
    '/checkout',
    signedIn,
    validate(
      field.list(body('lines'), { min: 1, max: MAX_CART_LINES }),
      field.id(body('lines.*.productId')),
      field.integer(body('lines.*.quantity'), { min: 1, max: MAX_QUANTITY }),
      field.integer(body('lines.*.priceFen'), PRICE_LIMITS),
      ...field.group('address', ADDRESS_FIELDS),
    ),
    write((ctx, { user, input }) => checkout(ctx, user.id, input)),
  );

  router.get(
    '/checkout/address',
    signedIn,
    respond((ctx, { user }) => lastAddress(ctx, user.id)),
  );

  router.get(
    '/orders',
    signedIn,
    listing,
    respond((ctx, { user, input }) => listOrders(ctx, input, user.id)),
  );

  router.get(
    '/orders/:orderId',
    signedIn,
    validate(orderId),
    respond((ctx, { user, input }) =>
      getCurrentOrder(ctx, input.orderId, user.isOperator ? null : user.id),
    ),
  );

  router.post('/orders/:orderId/cancel', asBuyer('cancel'));
  router.post('/orders/:orderId/receipt', asBuyer('confirmReceipt'));
  router.post('/orders/:orderId/refund-request', asBuyer('askRefund', note));

  router.get(
    '/admin/orders',
    operatorOnly,
    listing,
    respond((ctx, { input }) => listOrders(ctx, input)),
  );

  router.post(
    '/admin/orders/:orderId/ship',
    asOperator('ship', ...field.group('tracking', TRACKING_FIELDS)),
  );
  router.post('/admin/orders/:orderId/refund', asOperator('refund'));
  router.post('/admin/orders/:orderId/decline-refund', asOperator('declineRefund', note));

  return router;
}
