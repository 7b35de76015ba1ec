// A cart's limits, and how its lines compare with what the shop has now.
import { Problem } from '../Problem.js';

export const MAX_CART_LINES = 100;
export const MAX_QUANTITY = 99;
/** In fen: far above any real order, and within what Alipay takes in one payment. */
export const MAX_ORDER_TOTAL = 100_000_000;

export const countItems = (lines) => lines.reduce((sum, line) => sum + line.quantity, 0);

export const totalOf = (lines) =>
  lines.reduce((sum, line) => sum + line.priceFen * line.quantity, 0);

/** The most of a product that one order may hold. */
export const mostOf = (product) => Math.min(product.stock, MAX_QUANTITY);

/**
 * Sets a line, as the buyer last saw it, against its product today, which is missing if it is no
 * longer sold. `offer` is what can be bought now, or null.
 */
export function reviewLine(line, product) {
  if (!product) return { offer: null, changes: ['withdrawn'] };
  if (product.stock === 0) return { offer: null, changes: ['soldOut'] };
  const offer = lineFor(product, Math.min(line.quantity, product.stock));
  const changes = [
    offer.priceFen !== line.priceFen && 'price',
    offer.quantity < line.quantity && 'fewer',
  ];
  return { offer, changes: changes.filter(Boolean) };
}

export function reviewCart(lines, products) {
  const byId = new Map(products.map((product) => [product.id, product]));
  return lines.map((line) => {
    const product = byId.get(line.productId);
    return { line, product, ...reviewLine(line, product) };
  });
}

/** A line keeps its own title, picture and price, so it still reads right once the product changes. */
export const lineFor = (product, quantity) => ({
  productId: product.id,
  title: product.title,
  image: product.images[0],
  priceFen: product.priceFen,
  quantity,
});

/** The cart with this line in it: in place of the same product's line, or else at the end. */
export function withLine(lines, line) {
  const isSame = (other) => other.productId === line.productId;
  return lines.some(isSame)
    ? lines.map((other) => (isSame(other) ? line : other))
    : [...lines, line];
}

/** The cart with more of a product, or a Problem if that is more than can be bought. */
export function withMore(lines, product, quantity) {
  const inCart = lines.find((line) => line.productId === product.id)?.quantity ?? 0;
  if (inCart + quantity > mostOf(product)) {
    throw new Problem('shop.noMore', { most: mostOf(product), inCart });
  }
  if (inCart === 0 && lines.length >= MAX_CART_LINES) {
    throw new Problem('shop.cartFull', { max: MAX_CART_LINES });
  }
  return withLine(lines, lineFor(product, inCart + quantity));
}

/** Joins two carts. A product in both keeps the larger quantity, so joining twice adds nothing. */
export function joinCarts(lines, others) {
  const byId = new Map();
  for (const line of [...lines, ...others]) {
    if (line.quantity > (byId.get(line.productId)?.quantity ?? 0)) byId.set(line.productId, line);
  }
  const joined = [...byId.values()];
  return { lines: joined.slice(0, MAX_CART_LINES), leftOver: joined.slice(MAX_CART_LINES) };
}
