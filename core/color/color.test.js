// Color arithmetic against culori, and the matcher against trying every bead.
import { converter, differenceCiede2000 } from 'culori';
import fc from 'fast-check';
import { getPalette, PALETTES, solidColors } from '../palettes/index.js';
import {
  colorDifference,
  createMatcher,
  hexToLab,
  hexToRgb,
  packRgb,
  rgbToHex,
  rgbToLab,
} from './index.js';

const level = fc.integer({ min: 0, max: 255 });
const anyRgb = fc.oneof(
  { weight: 4, arbitrary: fc.noBias(fc.integer({ min: 0, max: 0xffffff })) },
  fc.tuple(level, level, level).map((levels) => packRgb(...levels)),
  fc.tuple(level, fc.nat(0xffffff)).map(([grey, tint]) => (grey * 0x10101) ^ (tint & 0x30303)),
);
const manyRgb = (count) => fc.array(anyRgb, { minLength: count, maxLength: count });

function expectExhaustiveAnswers(colors, queries) {
  const labs = colors.map((color) => hexToLab(color.hex));
  const byTryingAll = (rgb) => {
    const lab = rgbToLab(rgb);
    const differences = labs.map((other) => colorDifference(lab, other));
    return differences.indexOf(Math.min(...differences));
  };
  const nearest = createMatcher(colors);
  expect(queries.map((rgb) => colors.indexOf(nearest(rgb)))).toEqual(queries.map(byTryingAll));
}

test('hex and packed colors convert both ways', () => {
  expect(hexToRgb('#0a10ff')).toBe(packRgb(10, 16, 255));
  expect(rgbToHex(packRgb(0, 16, 255))).toBe('#0010FF');
});

test('Lab agrees with culori', () => {
  const toLab = converter('lab65');
  fc.assert(
    fc.property(anyRgb, (rgb) => {
      const expected = toLab(rgbToHex(rgb));
      for (const axis of 'lab') expect(rgbToLab(rgb)[axis]).toBeCloseTo(expected[axis], 9);
    }),
    { numRuns: 300 },
  );
});

test('CIEDE2000 agrees with culori', () => {
  const oracle = differenceCiede2000();
  fc.assert(
    fc.property(anyRgb, anyRgb, (first, second) => {
      const [one, other] = [first, second].map(rgbToLab);
      // The formula jumps where hues are exactly opposite, and rounding decides which side is taken.
      fc.pre(one.b * other.b >= 0 || Math.abs(one.a * other.b - other.a * one.b) > 1e-9);
      const difference = colorDifference(one, other);
      return Math.abs(difference - oracle(rgbToHex(first), rgbToHex(second))) < 1e-5;
    }),
    { numRuns: 5000 },
  );
});

test('the matcher equals exhaustive search on every palette', () => {
  fc.assert(
    fc.property(manyRgb(100), (queries) => {
      for (const palette of PALETTES) expectExhaustiveAnswers(palette.colors, queries);
    }),
    { numRuns: 5 },
  );
});

test('the matcher equals exhaustive search on any list of colors', () => {
  fc.assert(
    fc.property(fc.array(anyRgb, { minLength: 1, maxLength: 40 }), manyRgb(150), (list, queries) =>
      expectExhaustiveAnswers(
        list.map((rgb) => ({ hex: rgbToHex(rgb) })),
        [...queries, ...list],
      ),
    ),
  );
});

test('of two beads of one color the earlier is matched', () => {
  const colors = [{ hex: '#000000' }, { hex: '#9D2234' }, { hex: '#9D2234' }];
  expect(createMatcher(colors)(0xa02030)).toBe(colors[1]);
});

test('pure white among the solid Hama Midi beads is its white', () => {
  expect(createMatcher(solidColors(getPalette('hama-midi')))(0xffffff).name).toBe('White');
});
