// What each tool draws.
import fc from 'fast-check';
import { anyPattern, fromSketch, patternOf, toSketch } from '../../test/support/sketch.js';
import { flipCells } from '../pattern/orient.js';
import { beadBounds } from '../pattern/reframe.js';
import { Gesture } from './Gesture.js';
import { NIB_SIZES, SYMMETRIES, TOOLS } from './index.js';

const DEFAULTS = { color: 1, size: 1, filled: false, symmetry: 'none' };
const toPeg = ([x, y]) => ({ x, y });
const anyPoint = fc.tuple(fc.integer({ min: -6, max: 20 }), fc.integer({ min: -6, max: 20 }));
const anyPath = fc.array(anyPoint, { minLength: 1, maxLength: 5 });

function drag(toolId, pattern, [first, ...rest], settings) {
  const gesture = new Gesture(toolId, {
    pattern,
    cells: pattern.cells.slice(),
    settings: { ...DEFAULTS, ...settings },
    origin: toPeg(first),
  });
  rest.forEach((point) => gesture.moveTo(toPeg(point)));
  return gesture;
}

const draw = (...gesture) => drag(...gesture).finish();
const sketchOf = (...gesture) => toSketch(draw(...gesture).pattern);
const path = (text) => text.split(' ').map((point) => point.split(',').map(Number));
const countBeads = ({ cells }) => cells.filter(Boolean).length;

describe('pencil and eraser', () => {
  test('a tap places one bead', () => {
    expect(sketchOf('pencil', patternOf(3, 2), path('1,1'))).toEqual(['...', '.1.']);
  });

  test('two samples 20 cells apart leave no gap', () => {
    fc.assert(
      fc.property(fc.nat(20), (y) => {
        const { pattern } = draw('pencil', patternOf(21, 21), path(`0,0 20,${y}`));
        const rows = toSketch(pattern);
        const heights = [...Array(21).keys()].map((x) => rows.findIndex((row) => row[x] === '1'));
        expect(countBeads(pattern)).toBe(21);
        expect([heights[0], heights[20]]).toEqual([0, y]);
        heights.slice(1).forEach((height, x) => expect([0, 1]).toContain(height - heights[x]));
      }),
    );
  });

  test('a large nib is round', () => {
    expect(sketchOf('pencil', patternOf(5, 5), path('2,2'), { size: 5 })).toEqual(
      '.111. 11111 11111 11111 .111.'.split(' '),
    );
  });

  test.each(NIB_SIZES)('a nib of size %i is that many pegs across', (size) => {
    const { pattern } = draw('pencil', patternOf(20, 20), path('9,9'), { size });
    expect(beadBounds(pattern)).toMatchObject({ width: size, height: size });
  });

  test('a stroke past the edge does not wrap to the next row', () => {
    expect(sketchOf('pencil', patternOf(3, 3), path('1,1 9,1'))).toEqual(['...', '.11', '...']);
  });

  test('the eraser empties pegs', () => {
    expect(sketchOf('eraser', fromSketch('123', '456'), path('0,0 1,0'))).toEqual(['..3', '456']);
  });
});

describe('shapes', () => {
  test('only the last preview stays, and its size is told', () => {
    const { pattern, extent } = draw('line', patternOf(4, 3), path('0,0 3,2 2,0'));
    expect(toSketch(pattern)).toEqual(['111.', '....', '....']);
    expect(extent).toMatchObject({ width: 3, height: 1 });
  });

  test('an outlined rectangle keeps the beads inside it, and a filled one covers them', () => {
    const pattern = fromSketch('....', '.2..', '....');
    expect(sketchOf('rectangle', pattern, path('3,2 0,0'))).toEqual(['1111', '12.1', '1111']);
    expect(sketchOf('rectangle', pattern, path('0,0 2,1'), { filled: true })).toEqual(
      '111. 111. ....'.split(' '),
    );
  });

  test('a circle', () => {
    expect(sketchOf('ellipse', patternOf(7, 7), path('0,0 6,6'))).toEqual(
      '..111.. .1...1. 1.....1 1.....1 1.....1 .1...1. ..111..'.split(' '),
    );
  });

  test('any ellipse touches all four sides of its box, and holds a fill', () => {
    const anySide = fc.integer({ min: 3, max: 40 });
    fc.assert(
      fc.property(anySide, anySide, (width, height) => {
        const board = patternOf(width + 2, height + 2);
        const corners = path(`1,1 ${width},${height}`);
        const ring = draw('ellipse', board, corners).pattern;
        expect(beadBounds(ring)).toEqual({ x: 1, y: 1, width, height });
        expect(sketchOf('fill', ring, [[(width + 1) >> 1, (height + 1) >> 1]])).toEqual(
          sketchOf('ellipse', board, corners, { filled: true }),
        );
      }),
    );
  });
});

