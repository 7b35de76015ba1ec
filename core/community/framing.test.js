// Laying a pattern on paper.
import fc from 'fast-check';

import { cardAspect, framePiece } from './framing.js';

const patterns = fc
  .tuple(fc.integer({ min: 1, max: 40 }), fc.integer({ min: 1, max: 40 }))
  .chain(([width, height]) =>
    fc.array(fc.nat(width * height - 1), { minLength: 1 }).map((places) => {
      const cells = new Uint16Array(width * height);
      places.forEach((place, order) => (cells[place] = order + 1));
      return { width, height, cells };
    }),
  );

function beadsOf({ cells, width, height }) {
  const beads = [...cells].flatMap((index, at) =>
    index ? { index, x: at % width, y: Math.floor(at / width) } : [],
  );
  const [xs, ys] = [beads.map(({ x }) => x), beads.map(({ y }) => y)];
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  return {
    shape: beads.map(({ index, x, y }) => [index, x - left, y - top]),
    before: [left, top],
    after: [width - 1 - Math.max(...xs), height - 1 - Math.max(...ys)],
  };
}

test('every bead keeps its place in the piece, which is centered with a margin', () => {
  fc.assert(
    fc.property(patterns, (pattern) => {
      const { shape, before, after } = beadsOf(framePiece(pattern));
      expect(shape).toEqual(beadsOf(pattern).shape);
      expect(before).toEqual(after);
      expect(Math.min(...before)).toBeGreaterThanOrEqual(2);
    }),
  );
});

test('a long thin piece still gets the shape of a card', () => {
  const { width, height } = framePiece({
    width: 200,
    height: 1,
    cells: new Uint16Array(200).fill(1),
  });
  expect(width / height).toBeCloseTo(1.5, 1);
  expect(cardAspect({ width: 100, height: 4000 })).toBe(2 / 3);
});
