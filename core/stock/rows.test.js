// Rows, totals and search.
import { groupByRange, stockedPalettes, stockRows, summarize } from './rows.js';
import { searchRows } from './searchRows.js';

const counts = {
  'Hama|2.5|H01': 300,
  'Hama|5|H05': 166,
  'Hama|5|H01': 0,
  'MARD|2.6|C10': 50,
  'MARD|2.6|C1': 200,
  'Artkal|2.6|C01': 1000,
  'Newbrand|5|N1': 7,
};
const rows = stockRows({ counts, fields: { 'low:MARD|2.6|C10': 0, 'low:Hama|2.5|H01': 301 } });
const keysOf = (list) => list.map((row) => row.bead.key);

test('rows are grouped by brand and size, in catalogue order', () => {
  expect(groupByRange(rows).map((group) => keysOf(group.rows))).toEqual([
    ['MARD|2.6|C1', 'MARD|2.6|C10'],
    ['Hama|5|H01', 'Hama|5|H05'],
    ['Hama|2.5|H01'],
    ['Artkal|2.6|C01'],
  ]);
});

test("a row is low below its own threshold, or else below the inventory's", () => {
  const low = rows.filter((row) => row.isLow);
  expect(keysOf(low)).toEqual(['Hama|5|H01', 'Hama|5|H05', 'Hama|2.5|H01']);
});

test('the totals weigh each bead by its size', () => {
  expect(summarize(rows)).toEqual({ colors: 6, beads: 1716, grams: 25.5, low: 3 });
});

test.each([
  ['c01', ['MARD|2.6|C1', 'Artkal|2.6|C01', 'MARD|2.6|C10']],
  ['ＭＡＲＤ　ｃ０１', ['MARD|2.6|C1', 'MARD|2.6|C10']],
  ['red hama', ['Hama|5|H05']],
  ['hama mini', ['Hama|2.5|H01']],
  ['Hama Midi h1', ['Hama|5|H01']],
  ['优肯', ['Artkal|2.6|C01']],
  ['art', ['Artkal|2.6|C01']],
  ['zebra', []],
])('searching for "%s"', (query, found) => {
  expect(keysOf(searchRows(rows, query))).toEqual(found);
});

test('"My inventory only" is offered each palette with beads in stock', () => {
  const idsOf = (more) =>
    stockedPalettes({ counts: { ...counts, ...more } }).map(({ paletteId, indexes }) => [
      paletteId,
      indexes.length,
    ]);
  expect(idsOf()).toEqual([
    ['mard-221', 2],
    ['hama-midi', 1],
    ['hama-mini', 1],
    ['artkal-c', 1],
  ]);
  expect(idsOf({ 'MARD|2.6|P1': 1 })[0]).toEqual(['mard-291', 3]);
});
