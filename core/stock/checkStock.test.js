// A pattern against an inventory, in its own brand and in another.
import fc from 'fast-check';
import { getPalette } from '../palettes/index.js';
import { beadKey, getBead } from './beads.js';
import { checkStock } from './checkStock.js';
import { replay } from './ledger.js';
import { coverShortfalls, rankSubstitutes } from './substitutes.js';

const named = (paletteId, name) => getPalette(paletteId).colors.find((c) => c.name === name);
const key = (paletteId, name) => beadKey(getPalette(paletteId), named(paletteId, name));
const hama = (name) => key('hama-midi', name);
const perler = (name) => key('perler-midi', name);

function check(cellsByName, counts, options) {
  const cells = Object.entries(cellsByName).flatMap(([name, count]) =>
    Array(count).fill(named('perler-midi', name).index),
  );
  const pattern = { paletteId: 'perler-midi', cells: Uint16Array.from([0, ...cells]) };
  return checkStock(pattern, counts, { wastePercent: 0, ...options });
}
const beadsUsed = (...args) => check(...args).rows.map((row) => row.bead.key);

test('check 3: 100 on hand and 120 needed after waste is 20 short', () => {
  const result = check({ Red: 114 }, { [perler('Red')]: 100 }, { wastePercent: 5 });
  expect(result.rows).toMatchObject([{ needed: 120, onHand: 100, shortfall: 20 }]);
  expect(result.lines).toEqual([{ bead: perler('Red'), delta: -120 }]);
});

test('an empty pattern needs nothing', () => {
  expect(check({}, { [hama('Red')]: 5 })).toEqual({ rows: [], lines: [], needed: 0, shortfall: 0 });
});

test("another brand's beads stand in by nearest colour, and a poor match is marked", () => {
  const { rows } = check({ White: 2, Yellow: 1 }, { [hama('White')]: 9, [hama('Black')]: 9 });
  expect(rows.map(({ bead, isPoor }) => [bead.key, isPoor])).toEqual([
    [hama('White'), false],
    [hama('White'), true],
  ]);
});

test('beads of another size, of another finish or out of stock do not stand in', () => {
  expect(beadsUsed({ White: 1 }, { [key('hama-mini', 'White')]: 9 })).toEqual([perler('White')]);
  const counts = { [hama('White')]: 0, [hama('Clear')]: 9, [hama('Cream')]: 9 };
  expect(beadsUsed({ White: 1 }, counts)).toEqual([hama('Cream')]);
});

test('with some of the own brand at hand, only a good match from another stands in', () => {
  const counts = { [perler('Black')]: 9, [hama('White')]: 9 };
  expect(beadsUsed({ White: 2, Red: 1 }, counts)).toEqual([hama('White'), perler('Red')]);
});

test('two colours that land on one bead share its stock', () => {
  const result = check({ White: 70, Yellow: 50 }, { [hama('White')]: 100 });
  expect(result.rows).toMatchObject([
    { onHand: 100, shortfall: 0, sharedWith: [{ key: perler('Yellow') }] },
    { onHand: 30, shortfall: 20, sharedWith: [{ key: perler('White') }] },
  ]);
  expect(result.lines).toEqual([{ bead: hama('White'), delta: -120 }]);
});

test('a substitution can be changed, to another bead or back to the original', () => {
  const counts = { [hama('Black')]: 9, [hama('Cream')]: 9, [hama('White')]: 9 };
  const ranked = rankSubstitutes(getBead(perler('White')), counts).map(({ bead }) => bead.key);
  expect(ranked).toEqual(['White', 'Cream', 'Black'].map(hama));
  for (const choice of [hama('Cream'), perler('White')]) {
    const choices = { [named('perler-midi', 'White').index]: choice };
    expect(beadsUsed({ White: 1 }, counts, { choices })).toEqual([choice]);
  }
});

test('deducting logs exactly the shortfall that was shown', () => {
  const keys = ['hama-midi', 'perler-midi', 'hama-mini']
    .map(getPalette)
    .flatMap((palette) => palette.colors.slice(0, 8).map((color) => beadKey(palette, color)));
  const anyCounts = fc.dictionary(fc.constantFrom(...keys), fc.nat(30));
  const anyCells = fc.uint16Array({ max: 12, minLength: 100, maxLength: 100 });
  fc.assert(
    fc.property(anyCells, anyCounts, fc.nat(100), (cells, counts, wastePercent) => {
      const shown = checkStock({ paletteId: 'perler-midi', cells }, counts, { wastePercent });
      const [{ moves }] = replay([{ reason: 'deduct', lines: shown.lines }], counts).steps;
      const total = (name) => moves.reduce((sum, move) => sum + move[name], 0);
      expect(total('shortfall')).toBe(shown.shortfall);
      expect(total('shortfall') - total('delta')).toBe(shown.needed);
    }),
  );
});

test('covering shortfalls uses only good matches with enough to spare, and makes nothing short', () => {
  const palette = getPalette('mard-221');
  const cells = Uint16Array.from({ length: 1200 }, (_, peg) => 1 + (peg % 60));
  const pattern = { paletteId: palette.id, cells };
  const anyStock = fc.array(fc.nat(45), { minLength: 60, maxLength: 60 });
  let covered = 0;
  const holds = (amounts) => {
    const counts = Object.fromEntries(
      amounts.map((count, place) => [beadKey(palette, palette.colors[place]), count]),
    );
    const before = checkStock(pattern, counts, { wastePercent: 0 }).rows;
    const choices = coverShortfalls(before, counts);
    const after = checkStock(pattern, counts, { wastePercent: 0, choices }).rows;
    expect(after).toMatchObject(
      before.map(({ index, shortfall }) => ({
        isPoor: false,
        shortfall: index in choices ? 0 : shortfall,
      })),
    );
    covered += Object.keys(choices).length;
  };
  fc.assert(fc.property(anyStock, holds), { numRuns: 20 });
  expect(covered).toBeGreaterThan(0);
});
