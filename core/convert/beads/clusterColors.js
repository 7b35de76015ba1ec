// Sums up a mosaic as a few hundred weighted colors, so that choosing beads costs the same at any size.
import { channelGap, meanRgb, NO_COLOR } from '../raster.js';

const MAX_CLUSTERS = 160;
// A cell this unlike the cells on both sides of it is a detail, such as an eye, and counts for more.
const ACCENT_GAP = 56;
const ACCENT_WEIGHT = 2;

/** `{rgb, weight}` for each group of like cells. */
export function* clusterColors({ width, colors }) {
  const boxes = new Map();
  for (let i = 0, count = colors.length; i < count; i++) {
    if ((i & 2047) === 0) yield i / count;
    const rgb = colors[i];
    if (rgb === NO_COLOR) continue;
    const x = i % width;
    const isAccent =
      x > 1 &&
      x < width - 2 &&
      channelGap(rgb, colors[i - 2]) > ACCENT_GAP &&
      channelGap(rgb, colors[i + 2]) > ACCENT_GAP;
    const weight = isAccent ? ACCENT_WEIGHT : 1;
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
