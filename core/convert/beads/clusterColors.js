// Sums up a mosaic as a few hundred weighted colors, so that choosing beads costs the same at any size.
import { channelGap, meanRgb, NO_COLOR } from '../raster.js';

const MAX_CLUSTERS = 160;
// A cell unlike those on both sides is a detail, and counts for more. One that is very unlike all
// around it is an accent, such as an eye.
const DETAIL_GAP = 56;
const DETAIL_WEIGHT = 2;
const ACCENT_GAP = 96;
const ACCENT_WEIGHT = 10;

/** `{rgb, weight}` for each group of like cells. */
export function* clusterColors({ width, colors }) {
  const boxes = new Map();
  for (let i = 0, count = colors.length; i < count; i++) {
    if ((i & 2047) === 0) yield i / count;
    const rgb = colors[i];
    if (rgb === NO_COLOR) continue;
    const x = i % width;
    const isInside = x > 1 && x < width - 2;
    let weight = isInside && standsOut(colors, i, 2, DETAIL_GAP) ? DETAIL_WEIGHT : 1;
    if (
      weight > 1 &&
      standsOut(colors, i, 2, ACCENT_GAP) &&
      standsOut(colors, i, 2 * width, ACCENT_GAP)
    ) {
      weight = ACCENT_WEIGHT;
    }
    const box = sumsAt(boxes, rgb & 0xf8f8f8);
    box.red += (rgb >> 16) * weight;
    box.green += ((rgb >> 8) & 255) * weight;
    box.blue += (rgb & 255) * weight;
    box.weight += weight;
  }

  let groups = [...boxes.values()];
  for (let coarseness = 1; groups.length > MAX_CLUSTERS; coarseness *= 1.2) {
    groups = yield* mergeGroups(groups, coarseness);
  }
  return groups.map(({ red, green, blue, weight }) => ({
    rgb: meanRgb(red, green, blue, weight),
    weight,
  }));
}

const standsOut = (colors, i, step, gap) =>
  channelGap(colors[i], colors[i - step] ?? colors[i]) > gap &&
  channelGap(colors[i], colors[i + step] ?? colors[i]) > gap;

function sumsAt(groups, key) {
  let sums = groups.get(key);
  if (sums === undefined) groups.set(key, (sums = { red: 0, green: 0, blue: 0, weight: 0 }));
  return sums;
}

// The eye tells near-greys apart far better than vivid colors, so the steps widen away from grey.
const tintStep = (tint) => Math.sign(tint) * Math.log(1 + Math.abs(tint) / 40) * 6;

function* mergeGroups(groups, coarseness) {
  const merged = new Map();
  const step = (value) => (value / coarseness + 64.5) | 0;
  for (let i = 0; i < groups.length; i++) {
    if ((i & 1023) === 0) yield 1;
    const { red, green, blue, weight } = groups[i];
    const lightness = step((0.3 * red + 0.6 * green + 0.1 * blue) / weight / 12);
    const redness = step(tintStep((red - green) / weight));
    const yellowness = step(tintStep((green - blue) / weight));
    const sums = sumsAt(merged, (lightness << 16) | (redness << 8) | yellowness);
    sums.red += red;
    sums.green += green;
    sums.blue += blue;
    sums.weight += weight;
  }
  return [...merged.values()];
}
