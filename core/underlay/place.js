// Where an underlay lies, in pegs. The picture is flipped left to right first, then turned
// clockwise about its center. Worklets here also run on the UI thread, under the fingers.
import { clamp } from '../clamp.js';
import { countColors, totalBeads } from '../pattern/countColors.js';

const STARTING_OPACITY = 50;
const SHORTEST_LONG_SIDE = 2;
const LONGEST_LONG_SIDE = 4000;
const SNAP_DEGREES = 4;
// How much of the picture always stays over the board, in pegs.
const HOLD = 1;

/** The same direction, above -180 and up to 180. */
export function wrapDegrees(degrees) {
  'worklet';
  return 180 - ((((180 - degrees) % 360) + 360) % 360);
}

/** The upright box around a turned rectangle. */
function turnedBox({ width, height }, degrees) {
  'worklet';
  const cos = Math.abs(Math.cos((degrees * Math.PI) / 180));
  const sin = Math.abs(Math.sin((degrees * Math.PI) / 180));
  return { width: width * cos + height * sin, height: width * sin + height * cos };
}

function turnPoint(x, y, degrees) {
  'worklet';
  const cos = Math.cos((degrees * Math.PI) / 180);
  const sin = Math.sin((degrees * Math.PI) / 180);
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

/** Pulls a picture back to the board, so that it cannot be lost. */
function keepOnBoard(underlay, board) {
  'worklet';
  const { centerX, centerY, width, height, rotation } = underlay;
  // The point of the picture that is nearest to the middle of the board…
  const middle = turnPoint(board.width / 2 - centerX, board.height / 2 - centerY, -rotation);
  const nearest = turnPoint(
    clamp(middle.x, -width / 2, width / 2),
    clamp(middle.y, -height / 2, height / 2),
    rotation,
  );
  // …has to lie on the board.
  const pull = (position, length) => {
    const hold = Math.min(HOLD, length / 4);
    return clamp(position, hold, length - hold) - position;
  };
  return {
    ...underlay,
    centerX: centerX + pull(centerX + nearest.x, board.width),
    centerY: centerY + pull(centerY + nearest.y, board.height),
  };
}

/**
 * Carries the picture's point `from` to `to`, while it grows by `zoom` and turns by `turn` degrees
 * about that point.
 */
function carry(underlay, board, { from, to, zoom, turn }) {
  'worklet';
  const longSide = Math.max(underlay.width, underlay.height);
  const factor = clamp(
    zoom,
    Math.min(1, SHORTEST_LONG_SIDE / longSide),
    Math.max(1, LONGEST_LONG_SIDE / longSide),
  );
  const arm = turnPoint(underlay.centerX - from.x, underlay.centerY - from.y, turn);
  const carried = {
    ...underlay,
    centerX: to.x + arm.x * factor,
    centerY: to.y + arm.y * factor,
    width: underlay.width * factor,
    height: underlay.height * factor,
    rotation: turn ? wrapDegrees(underlay.rotation + turn) : underlay.rotation,
  };
  return keepOnBoard(carried, board);
}

/** Follows the fingers. No pinch is free of twist, so a slight one leaves the picture as it was. */
export function dragUnderlay(underlay, board, motion) {
  'worklet';
  const rotation = underlay.rotation + motion.turn;
  const square = Math.round(rotation / 90) * 90;
  const settled = Math.abs(rotation - square) < SNAP_DEGREES ? square : Math.round(rotation);
  const turn = Math.abs(motion.turn) < SNAP_DEGREES ? 0 : settled - underlay.rotation;
  return carry(underlay, board, { ...motion, turn });
}

/** One exact step: pegs to move and widen by, degrees to turn by. */
export function nudgeUnderlay(underlay, board, { dx = 0, dy = 0, widen = 0, turn = 0 }) {
  const zoom = 1 + widen / underlay.width;
  const from = { x: underlay.centerX, y: underlay.centerY };
  return carry(underlay, board, { from, to: { x: from.x + dx, y: from.y + dy }, zoom, turn });
}

/** Mirrors the picture where it lies, 'leftRight' or 'upDown' as the user sees it. */
export const mirrorUnderlay = (underlay, axis) => ({
  ...underlay,
  flipped: !underlay.flipped,
  rotation: wrapDegrees((axis === 'upDown' ? 180 : 0) - underlay.rotation),
});

function centered(underlay, board, factor) {
  // Rounding noise would make a second tap on Fit an undo step.
  const exact = Math.abs(factor - 1) < 1e-9 ? 1 : factor;
  return {
    ...underlay,
    centerX: board.width / 2,
    centerY: board.height / 2,
    width: underlay.width * exact,
    height: underlay.height * exact,
  };
}

/** As large as it can be with all of it on the board. */
export function fitUnderlay(underlay, board) {
  const box = turnedBox(underlay, underlay.rotation);
  return centered(underlay, board, Math.min(board.width / box.width, board.height / box.height));
}

/** As small as it can be with every peg covered. */
export function fillUnderlay(underlay, board) {
  const box = turnedBox(board, underlay.rotation);
  const factor = Math.max(box.width / underlay.width, box.height / underlay.height);
  return centered(underlay, board, factor);
}

/** The crop that a pattern was made from: exactly on the pegs, and hidden until it is wanted. */
export const alignedUnderlay = (file, { width, height }) => ({
  file,
  centerX: width / 2,
  centerY: height / 2,
  width,
  height,
  rotation: 0,
  flipped: false,
  opacity: STARTING_OPACITY,
  visible: false,
  // Every peg of such a pattern has a bead, which would hide a picture beneath.
  above: true,
});

/** Shown, and strongly enough to be seen. */
export const revealUnderlay = (underlay) => ({
  ...underlay,
  visible: true,
  opacity: underlay.opacity || STARTING_OPACITY,
});

/** A newly chosen picture, fitted and plain to see. It keeps the opacity and layer of the last. */
export function underlayFor(pattern, file, picture) {
  const isMostlyBeads = totalBeads(countColors(pattern.cells)) > pattern.cells.length / 2;
  const { opacity = STARTING_OPACITY, above = isMostlyBeads } = pattern.underlay ?? {};
  const upright = revealUnderlay({ ...alignedUnderlay(file, picture), opacity, above });
  return fitUnderlay(upright, pattern);
}
