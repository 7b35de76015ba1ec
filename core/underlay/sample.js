// Reads the picture beneath a peg, for the trace brush and the eyedropper.
import { createMatcher, packRgb } from '../color/index.js';
import { EMPTY } from '../pattern/limits.js';

export const CLEAR = -1;

// A peg is read at 5 × 5 points, so it costs the same whatever the picture's size.
const SIDE = 5;
// Read first, from the middle: one in each row and column. Together they span 13 of the 25.
const PROBES = [12, 3, 5, 19, 21];
const POINTS = [...new Set([...PROBES, ...Array(SIDE * SIDE).keys()])].map((point) => ({
  x: ((point % SIDE) + 0.5) / SIDE,
  y: (Math.floor(point / SIDE) + 0.5) / SIDE,
}));
const OPAQUE = 255;
// Two points show the same color when their channels differ by no more than this in all.
const SAME_COLOR = 48;
// So many points of exactly one color are flat art, and no photo.
const FLAT_POINTS = 4;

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
 * beads. Where flat colors meet, the one in the middle wins. Otherwise the peg is averaged.
 * `pixels.data` is unpremultiplied RGBA.
 */
export function createColorReader(underlay, { data, width, height }) {
  const radians = (underlay.rotation * Math.PI) / 180;
  const across = (underlay.flipped ? -width : width) / underlay.width;
  const down = height / underlay.height;
  const columnsPerX = Math.cos(radians) * across;
  const columnsPerY = Math.sin(radians) * across;
  const rowsPerX = -Math.sin(radians) * down;
  const rowsPerY = Math.cos(radians) * down;
  const columns = POINTS.map(({ x, y }) => width / 2 + x * columnsPerX + y * columnsPerY);
  const rows = POINTS.map(({ x, y }) => height / 2 + x * rowsPerX + y * rowsPerY);
  const offsets = new Int32Array(POINTS.length);
  let count, cover;

  function gather(x, y, from, to) {
    const pegColumn = x * columnsPerX + y * columnsPerY;
    const pegRow = x * rowsPerX + y * rowsPerY;
    for (let point = from; point < to; point++) {
      const column = pegColumn + columns[point];
      const row = pegRow + rows[point];
      if (column < 0 || column >= width || row < 0 || row >= height) continue;
      const at = ((row | 0) * width + (column | 0)) * 4;
      if (data[at + 3] === 0) continue;
      cover += data[at + 3];
      offsets[count++] = at;
    }
  }

  return (pegX, pegY) => {
    const x = pegX - underlay.centerX;
    const y = pegY - underlay.centerY;
    count = cover = 0;
    gather(x, y, 0, PROBES.length);
    if (cover === PROBES.length * OPAQUE) {
      const probed = meanNear(data, offsets, count, offsets[0], SAME_COLOR);
      if (probed.weight === cover) return probed.rgb;
    }
    gather(x, y, PROBES.length, POINTS.length);
    if (cover < (POINTS.length * OPAQUE) / 2) return CLEAR;
    const leader = leadingPoint(data, offsets, count);
    const leading = meanNear(data, offsets, count, leader, SAME_COLOR);
    if (leading.weight > cover / 2) return leading.rgb;
    const middle = meanNear(data, offsets, count, offsets[0], 0);
    if (middle.weight >= FLAT_POINTS * OPAQUE) return middle.rgb;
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
