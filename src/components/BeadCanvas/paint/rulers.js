// Column and row numbers. They run beside the board, and stay at the edge when it slides under them.
import { middleOf, rectInPoints } from '../camera.js';

export const RULER = 18;
// The margin of bare board around the pegs.
export const RIM = 4;

const STEPS = [1, 5, 10, 20, 50, 100];
const NUMBER_ROOM = 22;

/** The peg numbers to print between points 0 and `limit`, for a board that starts at `origin`. */
export function rulerNumbers(origin, scale, pegs, limit) {
  'worklet';
  const step = STEPS.find((each) => each * scale >= NUMBER_ROOM) ?? 200;
  const first = Math.max(1, Math.ceil(-origin / scale));
  const last = Math.min(pegs, Math.ceil((limit - origin) / scale));
  const numbers = first === 1 && step > 1 ? [1] : [];
  for (let number = Math.ceil(first / step) * step; number <= last; number += step) {
    numbers.push(number);
  }
  return numbers;
}

function paintRuler(pen, { camera, grid, area, aim, fonts, ink }, isTop) {
  'worklet';
  const [along, across, length] = isTop ? ['x', 'y', 'width'] : ['y', 'x', 'height'];
  const board = rectInPoints(camera, grid);
  const edge = Math.max(0, board[across] - RIM - RULER);
  const strip = (start, size) =>
    isTop
      ? { x: start, y: edge, width: size, height: RULER }
      : { x: edge, y: start, width: RULER, height: size };
  const placeOf = (number) => board[along] + (number - 0.5) * camera.scale;
  const print = (number, color) => {
    const { x, y } = middleOf(strip(placeOf(number), 0));
    pen.centeredText(String(number), x, y, fonts.ruler, color);
  };

  if (edge === 0) pen.box(strip(0, area[length]), 0, ink.stage);
  const aimed = aim ? aim[along] + 1 : 0;
  for (const number of rulerNumbers(board[along], camera.scale, grid[length], area[length])) {
    const isCovered = aimed > 0 && Math.abs(number - aimed) * camera.scale < NUMBER_ROOM - 2;
    if (!isCovered && placeOf(number) > RULER + 3) print(number, ink.number);
  }
  if (aimed > 0) {
    pen.box(strip(placeOf(aimed) - NUMBER_ROOM / 2, NUMBER_ROOM), 5, ink.primary);
    print(aimed, ink.onPrimary);
  }
}

export function paintRulers(pen, scene) {
  'worklet';
  paintRuler(pen, scene, false);
  paintRuler(pen, scene, true);
}
