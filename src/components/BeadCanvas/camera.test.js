// Pan, zoom and the rulers' numbers.
import fc from 'fast-check';
import {
  fitCamera,
  isFitted,
  middleOf,
  moveCamera,
  pegAt,
  rectInPoints,
  toPegs,
} from './camera.js';
import { rulerNumbers } from './paint/rulers.js';

const room = { x: 24, y: 24, width: 350, height: 450 };
const stageOf = (width, height) => ({ room, board: { x: 0, y: 0, width, height } });
const anyStage = fc
  .tuple(fc.integer({ min: 1, max: 200 }), fc.integer({ min: 1, max: 400 }))
  .map((size) => stageOf(...size));
const far = fc.integer({ min: -3000, max: 3000 });
const anyPoint = fc.record({ x: far, y: far });
const zoom = fc.constantFrom(0.01, 0.5, 1, 3, 500);
const anyMotion = fc.record({ from: anyPoint, to: anyPoint, zoom });

test('fit centers the whole board in the room', () => {
  const stage = stageOf(25, 10);
  const camera = fitCamera(stage);
  expect(rectInPoints(camera, stage.board)).toEqual({ x: 24, y: 179, width: 350, height: 140 });
  expect(pegAt(camera, { x: 373, y: 179 })).toEqual({ x: 24, y: 0 });
  expect(pegAt(camera, { x: 23, y: 178 })).toEqual({ x: -1, y: -1 });
  expect(isFitted(camera, stage)).toBe(true);
});

test('a pinch keeps the pegs between the fingers under them', () => {
  const stage = stageOf(29, 29);
  const motion = { from: { x: 100, y: 150 }, to: { x: 130, y: 170 }, zoom: 2.5 };
  const before = fitCamera(stage);
  const after = moveCamera(before, stage, motion);
  expect(after.scale).toBeCloseTo(before.scale * 2.5);
  expect(toPegs(after, motion.to).x).toBeCloseTo(toPegs(before, motion.from).x);
  expect(toPegs(after, motion.to).y).toBeCloseTo(toPegs(before, motion.from).y);
  expect(isFitted(after, stage)).toBe(false);
});

test('no pan or zoom loses the board', () => {
  fc.assert(
    fc.property(anyStage, fc.array(anyMotion, { minLength: 1 }), (stage, motions) => {
      const fit = fitCamera(stage);
      const camera = motions.reduce((now, motion) => moveCamera(now, stage, motion), fit);
      const board = rectInPoints(camera, stage.board);
      const [here, there] = [middleOf(board), middleOf(room)];
      expect(Math.abs(here.x - there.x)).toBeLessThan(board.width / 2 + 0.01);
      expect(Math.abs(here.y - there.y)).toBeLessThan(board.height / 2 + 0.01);
      expect(camera.scale).toBeGreaterThanOrEqual(fit.scale / 2);
    }),
  );
});

test('rulers number what is in view, as densely as there is room for', () => {
  expect(rulerNumbers(24, 12, 29, 390)).toEqual([1, 5, 10, 15, 20, 25]);
  expect(rulerNumbers(24, 1, 200, 390)).toEqual([1, 50, 100, 150, 200]);
  expect(rulerNumbers(-6030, 60, 200, 200)).toEqual([101, 102, 103, 104]);
});
