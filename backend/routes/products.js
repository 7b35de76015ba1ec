// The catalogue, open to all, and the operator's changes to it.
import { Router } from 'express';

import { PRICE_LIMITS } from '../../core/money/price.js';
import { MAX_CART_LINES } from '../../core/shop/cart.js';
import {
  CATEGORIES,
  MAX_PRODUCT_PICTURES,
  MAX_SEARCH_LENGTH,
  MAX_STOCK,
  PRODUCT_TEXTS,
  readProductPictures,
} from '../../core/shop/fields.js';
import {
  body,
  field,
  operatorOnly,
  pageFields,
  param,
  query,
  respond,
  validate,
  write,
} from '../middleware/index.js';
import {
  createProduct,
  findProducts,
  getProduct,
  listProducts,
  updateProduct,
} from '../services/shop/products.js';

const productId = field.id(param('productId'));

const listing = validate(
  ...pageFields,
  field.oneOf(query('category').optional(), CATEGORIES),
  field.text(query('search').optional(), { max: MAX_SEARCH_LENGTH, required: false }),
);

const productFields = [
  field.oneOf(body('category'), CATEGORIES),
  field.readString(body('title'), PRODUCT_TEXTS.title),
  field.readString(body('description').default(''), PRODUCT_TEXTS.description),
  field.integer(body('priceFen'), PRICE_LIMITS),
  field.boolean(body('active')),
  field.read(
    field.list(body('imageIds'), { max: MAX_PRODUCT_PICTURES }).bail(),
    readProductPictures,
  ),
  field.id(body('imageIds.*')),
];

export function productRoutes() {
  const router = Router();

  router.get(
    '/products',
    listing,
    respond((ctx, { input }) => listProducts(ctx, input)),
  );

  router.get(
    '/products/:productId',
    validate(productId),
    respond((ctx, { input }) => getProduct(ctx, input.productId)),
  );

  router.post(
    '/products/lookup',
    validate(field.list(body('ids'), { max: MAX_CART_LINES }), field.id(body('ids.*'))),
    respond((ctx, { input }) => findProducts(ctx, input.ids)),
  );

  router.get(
    '/admin/products',
    operatorOnly,
    listing,
    respond((ctx, { input }) => listProducts(ctx, input, { all: true })),
  );

  router.post(
    '/admin/products',
    operatorOnly,
    validate(...productFields, field.integer(body('stock'), { max: MAX_STOCK })),
    write((ctx, { user, input }) => createProduct(ctx, user, input)),
  );

  router.put(
    '/admin/products/:productId',
    operatorOnly,
    validate(
      productId,
      ...productFields,
      field.integer(body('stockAdjustment'), { min: Number.MIN_SAFE_INTEGER }),
    ),
    write((ctx, { user, input }) => updateProduct(ctx, user, input)),
  );

  return router;
}
