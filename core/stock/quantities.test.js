// The roundings, against exact arithmetic.
import fc from 'fast-check';
import { getPalette, PALETTES } from '../palettes/index.js';
import {
  gramsOf,
  MAX_COUNT,
  neededCount,
  readAdjustment,
  readAmount,
  readWastePercent,
} from './quantities.js';

const midi = getPalette('hama-midi');
const grams = (typed, options) =>
  readAmount(typed, { unit: 'grams', palette: midi, language: 'en', ...options });

test('check 4: 10 g at 60 g a thousand is 166 beads', () => {
  expect(grams('10')).toBe(166);
});

test('a weight is read in the language it was typed in', () => {
  expect(grams('10,5', { language: 'de' })).toBe(175);
  expect(grams('１０', { language: 'ja' })).toBe(166);
  expect(grams('1,000')).toBe(16_666);
  // In floating point, 8.04 g comes to 133.99999 beads.
  expect(grams('8.04')).toBe(134);
});

test.each([
  ['', 'common.required'],
  ['0', 'common.tooSmall'],
  ['-3', 'common.negativeNumber'],
  ['1000000000000000000', 'common.tooLarge'],
])('an amount of "%s" is refused in both units', (typed, code) => {
  expect(() => grams(typed)).toThrow(code);
  expect(() => grams(typed, { unit: 'count' })).toThrow(code);
});

test('a weight below one bead adds nothing, but a recount may be zero', () => {
  expect(() => grams('0.05')).toThrow('inventory.lessThanABead');
  expect(grams('0', { allowZero: true })).toBe(0);
});

test('an adjustment sets a total or takes beads out, but no more than there are', () => {
  const adjust = (typed, mode) =>
    readAdjustment(typed, { mode, onHand: 50, unit: 'count', language: 'en' });
  expect([adjust('0', 'recount'), adjust('50', 'takeOut')]).toEqual([{ count: 0 }, { delta: -50 }]);
  expect(() => adjust('51', 'takeOut')).toThrow('inventory.notThatMany');
});

test('grams are the nearest tenth, and halves round up', () => {
  expect(gramsOf(166, midi)).toBe(10);
  expect(gramsOf(115, getPalette('mard-221'))).toBe(1.2);
  fc.assert(
    fc.property(fc.nat(MAX_COUNT), fc.constantFrom(...PALETTES), (count, palette) => {
      const error = Math.round(gramsOf(count, palette) * 1000) - count * palette.gramsPer1000;
      expect(error > -50 && error <= 50).toBe(true);
    }),
  );
});

test('the needed count is the least whole number that covers the waste', () => {
  expect(neededCount(100, 10)).toBe(110);
  expect(neededCount(114, 5)).toBe(120);
  fc.assert(
    fc.property(fc.nat(80_000), fc.nat(100), (cells, waste) => {
      const spare = neededCount(cells, waste) * 100 - cells * (100 + waste);
      expect(spare >= 0 && spare < 100).toBe(true);
    }),
  );
});

test('waste may be typed with its per cent sign', () => {
  expect(['8', '8 %', '８％'].map((typed) => readWastePercent(typed, 'en'))).toEqual([8, 8, 8]);
  expect(() => readWastePercent('101', 'en')).toThrow('common.tooLarge');
});

test('an amount may end in its own unit, and not in the other', () => {
  const read = (typed, unit) =>
    readAmount(typed, { unit, palette: { gramsPer1000: 60 }, language: 'en' });
  expect([read('10 G ', 'grams'), read('１０克', 'grams'), read('166颗', 'count')]).toEqual([
    166, 166, 166,
  ]);
  expect(() => read('10g', 'count')).toThrow('common.notANumber');
});
