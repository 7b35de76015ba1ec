// Pan and zoom. A camera `{x, y, scale}` shows peg (0, 0) at point (x, y), `scale` points to a peg.
// A stage is `{room, board}`: the free part of the canvas in points, and the pattern, in pegs.
import { clamp } from '../../../core/clamp.js';

const LARGEST_PEG = 64;
const SMALLEST_SHARE_OF_FIT = 0.5;

export function middleOf({ x, y, width, height }) {
  'worklet';
  return { x: x + width / 2, y: y + height / 2 };
}

export function toPegs(camera, point) {
  'worklet';
  return { x: (point.x - camera.x) / camera.scale, y: (point.y - camera.y) / camera.scale };
}

export function pegAt(camera, point) {
  'worklet';
  const { x, y } = toPegs(camera, point);
  return { x: Math.floor(x), y: Math.floor(y) };
}

export function isOnBoard({ x, y }, { width, height }) {
  'worklet';
  return x >= 0 && y >= 0 && x < width && y < height;
}

export function rectInPoints({ x, y, scale }, pegs) {
  'worklet';
  return {
    x: x + pegs.x * scale,
    y: y + pegs.y * scale,
    width: pegs.width * scale,
    height: pegs.height * scale,
  };
}

/** The camera that shows the place `pegs` at `point`. */
export function cameraAt(pegs, point, scale) {
  'worklet';
  return { x: point.x - pegs.x * scale, y: point.y - pegs.y * scale, scale };
}

export function fitCamera({ room, board }) {
  'worklet';
  const scale = Math.min(room.width / board.width, room.height / board.height);
  // On whole points the board's edges are crisp.
  const corner = {
    x: Math.round(room.x + (room.width - board.width * scale) / 2),
    y: Math.round(room.y + (room.height - board.height * scale) / 2),
  };
  return cameraAt(board, corner, scale);
}

export function isFitted(camera, stage) {
  'worklet';
  const now = rectInPoints(camera, stage.board);
  const fit = rectInPoints(fitCamera(stage), stage.board);
  return Math.hypot(now.x - fit.x, now.y - fit.y, now.width - fit.width) < 1;
}

/**
 * Carries the pegs at point `from` to point `to`, zoomed by `zoom`. The middle of the room always
 * stays on the board, so the board cannot be lost and any peg can be brought there.
 */
export function moveCamera(camera, stage, { from, to, zoom }) {
  'worklet';
  const fit = fitCamera(stage).scale;
  const scale = clamp(camera.scale * zoom, fit * SMALLEST_SHARE_OF_FIT, Math.max(fit, LARGEST_PEG));
  const middle = middleOf(stage.room);
  const wanted = toPegs(cameraAt(toPegs(camera, from), to, scale), middle);
  const { x, y, width, height } = stage.board;
  const held = { x: clamp(wanted.x, x, x + width), y: clamp(wanted.y, y, y + height) };
  return cameraAt(held, middle, scale);
}
