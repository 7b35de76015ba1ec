// What the fingers and buttons of the crop step do to a crop. `view` is the size at which the turned picture is shown.
import { clamp } from '../clamp.js';

const REACH = 32;
const SMALLEST = 24;

/** Which edges a touch takes hold of: -1, 0 or 1 on each axis. Neither means the whole frame. */
export function gripAt(crop, view, { x, y }) {
  const side = (position, from, to) => {
    const reach = Math.min(REACH, (to - from) / 3);
    if (position < from + reach) return -1;
    return position > to - reach ? 1 : 0;
  };
  return {
    x: side(x, crop.left * view.width, crop.right * view.width),
    y: side(y, crop.top * view.height, crop.bottom * view.height),
  };
}

// One direction of the frame, in points.
function axisOf(from, to, whole, grip, moved) {
  const length = (to - from) * whole;
  const anchor = [to, (from + to) / 2, from][grip + 1] * whole;
  return {
    wanted: length + grip * moved,
    room: [anchor, whole, whole - anchor][grip + 1],
    edges(size, shift = 0) {
      const start = clamp(anchor - (size * (1 - grip)) / 2 + shift, 0, whole - size);
      return [start / whole, Math.min(1, (start + size) / whole)];
    },
  };
}

export function dragCrop(crop, view, { grip, dx, dy, square }) {
  const across = axisOf(crop.left, crop.right, view.width, grip.x, dx);
  const down = axisOf(crop.top, crop.bottom, view.height, grip.y, dy);
  const isMove = !grip.x && !grip.y;
  const limit = (wanted, room) => Math.min(room, isMove ? wanted : Math.max(SMALLEST, wanted));
  let width = limit(across.wanted, across.room);
  let height = limit(down.wanted, down.room);
  if (square && !isMove) {
    const pulled = Math.max(grip.x ? across.wanted : 0, grip.y ? down.wanted : 0);
    width = height = limit(pulled, Math.min(across.room, down.room));
  }
  const [left, right] = across.edges(width, isMove ? dx : 0);
  const [top, bottom] = down.edges(height, isMove ? dy : 0);
  return { ...crop, left, top, right, bottom };
}

/** The largest square in the middle of the frame. */
export function squareCrop(crop, view) {
  const across = axisOf(crop.left, crop.right, view.width, 0, 0);
  const down = axisOf(crop.top, crop.bottom, view.height, 0, 0);
  const side = Math.min(across.wanted, down.wanted);
  const [left, right] = across.edges(side);
  const [top, bottom] = down.edges(side);
  return { ...crop, left, top, right, bottom };
}

/** A quarter turn clockwise; the frame keeps the same part of the picture. */
export const turnCrop = ({ turns, left, top, right, bottom }) => ({
  turns: (turns + 1) % 4,
  left: 1 - bottom,
  top: left,
  right: 1 - top,
  bottom: right,
});
