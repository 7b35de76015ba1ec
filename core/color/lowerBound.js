// What the matcher needs to prove, in whole numbers, that a bead is too far to be the nearest:
//   difference² ≥ (Δl / lightnessScale)² + (Δa² + Δb² + stretchGain × Δa² + hueGain × Δhue²) / reach
// where Δhue² = Δa² + Δb² − Δchroma², which the formula's stretching of a can only increase.
import { MAX_HUE_WEIGHT, vividness } from './ciede2000.js';

const { abs, ceil, floor, min, sin, sqrt, PI } = Math;

export const LIGHTNESS_STEPS = 8;
export const CHROMA_STEPS = 32;
// In lightness steps, the most that rounding the coordinates can add to the bound.
export const ROUNDING_SLACK = 1.1;

const MAX_CHROMA = 140;
const COOL = 2 * MAX_CHROMA + 1;

const squaredStretch = (meanChroma) => (1.5 - vividness(meanChroma) / 2) ** 2;
const table = (length, valueAt) => Array.from({ length }, (_, i) => valueAt(i));

// The formula stretches a color's a most when the other color is grey.
const MOST_STRETCH = table(MAX_CHROMA, (chroma) => squaredStretch(chroma / 2));

/** A color's half of an index into REACH and HUE_GAIN. */
export const reachKey = ({ a, b, chroma }) =>
  (sqrt(a * a * MOST_STRETCH[chroma | 0] + b * b) | 0) + (b < 0 ? COOL + 1 : 1);

const chromaScale = (keys) => 1 + (0.045 * (keys % COOL)) / 2;
const hueScale = (keys) => 1 + (0.015 * MAX_HUE_WEIGHT * (keys % COOL)) / 2;

// The rotation term can cancel part of a difference, but only if one color is on the blue side.
export const REACH = table(3 * COOL, (keys) => {
  const uncancelled = 0.9999 - (keys >= COOL ? sin(PI / 3) * vividness((keys % COOL) / 2) : 0);
  return ceil(((chromaScale(keys) * CHROMA_STEPS) / LIGHTNESS_STEPS) ** 2 / uncancelled);
});

// Both gains are in sixteenths. The second is looked up by the sum of the two chromas.
const sixteenthsOverOne = (factor) => floor(16 * (factor - 1));
export const HUE_GAIN = table(3 * COOL, (keys) =>
  sixteenthsOverOne((chromaScale(keys) / hueScale(keys)) ** 2),
);
export const STRETCH_GAIN = table(COOL, (sum) =>
  sixteenthsOverOne(squaredStretch((sum + 1.1) / 2)),
);

/** The most that the formula scales down a step in lightness, within `distance` of lightness `l`. */
export const lightnessScale = (l, distance) =>
  distance > 50 ? 1.75 : min(1.75, (1 + 0.015 * abs(l - 50)) / (1 - 0.0075 * distance));
