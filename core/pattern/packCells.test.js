import fc from 'fast-check';
import { MAX_HEIGHT, MAX_WIDTH } from './limits.js';
import { packCells, packCellsInSteps, unpackCells } from './packCells.js';

const UNREADABLE = 'patterns.unreadable';
const packed = (cells, fields) => ({
  width: cells.length,
  height: 1,
  paletteId: 'mard-291',
  packedCells: packCells(cells),
  ...fields,
});

test.each([255, 291])('cells with indexes up to %i come back unchanged', (max) => {
  fc.assert(
    fc.property(fc.uint16Array({ max, minLength: 1, maxLength: 200, size: 'max' }), (cells) => {
      expect(unpackCells(packed(cells))).toEqual(cells);
    }),
  );
});

test('large boards, from flat to noisy, are packed in many steps and come back unchanged', () => {
  const anyHeight = fc.oneof(fc.constant(MAX_HEIGHT), fc.integer({ min: 11, max: MAX_HEIGHT }));
  const anyColors = fc.constantFrom(2, 9, 256, 292);
  fc.assert(
    fc.property(anyHeight, anyColors, fc.nat(24), (height, colors, flatness) => {
      const size = { width: MAX_WIDTH, height };
      const cellAt = (_, i) => ((i * i) >>> flatness) % colors;
      const cells = new Uint16Array(MAX_WIDTH * height).map(cellAt);
      expect(unpackCells(packed(cells, size)).join()).toBe(cells.join());
      expect([...packCellsInSteps(cells)].length).toBeGreaterThan(height / 11);
    }),
    { numRuns: 25 },
  );
});

test('the stored form of the first release still opens', () => {
  const stored = { width: 2, height: 2, paletteId: 'mard-291', packedCells: 'Y2D8r8zAwMAIAA==' };
  expect([...unpackCells(stored)]).toEqual([0, 1, 255, 291]);
});

test.each([
  ['too few cells', { width: 5 }],
  ['too many cells', { width: 1 }],
  ['a size past the limit', { width: 201 }],
  ['a color that the palette lacks', { paletteId: 'nabbi' }],
  ['an unknown palette', { paletteId: 'none' }],
  ['text that is not packed cells', { packedCells: 'not cells' }],
])('%s is refused', (_name, fields) => {
  expect(() => unpackCells(packed(Uint16Array.of(0, 1, 2, 99), fields))).toThrow(UNREADABLE);
});
