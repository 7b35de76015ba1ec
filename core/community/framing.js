// How a pattern is laid on paper for its picture in the feed.
import { clamp } from '../clamp.js';
import { beadBounds, cutCells } from '../pattern/reframe.js';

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
export const cardAspect = ({ width, height }) => clamp(width / height, TALLEST, WIDEST);

function centered(pattern, piece, width, height) {
  const x = piece.x - (width - piece.width) / 2;
  const y = piece.y - (height - piece.height) / 2;
  return {
    paletteId: pattern.paletteId,
    width,
    height,
    cells: cutCells(pattern, { x, y, width, height }),
  };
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
