// Finds the blocks that are plainly background, from the picture's edges inward.
import { channelGap } from '../raster.js';
import { CLEAR, rimOf } from './blocks.js';

const RIM_PROBES = 16;
const CORNER_SHARE = 0.12;
// Shading may carry the background this many tolerances from its own color, if it does so gently.
const MAX_DRIFT = 8;

/** The color that most of the rim has, and how grainy it is; null if the rim is mostly transparent. */
export function backgroundOf({ columns, rows, means }) {
  const rim = rimOf(columns, rows).map((block) => means[block]);
  const corners = [0, columns - 1, means.length - columns, means.length - 1].map((at) => means[at]);
  const isLike = (first, second) =>
    first === CLEAR || second === CLEAR ? first === second : channelGap(first, second) < 12;
  // Shading runs one color into the next, so a whole smooth stretch counts for any color in it.
  const stretches = [];
  rim.forEach((color, i) => {
    if (i === 0 || !isLike(color, rim[i - 1])) stretches.push([]);
    stretches.at(-1).push(color);
  });
  const lengthWith = (color) => (length, stretch) =>
    length + (stretch.some((other) => isLike(color, other)) ? stretch.length : 0);
  // A tightly cropped subject may hold much of the rim, but seldom its corners.
  const support = (color) =>
    stretches.reduce(lengthWith(color), 0) / rim.length +
    corners.filter((other) => isLike(color, other)).length * CORNER_SHARE;
  const step = Math.ceil(rim.length / RIM_PROBES);
  const probes = [...new Set([...corners, ...rim.filter((_, i) => i % step === 0)])];
  const supports = probes.map(support);
  const probe = probes[supports.indexOf(Math.max(...supports))];
  if (probe === CLEAR) return null;

  const median = (values) => values.sort((first, second) => first - second)[values.length >> 1];
  const alike = rim.filter((other) => isLike(probe, other));
  const steps = alike.map((other, i) => channelGap(other, alike[i + 1] ?? other));
  return { color: median(alike), grain: median(steps) };
}

/**
 * 1 for each block that is reached from the rim or from a `seeds` block. The flood takes smooth
 * blocks within `reach` of one of the `colors`, and follows gentle shading further.
 */
export function* floodBlocks({ columns, rows, means, ranges }, { colors, seeds, reach, grain }) {
  const flooded = new Uint8Array(means.length);
  const queue = new Int32Array(means.length);
  const maxRange = reach + 4 * grain;
  const maxStep = reach >> 1;
  let length = 0;

  function visit(block, from) {
    const mean = means[block];
    if (mean !== CLEAR) {
      if (ranges[block] > maxRange) return;
      if (mean !== from) {
        let gap = 255;
        for (let i = 0; i < colors.length; i++) gap = Math.min(gap, channelGap(mean, colors[i]));
        const isShading = from !== CLEAR && gap <= reach * MAX_DRIFT;
        if (gap > reach && !(isShading && channelGap(mean, from) <= maxStep)) return;
      }
    }
    flooded[block] = 1;
    queue[length++] = block;
  }

  for (const block of [...rimOf(columns, rows), ...seeds]) if (!flooded[block]) visit(block, CLEAR);
  for (let next = 0; next < length; next++) {
    const block = queue[next];
    const mean = means[block];
    const x = block % columns;
    if (x > 0 && flooded[block - 1] === 0) visit(block - 1, mean);
    if (x < columns - 1 && flooded[block + 1] === 0) visit(block + 1, mean);
    if (block >= columns && flooded[block - columns] === 0) visit(block - columns, mean);
    if (flooded[block + columns] === 0) visit(block + columns, mean);
    if ((next & 2047) === 0) yield next / means.length;
  }
  return flooded;
}
