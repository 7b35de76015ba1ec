// The cart's arithmetic, the order's rules and the typed fields.
import fc from 'fast-check';
import { joinCarts, lineFor, MAX_CART_LINES, reviewCart, totalOf, withMore } from './cart.js';
import { TRACKING_FIELDS } from './fields.js';
import { actionsFor } from './orders.js';

const product = (id, traits) => ({
  id,
  title: id,
  images: ['/a'],
  priceFen: 110,
  stock: 5,
  ...traits,
});
const anyProducts = fc.uniqueArray(
  fc
    .record({
      id: fc.constantFrom(...'abcdef'),
      priceFen: fc.integer({ min: 10, max: 12 }),
      stock: fc.nat(4),
    })
    .map((traits) => product(traits.id, traits)),
  { selector: ({ id }) => id },
);
const anyCart = anyProducts.map((products) =>
  products.map((each) => lineFor(each, each.stock + 1)),
);

test('a total is exact where floating point is not', () => {
  expect(totalOf([lineFor(product('a'), 3), lineFor(product('b', { priceFen: 1999 }), 7)])).toBe(
    14_323,
  );
});

test('what a review offers passes the next review unchanged', () => {
  fc.assert(
    fc.property(anyCart, anyProducts, (lines, products) => {
      const offers = reviewCart(lines, products).flatMap(({ offer }) => offer ?? []);
      expect(reviewCart(offers, products).flatMap(({ changes }) => changes)).toEqual([]);
    }),
  );
});

test('a review names a change exactly when the offer differs from the line', () => {
  fc.assert(
    fc.property(anyCart, anyProducts, (lines, products) =>
      reviewCart(lines, products).every(
        ({ line, offer, changes }) =>
          (JSON.stringify(line) === JSON.stringify(offer)) === (changes.length === 0),
      ),
    ),
  );
});

test('adding stops at the stock and at a full cart', () => {
  const lines = withMore(withMore([], product('a'), 2), product('a'), 3);
  expect(lines).toEqual([lineFor(product('a'), 5)]);
  expect(() => withMore(lines, product('a'), 1)).toThrow('shop.noMore');

  const full = Array.from({ length: MAX_CART_LINES }, (_, i) => lineFor(product(`p${i}`), 1));
  expect(() => withMore(full, product('a'), 1)).toThrow('shop.cartFull');
  expect(withMore(full, product('p0'), 1)[0].quantity).toBe(2);
  expect(joinCarts(full, lines)).toEqual({ lines: full, leftOver: lines });
});

test('joining carts loses nothing, and joining again adds nothing', () => {
  fc.assert(
    fc.property(anyCart, anyCart, (mine, others) => {
      const { lines } = joinCarts(mine, others);
      for (const { productId, quantity } of [...mine, ...others]) {
        expect(lines.find((line) => line.productId === productId).quantity).toBeGreaterThanOrEqual(
          quantity,
        );
      }
      expect(joinCarts(lines, others).lines).toEqual(lines);
    }),
  );
});

test.each([
  ['pending_payment', null, ['cancel'], []],
  ['paid', null, ['askRefund'], ['ship', 'refund']],
  ['shipped', 'asked', ['confirmReceipt'], ['ship', 'refund', 'declineRefund']],
  ['delivered', 'declined', ['askRefund'], ['refund']],
  ['cancelled', null, [], []],
  ['refunded', null, [], []],
])(
  'an order that is %s (refund %s) offers the right actions',
  (status, refundState, buyer, operator) => {
    expect(actionsFor({ status, refundState }, 'buyer')).toEqual(buyer);
    expect(actionsFor({ status, refundState }, 'operator')).toEqual(operator);
  },
);

test.each(['SF1234567890', ' sf 1234-567-890 ', 'ＳＦ１２３４５６７８９０'])(
  'the tracking number %p is SF1234567890',
  (typed) => expect(TRACKING_FIELDS.number(typed)).toBe('SF1234567890'),
);
