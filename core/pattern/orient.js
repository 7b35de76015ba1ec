// Flipping and turning. The underlay goes along, so that it stays beneath the beads traced from it.
import { Problem } from '../Problem.js';
import { flipUnderlay, rotateUnderlay } from '../underlay/follow.js';
import { MAX_WIDTH } from './limits.js';

export const CLOCKWISE = 1;
export const ANTICLOCKWISE = -1;

/** `direction` is 'leftRight' or 'upDown'. */
export function flipCells({ width, height, cells }, direction) {
  const flipped = cells.slice();
  for (let y = 0; y < height; y++) flipped.subarray(y * width, (y + 1) * width).reverse();
  return direction === 'upDown' ? flipped.reverse() : flipped;
}

export function turnCells({ width, height, cells }, turn = CLOCKWISE) {
  const turned = new Uint16Array(cells.length);
  for (let y = 0, i = 0; y < height; y++) {
    for (let x = 0; x < width; x++) turned[x * height + height - 1 - y] = cells[i++];
  }
  return turn === CLOCKWISE ? turned : turned.reverse();
}

export const flipPattern = (pattern, direction) => ({
  ...pattern,
  cells: flipCells(pattern, direction),
  underlay: flipUnderlay(pattern.underlay, pattern, direction),
});

export function turnPattern(pattern, turn) {
  if (pattern.height > MAX_WIDTH) throw new Problem('editor.tooTallToTurn', { max: MAX_WIDTH });
  return {
    ...pattern,
    width: pattern.height,
    height: pattern.width,
    cells: turnCells(pattern, turn),
    underlay: rotateUnderlay(pattern.underlay, pattern, turn),
  };
}
