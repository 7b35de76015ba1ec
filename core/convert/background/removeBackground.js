// Removes the background from the edges inward, so that enclosed areas of its color stay.
import { clamp } from '../../clamp.js';
import { wholeRect } from '../raster.js';
import { between, createStage } from '../stages.js';
import { rimOf, toBlocks } from './blocks.js';
import { clearPixels } from './clearPixels.js';
import { backgroundOf, floodBlocks } from './floodBlocks.js';

const BLOCKS = 26000;
const MAX_BLOCK_SIZE = 11;

// Fine steps at the low end, where a pale subject must be told from a white ground.
const levelsOf = (tolerance) => Math.round(2 + tolerance * 0.25 + tolerance ** 2 * 0.009);

/** A stage from a raster to `{raster, rect}`: the subject alone, and the box around it. */
export function createBackgroundRemover() {
  const summarize = createStage(toBlocks);
  return createStage(function* removeBackground(raster, { tolerance, points, hasSoftEdges }) {
    const { width, height, pixels } = raster;
    const wanted = Math.ceil(Math.sqrt((width * height) / BLOCKS));
    const size = hasSoftEdges ? clamp(wanted, 3, MAX_BLOCK_SIZE) : 1;
    const blocks = yield* between(0, 0.5, summarize(raster, size));
    const ground = backgroundOf(blocks);
    const grain = hasSoftEdges ? (ground?.grain ?? 0) : 0;
    const reach = levelsOf(tolerance) + 3 * grain;

    const picks = points
      .filter(({ x, y }) => x >= 0 && x < width && y >= 0 && y < height)
      .map(({ x, y }) => ({
        at: Math.floor(y) * width + Math.floor(x),
        block: Math.floor(y / size) * blocks.columns + Math.floor(x / size),
      }))
      .filter(({ at }) => pixels[at] < 0);
    const colors = [...(ground ? [ground.color] : []), ...picks.map(({ at }) => pixels[at])];

    const flood = { colors, seeds: picks.map(({ block }) => block), reach, grain };
    const flooded = yield* between(0.5, 0.7, floodBlocks(blocks, flood));
    const rim = rimOf(width, height);
    const seeds = [
      ...picks.map(({ at }) => ({ positions: [at], color: pixels[at] })),
      ...colors.map((color) => ({ positions: rim, color })),
    ];
    const clearing = clearPixels(raster, blocks, flooded, { seeds, reach, hasSoftEdges });
    const subject = yield* between(0.7, 0.95, clearing);
    return { raster: subject, rect: yield* boxAround(subject, blocks, flooded) };
  });
}

/** The box around the opaque pixels, or the whole raster if there are none. */
function* boxAround(raster, { size, columns }, flooded) {
  const { width, height, pixels } = raster;
  let [left, top, right, bottom] = [width, height, 0, 0];
  for (
    let block = flooded.indexOf(0), turn = 0;
    block >= 0;
    block = flooded.indexOf(0, block + 1)
  ) {
    if (++turn % 1024 === 0) yield 1;
    const fromX = (block % columns) * size;
    const fromY = ((block / columns) | 0) * size;
    const toX = fromX + size < width ? fromX + size : width;
    const toY = fromY + size < height ? fromY + size : height;
    if (fromX >= left && toX <= right && fromY >= top && toY <= bottom) continue;
    for (let y = fromY; y < toY; y++) {
      for (let x = fromX; x < toX; x++) {
        if (pixels[y * width + x] >= 0) continue;
        if (x < left) left = x;
        if (x >= right) right = x + 1;
        if (y < top) top = y;
        if (y >= bottom) bottom = y + 1;
      }
    }
  }
  return right ? { x: left, y: top, width: right - left, height: bottom - top } : wholeRect(raster);
}
