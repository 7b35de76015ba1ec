// The layouts, drawn with a pen that only takes notes.
import fc from 'fast-check';
import { cellCode } from '../palettes/cellCode.js';
import { getPalette, PALETTES } from '../palettes/index.js';
import { boardsFor, getBoard, pegPitchMm } from '../pattern/boards.js';
import { POINTS_PER_MM } from './drawRuler.js';
import { MAX_SIDE, pictureSheets } from './pictureSheets.js';
import { printPages } from './printPages.js';

const options = {
  t: (key, values) => `${key} ${JSON.stringify(values)}`,
  formats: { number: (value) => `#${value}`, paletteName: ({ name }) => name },
  paper: 'a4',
};

function patternOf(width, height, paletteId = 'mard-221', boardId = 'square-29') {
  const colors = getPalette(paletteId).colors.length;
  const cells = new Uint16Array(width * height).map((_, peg) => (peg + 1) % (colors + 1));
  return { title: 'Fox', width, height, paletteId, boardId, cells };
}

function notesOf(draw) {
  const notes = { rects: [], dots: [], texts: [], grids: [] };
  draw({
    rect: (x, y, width, height, ink) => notes.rects.push({ x, y, width, height, ink }),
    dot: (x, y) => notes.dots.push({ x, y }),
    text: (text, style) => notes.texts.push({ text, ...style }),
    grid: (grid, drawCell) =>
      notes.grids.push({ ...grid, notesOf: (index) => notesOf((pen) => drawCell(pen, index)) }),
  });
  return notes;
}

const sum = (values) => values.reduce((total, value) => total + value, 0);
const isOverview = ({ texts }) => texts.some(({ text }) => /^\d+×/.test(text));
const drawnBeads = ({ grids }) => sum(grids.map(({ cells }) => cells.filter(Boolean).length));
const listedBeads = ({ texts }) =>
  sum(texts.filter(({ text }) => /^#\d+$/.test(text)).map(({ text }) => Number(text.slice(1))));

function notesWithin(sheet) {
  const notes = notesOf(sheet.draw);
  const spills = ({ x, y, width = 0, height = 0 }) =>
    !(x >= 0 && y >= 0 && x + width <= sheet.width && y + height <= sheet.height);
  expect([...notes.rects, ...notes.texts].filter(spills)).toEqual([]);
  return notes;
}

const anyPattern = fc
  .tuple(
    fc.integer({ min: 1, max: 200 }),
    fc.integer({ min: 1, max: 400 }),
    fc.constantFrom(...PALETTES),
    fc.nat(),
  )
  .map(([width, height, palette, pick]) => {
    const boards = boardsFor(palette);
    return [width, height, palette.id, boards[pick % boards.length].id];
  });
const hardest = [
  [200, 400, 'mard-291', 'mini-104'],
  [1, 400, 'artkal-s', 'square-29'],
  [29, 29, 'hama-maxi', 'square-29'],
];

test('pictures fit a phone, are cut at seams, and show and count every bead once', () => {
  const holds = (facts) => {
    const pattern = patternOf(...facts);
    const beads = pattern.cells.filter(Boolean).length;
    const sheets = pictureSheets(pattern, options);
    expect(sheets.filter(({ width, height }) => Math.max(width, height) > MAX_SIDE)).toEqual([]);
    const [first, ...parts] = sheets.map(notesWithin);
    const charts = parts.length ? parts : [first];
    expect(listedBeads(first)).toBe(beads);
    expect(sum(charts.map(drawnBeads))).toBe(beads);
    expect(charts.map(listedBeads)).toEqual(charts.map(drawnBeads));
    const { pegs } = getBoard(pattern.boardId);
    const codes = getPalette(pattern.paletteId).colors.map(cellCode);
    const longestCode = Math.max(3, ...codes.map((code) => code.length));
    for (const { grids } of charts) {
      expect(grids[0].cell).toBeGreaterThanOrEqual(Math.min(24, 7 * longestCode));
      expect([0, pattern.width % pegs]).toContain(grids[0].columns % pegs);
    }
  };
  fc.assert(fc.property(anyPattern, holds), { numRuns: 20, examples: hardest.map((one) => [one]) });
});

test.each(['a4', 'letter'])(
  'on %s, boards print at their pitch and add up to the total',
  (paper) => {
    const holds = (facts) => {
      const pattern = patternOf(...facts);
      const beads = pattern.cells.filter(Boolean).length;
      const pages = printPages(pattern, { ...options, paper }).map(notesWithin);
      const boards = pages.filter((page) => !isOverview(page));
      expect(sum(pages.filter(isOverview).map(listedBeads))).toBe(beads);
      expect(sum(boards.map(listedBeads))).toBe(beads);
      expect(sum(boards.map(drawnBeads))).toBe(beads);
      const cells = new Set(boards.flatMap(({ grids }) => grids.map(({ cell }) => cell)));
      expect([...cells]).toEqual([pegPitchMm(pattern) * POINTS_PER_MM]);
    };
    fc.assert(fc.property(anyPattern, holds), {
      numRuns: 10,
      examples: hardest.map((one) => [one]),
    });
  },
);

test('a board larger than the paper is tiled evenly, and an empty board gets no page', () => {
  const chartsOf = (pattern) =>
    printPages(pattern, options)
      .flatMap(({ draw }) => notesOf(draw).grids)
      .slice(1)
      .map(({ columns, cells }) => `${columns}×${cells.length / columns}`);
  expect(chartsOf(patternOf(29, 29, 'hama-maxi'))).toEqual(['15×15', '14×15', '15×14', '14×14']);
  const halfEmpty = patternOf(40, 58);
  halfEmpty.cells.fill(0, 0, 40 * 29);
  expect(chartsOf(halfEmpty)).toEqual(['29×29', '11×29']);
});

test('a code reads on black and on white, and an empty peg has a dot in its place', () => {
  const [{ notesOf: cell }] = notesOf(pictureSheets(patternOf(3, 3), options)[0].draw).grids;
  const indexOf = (code) => getPalette('mard-221').colors.find((c) => c.code === code).index;
  expect(cell(indexOf('H2')).texts).toMatchObject([{ text: 'H2', ink: '#000000' }]);
  expect(cell(indexOf('H7')).texts).toMatchObject([{ text: 'H7', ink: '#FFFFFF' }]);
  expect(cell(0)).toMatchObject({ texts: [], dots: [{}] });
});

test('cell codes are short, and tell all the colours of a palette apart', () => {
  for (const { colors } of PALETTES) {
    const codes = new Set(colors.map(cellCode).filter((code) => code.length <= 4));
    expect(codes.size).toBe(colors.length);
  }
  expect(['80-19001', '80-15179'].map((code) => cellCode({ code }))).toEqual(['P01', 'P179']);
});
