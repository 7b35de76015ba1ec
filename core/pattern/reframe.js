// Changing which pegs a pattern covers: resize, trim and shift. The underlay stays with the beads.
import { shiftUnderlay } from '../underlay/follow.js';
import { countColors, totalBeads } from './countColors.js';

/** The part of a box that lies on the board, or null. */
export function clipToBoard(box, board) {
  const x = Math.max(0, box.x);
  const y = Math.max(0, box.y);
  const width = Math.min(board.width, box.x + box.width) - x;
  const height = Math.min(board.height, box.y + box.height) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : null;
}

/** The cells in a box, empty where it reaches past the board. */
export function cutCells(pattern, box) {
  const cut = new Uint16Array(box.width * box.height);
  const shared = clipToBoard(box, pattern);
  if (!shared) return cut;
  for (let y = shared.y; y < shared.y + shared.height; y++) {
    const start = y * pattern.width + shared.x;
    const row = pattern.cells.subarray(start, start + shared.width);
    cut.set(row, (y - box.y) * box.width + shared.x - box.x);
  }
  return cut;
}

export const reframe = (pattern, box) => ({
  ...pattern,
  width: box.width,
  height: box.height,
  cells: cutCells(pattern, box),
  underlay: shiftUnderlay(pattern.underlay, -box.x, -box.y),
});

/** The anchor is the point that stays put: x and y are each 0 (left, top), 0.5 or 1. */
export const resizePattern = (pattern, { width, height, anchor }) =>
  reframe(pattern, {
    x: Math.trunc((pattern.width - width) * anchor.x),
    y: Math.trunc((pattern.height - height) * anchor.y),
    width,
    height,
  });

const countBeads = ({ cells }) => totalBeads(countColors(cells));

export const countBeadsCutOff = (pattern, size) =>
  countBeads(pattern) - countBeads(resizePattern(pattern, size));

/** The smallest box around all beads, or null when there are none. */
export function beadBounds({ width, height, cells }) {
  let [left, right, top, bottom] = [width, -1, height, -1];
  for (let y = 0, i = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if (!cells[i++]) continue;
      if (x < left) left = x;
      if (x > right) right = x;
      if (y < top) top = y;
      bottom = y;
    }
  }
  return right < 0 ? null : { x: left, y: top, width: right - left + 1, height: bottom - top + 1 };
}

export function trimPattern(pattern) {
  const bounds = beadBounds(pattern);
  return bounds ? reframe(pattern, bounds) : pattern;
}

const wrap = (value, size) => ((value % size) + size) % size;

/** Beads that leave by one edge come back by the other, so none is lost. */
export function shiftPattern(pattern, dx, dy) {
  const { width, height } = pattern;
  const cells = new Uint16Array(pattern.cells.length);
  const right = wrap(dx, width);
  for (let y = 0; y < height; y++) {
    const row = pattern.cells.subarray(y * width, (y + 1) * width);
    const rowStart = wrap(y + dy, height) * width;
    cells.set(row.subarray(0, width - right), rowStart + right);
    cells.set(row.subarray(width - right), rowStart);
  }
  return { ...pattern, cells, underlay: shiftUnderlay(pattern.underlay, dx, dy) };
}
