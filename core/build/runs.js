// Runs: beads of one color that follow each other along a row, which is how a crafter counts.
import { EMPTY } from '../pattern/limits.js';

/**
 * `{ index, start, length }` from left to right, up to the row's last bead. Pegs to skip have the
 * index EMPTY, and with `onlyIndex` so has every other color.
 */
export function runsInRow({ cells, width }, y, onlyIndex = null) {
  const runs = [];
  let run = null;
  for (let x = 0; x < width; x++) {
    const cell = cells[y * width + x];
    const index = onlyIndex === null || cell === onlyIndex ? cell : EMPTY;
    if (run?.index === index) run.length++;
    else runs.push((run = { index, start: x, length: 1 }));
  }
  if (run.index === EMPTY) runs.pop();
  return runs;
}

/** For each cell, the length of the run whose middle it is, or 0. A lone bead needs no number. */
export function runNumbers(board, onlyIndex) {
  const numbers = new Uint16Array(board.cells.length);
  for (let y = 0; y < board.height; y++) {
    for (const { index, start, length } of runsInRow(board, y, onlyIndex)) {
      const middle = start + ((length - 1) >> 1);
      if (index !== EMPTY && length > 1) numbers[y * board.width + middle] = length;
    }
  }
  return numbers;
}

/** The nearest row after `y` (`direction` 1) or before it (-1) with beads to place, or null. */
export function nextRow(board, y, direction, onlyIndex) {
  for (let row = y + direction; row >= 0 && row < board.height; row += direction) {
    if (runsInRow(board, row, onlyIndex).length > 0) return row;
  }
  return null;
}
