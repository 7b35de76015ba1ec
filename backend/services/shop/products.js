// The catalogue: what shoppers see of it, and the operator's changes.
import { MAX_STOCK } from '../../../core/shop/fields.js';
import { foldText } from '../../../core/text/foldText.js';
import { fetchPage } from '../../database/fetchPage.js';
import { notFound, Refusal } from '../../Refusal.js';
import { mediaUrl, requireOwnMedia } from '../media/index.js';

const COLUMNS = `id, category, title, description, price_fen, stock, stock_adjustment, active,
  ARRAY(SELECT media_id FROM product_pictures WHERE product_id = products.id ORDER BY position)
    AS image_ids`;

const withImages = (product) => ({ ...product, images: product.imageIds.map(mediaUrl) });

// Nobody types the "×" of a board size.
const searchable = (text) =>
  foldText(text)
    .replace(/[×*]/g, 'x')
    .replace(/(\d),(\d)/g, '$1.$2');

export async function listProducts({ db }, { category, search = '', ...page }, { all } = {}) {
  const { items, nextCursor } = await fetchPage(
    db,
    page,
    `SELECT seq, ${COLUMNS} FROM products
     WHERE seq < $1 AND (active OR $3) AND ($4::text IS NULL OR category = $4)
       AND NOT EXISTS (SELECT FROM unnest($5::text[]) word WHERE strpos(search_text, word) = 0)
     ORDER BY seq DESC LIMIT $2`,
    [Boolean(all), category, searchable(search).split(' ')],
  );
  return { items: items.map(withImages), nextCursor };
}

/** Those of these products that are on sale. */
export async function findProducts({ db }, ids) {
  const rows = await db.many(`SELECT ${COLUMNS} FROM products WHERE id = ANY($1) AND active`, [
    ids,
  ]);
  return rows.map(withImages);
}

export async function getProduct({ db }, id, { all } = {}) {
  const product = await db.one(`SELECT ${COLUMNS} FROM products WHERE id = $1`, [id]);
  if (!product || !(product.active || all)) throw new Refusal(404, 'shop.productGone');
  return withImages(product);
}

/** Always in one order, so that two carts with the same goods cannot deadlock. */
export const lockProducts = ({ db }, ids) =>
  db.run('SELECT FROM products WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE', [ids]);

async function setPictures(ctx, operator, productId, imageIds) {
  const removed = await ctx.db.many(
    'DELETE FROM product_pictures WHERE product_id = $1 RETURNING media_id',
    [productId],
  );
  const added = imageIds.filter((id) => !removed.some(({ mediaId }) => mediaId === id));
  await requireOwnMedia(ctx, operator.id, added);
  await ctx.db.run(
    `INSERT INTO product_pictures (product_id, media_id, position)
     SELECT $1, * FROM unnest($2::uuid[]) WITH ORDINALITY`,
    [productId, imageIds],
  );
  return getProduct(ctx, productId, { all: true });
}

const valuesOf = ({ category, title, description, priceFen, active }) => [
  category,
  title,
  description,
  searchable(`${title} ${description}`),
  priceFen,
  active,
];

export async function createProduct(ctx, operator, product) {
  const { id } = await ctx.db.one(
    `INSERT INTO products (category, title, description, search_text, price_fen, active, stock)
     VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING id`,
    [...valuesOf(product), product.stock],
  );
  return setPictures(ctx, operator, id, product.imageIds);
}

/** Stock moves by as much as its adjustment does, so sales made while the form was open are not undone. */
export async function updateProduct(ctx, operator, { productId, stockAdjustment, ...product }) {
  const found = await ctx.db.run(
    `UPDATE products
     SET category = $1, title = $2, description = $3, search_text = $4, price_fen = $5, active = $6,
         stock = least(greatest(stock + $7::bigint - stock_adjustment, 0), ${MAX_STOCK}),
         stock_adjustment = $7
     WHERE id = $8`,
    [...valuesOf(product), stockAdjustment, productId],
  );
  if (!found) throw notFound();
  return setPictures(ctx, operator, productId, product.imageIds);
}

/** A picture shows while its product is on sale, and for as long as an order has it. */
export async function mayViewShopPicture({ db }, mediaId, viewer) {
  const { shown } = await db.one(
    `SELECT EXISTS (SELECT FROM product_pictures JOIN products ON products.id = product_id
                    WHERE media_id = $1 AND (active OR $2))
         OR EXISTS (SELECT FROM order_lines WHERE media_id = $1) AS shown`,
    [mediaId, Boolean(viewer?.isOperator)],
  );
  return shown;
}
