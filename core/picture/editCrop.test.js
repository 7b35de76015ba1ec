import fc from 'fast-check';
import { croppedSize, WHOLE_PICTURE } from './crop.js';
import { dragCrop, gripAt, squareCrop, turnCrop } from './editCrop.js';

const VIEW = { width: 400, height: 200 };
const side = fc.integer({ min: -1, max: 1 });
const distance = fc.integer({ min: -500, max: 500 });
const drags = fc.array(
  fc.record({ grip: fc.record({ x: side, y: side }), dx: distance, dy: distance }),
);

test('a touch grips a corner, an edge or the whole frame', () => {
  expect(gripAt(WHOLE_PICTURE, VIEW, { x: 5, y: 195 })).toEqual({ x: -1, y: 1 });
  expect(gripAt(WHOLE_PICTURE, VIEW, { x: 410, y: 100 })).toEqual({ x: 1, y: 0 });
  expect(gripAt(WHOLE_PICTURE, VIEW, { x: 200, y: 100 })).toEqual({ x: 0, y: 0 });
});

test('dragging a corner leaves the opposite one in place', () => {
  const crop = dragCrop(WHOLE_PICTURE, VIEW, { grip: { x: -1, y: -1 }, dx: 100, dy: 50 });
  expect(croppedSize({ width: 800, height: 400 }, crop)).toEqual({
    x: 200,
    y: 100,
    width: 600,
    height: 300,
  });
});

test('the frame stays on the picture, and a square stays square', () => {
  fc.assert(
    fc.property(drags, fc.boolean(), (moves, square) => {
      const start = square ? squareCrop(WHOLE_PICTURE, VIEW) : WHOLE_PICTURE;
      const crop = moves.reduce((last, move) => dragCrop(last, VIEW, { ...move, square }), start);
      const { x, y, width, height } = croppedSize(VIEW, crop);
      expect(Math.min(x, y)).toBeGreaterThanOrEqual(0);
      expect(x + width).toBeLessThanOrEqual(VIEW.width);
      expect(y + height).toBeLessThanOrEqual(VIEW.height);
      expect(Math.min(width, height)).toBeGreaterThanOrEqual(24);
      if (square) expect(width).toBe(height);
    }),
  );
});

test('a turn carries the top left of the picture to the top right, and four change nothing', () => {
  const corner = { ...WHOLE_PICTURE, right: 0.25, bottom: 0.5 };
  expect(croppedSize(VIEW, turnCrop(corner))).toEqual({ x: 100, y: 0, width: 100, height: 100 });
  expect(turnCrop(turnCrop(turnCrop(turnCrop(corner))))).toEqual(corner);
});
