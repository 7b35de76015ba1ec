// How a pattern is laid on paper for its picture in the feed.
import { EMPTY } from '../pattern/limits.js';

export const PAPERS = {
  cream: '#FFF3D6',
  blush: '#FCE4EC',
  mint: '#E2F3E6',
  sky: '#DCEEFB',
  lilac: '#E9E4F7',
  slate: '#4A5261',
};
export const DEFAULT_PAPER = 'cream';

const TALLEST = 2 / 3;
const WIDEST = 3 / 2;
const MARGIN_SHARE = 0.15;
const LEAST_MARGIN_PEGS = 2;

/** Width over height, held to shapes that suit a card. */
export const cardAspect = ({ width, height }) =>
  Math.min(WIDEST, Math.max(TALLEST, width / height));

function beadBounds({ cells, width, height }) {
  let [left, top, right, bottom] = [width, height, 0, 0];
  for (let y = 0, cell = 0; y < height; y++) {
    for (let x = 0; x < width; x++, cell++) {
      if (cells[cell] === EMPTY) continue;
      if (x < left) left = x;
      if (x > right) right = x;
      if (y < top) top = y;
      bottom = y;
    }
  }
  return { left, top, width: right - left + 1, height: bottom - top + 1 };
}

function centered(pattern, piece, width, height) {
  const cells = new Uint16Array(width * height);
  const origin = ((height - piece.height) / 2) * width + (width - piece.width) / 2;
  for (let row = 0; row < piece.height; row++) {
    const start = (piece.top + row) * pattern.width + piece.left;
    cells.set(pattern.cells.subarray(start, start + piece.width), origin + row * width);
  }
  return { paletteId: pattern.paletteId, width, height, cells };
}

/** A pattern that has beads, without the empty pegs around them. */
export function cropToBeads(pattern) {
  const piece = beadBounds(pattern);
  return centered(pattern, piece, piece.width, piece.height);
}

// The same number of pegs goes on both sides, so that the piece stays centered.
const padTo = (length, least) => length + 2 * Math.ceil((least - length) / 2 - 1e-9);

/** A pattern that has beads, with them centered in an even margin of empty pegs. */
export function framePiece(pattern, aspect) {
  const piece = beadBounds(pattern);
  const longest = Math.max(piece.width, piece.height);
  const margins = 2 * Math.max(LEAST_MARGIN_PEGS, Math.round(longest * MARGIN_SHARE));
  const least = { width: piece.width + margins, height: piece.height + margins };
  const shape = aspect ?? cardAspect(least);
  const width = padTo(piece.width, Math.max(least.width, least.height * shape));
  const height = padTo(piece.height, Math.max(least.height, least.width / shape));
  return centered(pattern, piece, width, height);
}
