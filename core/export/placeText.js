// Where a pen puts one line of text.
import { INKS } from './inks.js';

const HALF_CAP_HEIGHT = 0.36;
const SHIFTS = { left: 0, center: 0.5, right: 1 };

/** Centres the line on `y`, and shrinks it to fit `maxWidth`. `unitWidth` is its width at size 1. */
export function placeText(
  unitWidth,
  { x, y, size: wanted, maxWidth = Infinity, align = 'left', ink = INKS.text },
) {
  const size = Math.min(wanted, maxWidth / unitWidth);
  const width = unitWidth * size;
  return {
    left: x - width * SHIFTS[align],
    baseline: y + size * HALF_CAP_HEIGHT,
    width,
    size,
    ink,
  };
}
