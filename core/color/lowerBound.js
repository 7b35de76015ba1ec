// What the matcher needs to prove, in whole numbers, that a bead is too far to be the nearest:
//   difference² ≥ (Δl / lightnessScale)² + (Δa² + Δb²) / reach
import { vividness } from './ciede2000.js';

const { abs, ceil, min, sin, PI } = Math;

export const LIGHTNESS_STEPS = 8;
export const CHROMA_STEPS = 32;
// In lightness steps, the most that rounding the coordinates can add to the bound.
export const ROUNDING_SLACK = 1.1;

const MAX_CHROMA = 140;
const COOL = 2 * MAX_CHROMA + 1;

// The formula stretches chroma most when the other color is grey.
const STRETCHED_CHROMA = [];
for (let chroma = 0, most = 0; chroma < MAX_CHROMA; chroma++) {
  most = Math.max(most, ceil((chroma + 1) * (1.5 - vividness(chroma / 2) / 2)));
  STRETCHED_CHROMA.push(most);
}

/** A color's half of an index into REACH. */
export const reachKey = (lab) => STRETCHED_CHROMA[lab.chroma | 0] + (lab.b < 0 ? COOL : 0);

// Hue is never scaled down more than chroma is. The rotation term can cancel part of both, but
// only when one of the two colors lies on the blue side.
export const REACH = Array.from({ length: 3 * COOL }, (_, keys) => {
  const meanChroma = (keys % COOL) / 2;
  const uncancelled = 0.9999 - (keys >= COOL ? sin(PI / 3) * vividness(meanChroma) : 0);
  return ceil((((1 + 0.045 * meanChroma) * CHROMA_STEPS) / LIGHTNESS_STEPS) ** 2 / uncancelled);
});

/** The most that the formula scales down a step in lightness, within `distance` of lightness `l`. */
export const lightnessScale = (l, distance) =>
  distance > 50 ? 1.75 : min(1.75, (1 + 0.015 * abs(l - 50)) / (1 - 0.0075 * distance));
