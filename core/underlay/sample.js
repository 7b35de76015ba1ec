// Reads the picture beneath a peg, for the trace brush and the eyedropper.
import { createMatcher, packRgb } from '../color/index.js';
import { EMPTY } from '../pattern/limits.js';

export const CLEAR = -1;

// A peg is read at 5 × 5 points, so it costs the same whatever the picture's size.
const SIDE = 5;
const FULL_COVER = SIDE * SIDE * 255;
// Two points show the same color when their channels differ by no more than this in all.
const SAME_COLOR = 48;

/** The mean of the points that lie within `reach` of the pixel at `near`, and their weight. */
function meanNear(data, offsets, count, near, reach) {
  const nearRed = data[near];
  const nearGreen = data[near + 1];
  const nearBlue = data[near + 2];
  let red = 0;
  let green = 0;
  let blue = 0;
  let weight = 0;
  for (let i = 0; i < count; i++) {
    const at = offsets[i];
    const r = data[at] - nearRed;
    const g = data[at + 1] - nearGreen;
    const b = data[at + 2] - nearBlue;
    if ((r < 0 ? -r : r) + (g < 0 ? -g : g) + (b < 0 ? -b : b) > reach) continue;
    const alpha = data[at + 3];
    red += r * alpha;
    green += g * alpha;
    blue += b * alpha;
    weight += alpha;
  }
  const mean = (base, sum) => Math.round(base + sum / weight);
  return { rgb: packRgb(mean(nearRed, red), mean(nearGreen, green), mean(nearBlue, blue)), weight };
}

/** The only point whose color can be that of most points (Boyer and Moore's majority vote). */
function leadingPoint(data, offsets, count) {
  let leader = 0;
  let lead = 0;
  for (let i = 0; i < count; i++) {
    const at = offsets[i];
    if (lead === 0) leader = at;
    const r = data[at] - data[leader];
    const g = data[at + 1] - data[leader + 1];
    const b = data[at + 2] - data[leader + 2];
    lead += (r < 0 ? -r : r) + (g < 0 ? -g : g) + (b < 0 ? -b : b) > SAME_COLOR ? -1 : 1;
  }
  return leader;
}

/**
 * Returns `(x, y) => 0xRRGGBB`, or CLEAR where the picture covers less than half of the peg.
 * A color that fills most of the peg wins outright, so that a traced edge has no rim of blended
 * beads. Otherwise the peg is averaged. `pixels.data` is unpremultiplied RGBA.
 */
export function createColorReader(underlay, { data, width, height }) {
  const radians = (underlay.rotation * Math.PI) / 180;
  const across = (underlay.flipped ? -width : width) / underlay.width;
  const down = height / underlay.height;
  const columnsPerX = Math.cos(radians) * across;
  const columnsPerY = Math.sin(radians) * across;
  const rowsPerX = -Math.sin(radians) * down;
  const rowsPerY = Math.cos(radians) * down;
  const offsets = new Int32Array(SIDE * SIDE);

  return (pegX, pegY) => {
    const left = pegX + 0.5 / SIDE - underlay.centerX;
    const top = pegY + 0.5 / SIDE - underlay.centerY;
    let count = 0;
    let cover = 0;
    for (let j = 0; j < SIDE; j++) {
      const y = top + j / SIDE;
      for (let i = 0; i < SIDE; i++) {
        const x = left + i / SIDE;
        const column = width / 2 + x * columnsPerX + y * columnsPerY;
        const row = height / 2 + x * rowsPerX + y * rowsPerY;
        if (column < 0 || column >= width || row < 0 || row >= height) continue;
        const at = ((row | 0) * width + (column | 0)) * 4;
        if (data[at + 3] === 0) continue;
        cover += data[at + 3];
        offsets[count++] = at;
      }
    }
    if (cover < FULL_COVER / 2) return CLEAR;
    const leader = leadingPoint(data, offsets, count);
    const leading = meanNear(data, offsets, count, leader, SAME_COLOR);
    if (leading.weight > cover / 2) return leading.rgb;
    return meanNear(data, offsets, count, leader, Infinity).rgb;
  };
}

let lastUsed = { colors: [] };

/** Stroke after stroke asks for the same beads, and a matcher is slow to build and quick to reuse. */
function matcherFor(colors) {
  const known = lastUsed.colors;
  const isSame = known.length === colors.length && known.every((color, i) => color === colors[i]);
  if (!isSame) lastUsed = { colors, nearest: createMatcher(colors) };
  return lastUsed.nearest;
}

/** Returns `(x, y) => the index of the nearest of colors`, or EMPTY. */
export function createBeadSampler(underlay, pixels, colors) {
  const nearest = matcherFor(colors);
  const colorUnder = createColorReader(underlay, pixels);
  return (x, y) => {
    const rgb = colorUnder(x, y);
    return rgb === CLEAR ? EMPTY : nearest(rgb).index;
  };
}
