// A cart's limits, and how its lines compare with what the shop has now.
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
 * Sets each line, as the buyer last saw it, against today's products. A product that is no longer
 * sold is simply missing from `products`. `offer` is what can be bought instead, or null.
 */
export function reviewCart(lines, products) {
  const byId = new Map(products.map((product) => [product.id, product]));
  return lines.map((line) => {
    const product = byId.get(line.productId);
    if (!product) return { line, product, offer: null, changes: ['withdrawn'] };
    if (product.stock === 0) return { line, product, offer: null, changes: ['soldOut'] };
    const offer = lineFor(product, Math.min(line.quantity, product.stock));
    const changes = [
      offer.priceFen !== line.priceFen && 'price',
      offer.quantity < line.quantity && 'fewer',
    ].filter(Boolean);
    return { line, product, offer, changes };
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