describe('fill and replace', () => {
  test('a fill does not leak through a corner', () => {
    expect(sketchOf('fill', fromSketch('..2', '.2.', '2..'), path('0,0'))).toEqual(
      '112 12. 2..'.split(' '),
    );
  });

  test('an erasing fill empties a background, and keeps its color inside the figure', () => {
    const panda = fromSketch('1121', '1212', '1121');
    expect(sketchOf('fill', panda, path('0,0'), { erases: true })).toEqual([
      '..21',
      '.212',
      '..21',
    ]);
  });

  test('a fill covers what a peg-by-peg search covers', () => {
    fc.assert(
      fc.property(anyPattern, fc.nat(), (pattern, seed) => {
        const { width, height } = pattern;
        const start = [seed % width, seed % height];
        const expected = pattern.cells.slice();
        const target = expected[start[1] * width + start[0]];
        const spread = (x, y) => {
          if (x < 0 || x >= width || expected[y * width + x] !== target) return;
          expected[y * width + x] = 9;
          for (const [dx, dy] of path('1,0 -1,0 0,1 0,-1')) spread(x + dx, y + dy);
        };
        spread(...start);
        expect(draw('fill', pattern, [start], { color: 9 }).pattern.cells).toEqual(expected);
      }),
    );
  });

  test('replace changes a color everywhere, but never the empty pegs', () => {
    expect(sketchOf('replace', fromSketch('2.32'), path('0,0'))).toEqual(['1.31']);
    expect(sketchOf('replace', fromSketch('2.32'), path('1,0'))).toEqual(['2.32']);
  });
});

describe('eyedropper and trace', () => {
  const beadFromUnderlay = (x) => (x < 3 ? 7 : 0);
  const pick = (underlay, x) =>
    draw('eyedropper', { ...fromSketch('2..3'), underlay }, [[x, 0]], { beadFromUnderlay }).picked;

  test('the eyedropper picks what shows at the peg', () => {
    const under = { visible: true, opacity: 50, above: false };
    const over = { ...under, above: true };
    expect([pick(under, 0), pick(under, 1)]).toEqual([2, 7]);
    expect([pick(over, 0), pick(over, 3)]).toEqual([7, 3]);
    expect(pick({ ...under, visible: false }, 1)).toBeUndefined();
    expect([pick(null, 1), pick(null, 4)]).toEqual([undefined, undefined]);
  });

  test('trace leaves pegs beyond the picture alone, and is never mirrored', () => {
    const settings = { beadFromUnderlay, symmetry: 'both' };
    expect(sketchOf('trace', fromSketch('.2.3..'), path('1,0 4,0'), settings)).toEqual(['.773..']);
  });
});

describe('select', () => {
  test('beads that are moved over others, and off the edge, come back whole', () => {
    const start = fromSketch('1.2..', '..345');
    let { pattern, selection } = draw('select', start, path('-2,-2 2,0'));
    expect(selection).toEqual({ x: 0, y: 0, width: 3, height: 1 });
    ({ pattern, selection } = draw('select', pattern, path('0,0 3,1'), { selection }));
    expect(toSketch(pattern)).toEqual(['.....', '..315']);
    expect(sketchOf('select', pattern, path('3,1 0,0'), { selection })).toEqual(toSketch(start));
  });

  test('a tap outside lets go of the selection', () => {
    const selection = { x: 0, y: 0, width: 1, height: 1 };
    expect(draw('select', patternOf(3, 3), path('2,2'), { selection }).selection).toBeNull();
  });
});

describe.each(Object.keys(TOOLS))('%s', (toolId) => {
  const anySettings = fc.record({
    size: fc.constantFrom(...NIB_SIZES),
    filled: fc.boolean(),
    symmetry: fc.constantFrom(...SYMMETRIES),
    selection: fc.constant({ x: 0, y: 0, width: 1, height: 1 }),
    beadFromUnderlay: fc.constant(() => 5),
  });

  test('leaves no trace when cancelled', () => {
    fc.assert(
      fc.property(anyPattern, anyPath, anySettings, (pattern, points, settings) => {
        const before = pattern.cells.slice();
        const gesture = drag(toolId, pattern, [[0, 0], ...points], settings);
        gesture.cancel();
        expect([gesture.draft.cells, pattern.cells]).toEqual([before, before]);
      }),
    );
  });
});

test.each(['pencil', 'line', 'rectangle', 'ellipse'])('%s draws mirror images', (toolId) => {
  fc.assert(
    fc.property(anyPath, fc.constantFrom(...NIB_SIZES), (points, size) => {
      const cellsWith = (symmetry) =>
        draw(toolId, patternOf(12, 9), points, { size, symmetry }).pattern.cells;
      const withMirror = (cells, direction) =>
        flipCells({ width: 12, height: 9, cells }, direction).map((cell, i) => cell | cells[i]);
      expect(cellsWith('leftRight')).toEqual(withMirror(cellsWith('none'), 'leftRight'));
      expect(cellsWith('upDown')).toEqual(withMirror(cellsWith('none'), 'upDown'));
      expect(cellsWith('both')).toEqual(withMirror(cellsWith('upDown'), 'leftRight'));
    }),
  );
});
