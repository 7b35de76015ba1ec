import { createHash } from 'node:crypto';
import { colorLabel, getPalette, KITS, PALETTES } from './index.js';
import { searchColors } from './search.js';

// Stored cells are indexes, so the rows that a release shipped may never move.
const SHIPPED = [
  ['mard-221', 221, 'ab298b9152'],
  ['mard-291', 291, '5892dcffc8'],
  ['perler-midi', 103, 'e2798d064a'],
  ['perler-mini', 41, 'a13d8f7cfe'],
  ['perler-caps', 26, '638892062f'],
  ['hama-midi', 92, 'ab7f119da9'],
  ['hama-mini', 78, 'e576d9a129'],
  ['hama-maxi', 25, '0e1bfadef4'],
  ['artkal-s', 199, '2429a01be9'],
  ['artkal-r', 89, '19c6141856'],
  ['artkal-c', 174, 'dbf80e3b94'],
  ['artkal-a', 145, '07162312ad'],
  ['artkal-m', 220, '20dd2948aa'],
  ['nabbi', 30, '26c774253f'],
  ['yant', 119, '850b65c7a1'],
  ['ikea-pyssla', 18, 'b0d5222e80'],
  ['coco', 291, 'de2ddc9256'],
  ['manman', 278, '2fd774bacd'],
  ['panpan', 285, '6bd604ee74'],
  ['mixiaowo', 286, 'b380ffe260'],
  ['kaka', 284, 'e41e5b396f'],
  ['shishi', 219, '9b6d257080'],
  ['tongqu', 120, '14223a4187'],
];

test.each(SHIPPED)('%s keeps its first %i colors in order', (id, count, digest) => {
  const codes = getPalette(id)
    .colors.slice(0, count)
    .map((color) => color.code);
  expect(createHash('sha256').update(codes.join(' ')).digest('hex').slice(0, 10)).toBe(digest);
});

test('there are 23 palettes from 14 brands, with over 1,800 colors', () => {
  expect(PALETTES).toHaveLength(23);
  expect(new Set(PALETTES.map((palette) => palette.brand)).size).toBe(14);
  expect(new Set(PALETTES.flatMap(({ colors }) => colors.map((color) => color.hex))).size).toBe(
    1958,
  );
});

test('every kit holds as many of its palette’s codes as its name says', () => {
  for (const { size, paletteId, codes } of KITS) {
    expect(getPalette(paletteId).colors.filter(({ code }) => codes.includes(code))).toHaveLength(
      size,
    );
  }
});

test('a color with no name shows its code', () => {
  expect(colorLabel(getPalette('mard-221').colors[0])).toBe('A1');
  expect(colorLabel(getPalette('hama-midi').colors[0])).toBe('H01 White');
});

test.each(['C1', 'c01', ' Ｃ１ ', 'c-1', 'c 001'])('%j finds MARD C1 first', (typed) => {
  expect(searchColors(getPalette('mard-221').colors, typed)[0].code).toBe('C1');
});

test('a search matches names in any letter case', () => {
  expect(searchColors(getPalette('hama-maxi').colors, 'WHITE').map(({ code }) => code)).toEqual([
    'H01',
  ]);
});

test('the short code that a chart prints finds its bead', () => {
  expect(searchColors(getPalette('perler-midi').colors, 'p01')[0].code).toBe('80-19001');
});
