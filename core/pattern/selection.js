// A selection is a box. Once moved it also carries its own `cells` and the board `beneath` it,
// so that passing over other beads, or over the edge, destroys nothing.
import { EMPTY } from './limits.js';
import { flipCells, turnCells } from './orient.js';
import { clipToBoard, cutCells } from './reframe.js';

function listBeadRuns({ width, height, cells }) {
  const runs = [];
  for (let row = 0, i = 0; row < height; row++) {
    for (const rowEnd = i + width; i < rowEnd;) {
      while (i < rowEnd && cells[i] === EMPTY) i++;
      const start = i;
      while (i < rowEnd && cells[i] !== EMPTY) i++;
      if (i > start) runs.push(row, start - row * width, i - row * width);
    }
  }
  return runs;
}

// Listing the runs once lets each move of the finger copy whole runs rather than test every peg.
const withCells = (box, cells) => ({ ...box, cells, runs: listBeadRuns({ ...box, cells }) });

export function liftSelection(pattern, selection) {
  if (selection.beneath) return selection;
  const beneath = pattern.cells.slice();
  for (let row = 0; row < selection.height; row++) {
    const start = (selection.y + row) * pattern.width + selection.x;
    beneath.fill(EMPTY, start, start + selection.width);
  }
  return withCells({ ...selection, beneath }, cutCells(pattern, selection));
}

/** The board's cells with a lifted selection laid down where it now is. */
export function cellsWithSelection(board, { x, y, width, cells, runs, beneath }) {
  const result = beneath.slice();
  const lastColumn = board.width - x;
  for (let run = 0; run < runs.length; run += 3) {
    const row = runs[run];
    const from = runs[run + 1] < -x ? -x : runs[run + 1];
    const to = runs[run + 2] > lastColumn ? lastColumn : runs[run + 2];
    if (y + row < 0 || y + row >= board.height || from >= to) continue;
    const beads = cells.subarray(row * width + from, row * width + to);
    result.set(beads, (y + row) * board.width + x + from);
  }
  return result;
}

const layDown = (pattern, selection) => ({
  pattern: { ...pattern, cells: cellsWithSelection(pattern, selection) },
  selection,
});

export const deleteSelection = (pattern, selection) => ({
  pattern: { ...pattern, cells: liftSelection(pattern, selection).beneath },
  selection: null,
});

function isFreeSpot(pattern, box) {
  const onBoard = clipToBoard(box, pattern);
  const fits = onBoard?.width === box.width && onBoard.height === box.height;
  return fits && !cutCells(pattern, box).some(Boolean);
}

/** Lays a copy on free pegs beside the selection, or else one peg off it, and selects the copy. */
export function copySelection(pattern, selection) {
  const copy = { ...liftSelection(pattern, selection), beneath: pattern.cells };
  const { x, y, width, height } = copy;
  const freeSpot = [
    { ...copy, x: x + width },
    { ...copy, y: y + height },
    { ...copy, x: x - width },
    { ...copy, y: y - height },
  ].find((spot) => isFreeSpot(pattern, spot));
  const inwards = (start, size, boardSize) => start + (start + size / 2 > boardSize / 2 ? -1 : 1);
  const nudged = { x: inwards(x, width, pattern.width), y: inwards(y, height, pattern.height) };
  return layDown(pattern, freeSpot ?? { ...copy, ...nudged });
}

export function flipSelection(pattern, selection, direction) {
  const lifted = liftSelection(pattern, selection);
  return layDown(pattern, withCells(lifted, flipCells(lifted, direction)));
}

/** A quarter turn clockwise about its middle, pushed back onto the board where it would stick out. */
export function turnSelection(pattern, selection) {
  const lifted = liftSelection(pattern, selection);
  const offset = Math.trunc((lifted.width - lifted.height) / 2);
  const box = {
    x: Math.max(0, Math.min(lifted.x + offset, pattern.width - lifted.height)),
    y: Math.max(0, Math.min(lifted.y - offset, pattern.height - lifted.width)),
    width: lifted.height,
    height: lifted.width,
  };
  return layDown(pattern, withCells({ ...lifted, ...box }, turnCells(lifted)));
}
