// What to buy, and how spreadsheets will read it.
import { getPalette, PALETTES } from '../palettes/index.js';
import { shoppingList, shoppingListCsv } from './shoppingList.js';

const indexOf = (name) => getPalette('hama-midi').colors.find((c) => c.name === name).index;
const cells = new Uint16Array(300).fill(indexOf('White')).fill(indexOf('Yellow'), 200);
const pattern = { paletteId: 'hama-midi', cells };
const PERLER_WHITE = 'Perler|5|80-19001';

const toBuy = (options) =>
  shoppingList(pattern, { wastePercent: 10, ...options }).map(({ bead, count }) => [
    bead.key,
    count,
  ]);

test('lists only what an inventory lacks', () => {
  expect(toBuy({ counts: { 'Hama|5|H01': 500, 'Hama|5|H03': 100 } })).toEqual([['Hama|5|H03', 10]]);
});

test('a poor match covers a colour only when it was chosen', () => {
  const counts = { [PERLER_WHITE]: 300 };
  expect(toBuy({ counts })).toEqual([['Hama|5|H03', 110]]);
  const choices = { [indexOf('Yellow')]: PERLER_WHITE };
  expect(toBuy({ counts, choices })).toEqual([[PERLER_WHITE, 30]]);
});

test.each([
  ['zh-Hans', 'Hama,H01,White,220,13.2,5'],
  ['de', 'Hama;H01;White;220;13,2;5'],
])('the %s file has a byte order mark and the separators that Excel expects', (language, row) => {
  const list = shoppingList(pattern, { wastePercent: 10 });
  const lines = shoppingListCsv(list, { language, t: () => '列' }).split('\r\n');
  expect(lines[0].startsWith('\ufeff列')).toBe(true);
  expect(lines[1]).toBe(row);
});

test('no code in any palette is one that Excel would turn into a number or a date', () => {
  const codes = PALETTES.flatMap(({ colors }) => colors.map(({ code }) => code));
  const mangled =
    /^(0\d+|\d+E\d+|\d{1,2}-\d{1,4}|(JAN|FEB|MAR|APR|MAY|JUN|JUL|AUG|SEP|OCT|NOV|DEC)\d+)$/i;
  expect(codes.filter((code) => mangled.test(code))).toEqual([]);
});
