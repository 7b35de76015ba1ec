import fc from 'fast-check';
import { packCells, unpackCells } from './packCells.js';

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
