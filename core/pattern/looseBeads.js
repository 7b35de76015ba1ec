// Ironing fuses beads only along their sides, so whatever is not joined that way to the largest
// piece falls off.
import { floodFill } from './floodFill.js';

const UNLABELLED = 1;

/** The cell indexes of beads that lie apart from the main piece or touch it only at a corner. */
export function findLooseBeads({ width, cells }) {
  const { length } = cells;
  const pieces = new Uint32Array(length);
  for (let i = 0; i < length; i++) if (cells[i]) pieces[i] = UNLABELLED;

  let largest = { label: 0, size: 0 };
  let label = UNLABELLED;
  for (let i = pieces.indexOf(UNLABELLED); i >= 0; i = pieces.indexOf(UNLABELLED, i)) {
    const size = floodFill(pieces, width, i, ++label);
    if (size > largest.size) largest = { label, size };
  }

  const loose = [];
  for (let i = 0, main = largest.label; i < length; i++) {
    if (pieces[i] && pieces[i] !== main) loose.push(i);
  }
  return loose;
}
