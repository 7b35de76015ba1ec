// Fen survive every trip through text.
import fc from 'fast-check';
import { PRICE_LIMITS, readPrice, writePrice } from './price.js';
import { fromYuanText, toYuanText } from './yuan.js';

test.each([
  [1, '0.01'],
  [1250, '12.50'],
  [1999, '19.99'],
  [100_000, '1000.00'],
])('%i fen go to Alipay as %s', (fen, text) => expect(toYuanText(fen)).toBe(text));

test('any amount comes back from Alipay’s form exactly', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1e10 }), (fen) => fromYuanText(toYuanText(fen)) === fen),
  );
  expect(['12', '12.5'].map(fromYuanText)).toEqual([1200, 1250]);
});

test.each(['', '1.234', '-1', '1e3', '1,00', ' 1', undefined])('%p is no amount', (text) =>
  expect(fromYuanText(text)).toBeNull(),
);

test.each(['19.99', '19,99', '¥19.99', '￥１９．９９', '19.99元', ' 19。99 '])(
  'a price typed as %p is 1999 fen',
  (typed) => expect(readPrice(typed, 'en')).toBe(1999),
);

test('a price reads back as it was written', () => {
  const languages = fc.constantFrom('en', 'de', 'es', 'ja');
  fc.assert(
    fc.property(fc.integer(PRICE_LIMITS), languages, (fen, language) => {
      expect(readPrice(writePrice(fen, language), language)).toBe(fen);
    }),
  );
});

test('a price too small to transfer is refused', () => {
  expect(() => readPrice('0.09', 'en')).toThrow('common.tooSmall');
});
