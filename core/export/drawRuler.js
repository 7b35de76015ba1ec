// The ruler on every printed page: 10 cm above the line and 4 inches below it.
import { INKS } from './inks.js';

export const POINTS_PER_MM = 72 / 25.4;
export const RULER_WIDTH = 4 * 72;

const LINE = 0.4;
const SCALES = [
  { unit: 'cm', length: 10, step: 10 * POINTS_PER_MM, divisions: 10, direction: -1 },
  { unit: 'in', length: 4, step: 72, divisions: 8, direction: 1 },
];

/** `y` is the line itself; ticks and numbers reach 14 points to either side. */
export function drawRuler(pen, { x, y }) {
  pen.rect(x, y - LINE / 2, RULER_WIDTH, LINE, INKS.text);
  for (const { unit, length, step, divisions, direction } of SCALES) {
    for (let tick = 0; tick <= length * divisions; tick++) {
      const left = x + (tick * step) / divisions;
      const value = tick / divisions;
      const reach = 2 + 2 * Number.isInteger(value * 2) + 2 * Number.isInteger(value);
      pen.rect(left - LINE / 2, Math.min(y, y + direction * reach), LINE, reach, INKS.text);
      if (!Number.isInteger(value)) continue;
      const label = value === length ? `${value} ${unit}` : String(value);
      pen.text(label, { x: left, y: y + direction * 10.5, size: 6, align: 'center' });
    }
  }
}
