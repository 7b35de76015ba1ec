// Keeps an underlay locked to the beads when the whole pattern moves. Each function takes null for
// a pattern with no underlay, and `size` is the pattern's size before the change.
import { mirrorUnderlay, wrapDegrees } from './place.js';

/** For a shift, a resize or a trim that moved the beads by `dx`, `dy`. */
export const shiftUnderlay = (underlay, dx, dy) =>
  underlay && { ...underlay, centerX: underlay.centerX + dx, centerY: underlay.centerY + dy };

export function flipUnderlay(underlay, size, axis) {
  if (!underlay) return underlay;
  const mirrored = mirrorUnderlay(underlay, axis);
  return axis === 'leftRight'
    ? { ...mirrored, centerX: size.width - underlay.centerX }
    : { ...mirrored, centerY: size.height - underlay.centerY };
}

/** For a quarter turn: `direction` is 1 for clockwise and -1 for the other way. */
export function rotateUnderlay(underlay, size, direction) {
  if (!underlay) return underlay;
  const { centerX, centerY, rotation } = underlay;
  return {
    ...underlay,
    centerX: direction > 0 ? size.height - centerY : centerY,
    centerY: direction > 0 ? centerX : size.width - centerX,
    rotation: wrapDegrees(rotation + 90 * direction),
  };
}
