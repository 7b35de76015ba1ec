// Makes the flooded blocks transparent, then carries on pixel by pixel up to the subject's edge.
import { channelGap } from '../raster.js';
import { CLEAR } from './blocks.js';

const HALO_DEPTH = 3;

/** A copy of the raster without its background. `seeds` are `[position, color]` to start from too. */
export function* clearPixels(raster, blocks, flooded, { seeds, reach, hasSoftEdges }) {
  const { width } = raster;
  const pixels = raster.pixels.slice();
  // Three numbers for each pixel to try: where it is, the background there, and the step to it.
  let pending = [];
  for (const [at, color] of seeds) pending.push(at, color, 0);
  yield* clearBlocks({ ...raster, pixels }, blocks, flooded, pending);

  function clear(at, color, next) {
    pixels[at] = 0;
    const x = at % width;
    if (x > 0 && pixels[at - 1]) next.push(at - 1, color, -1);
    if (x < width - 1 && pixels[at + 1]) next.push(at + 1, color, 1);
    if (at >= width && pixels[at - width]) next.push(at - width, color, -width);
    if (pixels[at + width]) next.push(at + width, color, width);
  }

  let shore = [];
  for (let i = 0; i < pending.length; i += 3) {
    if (i % 6144 === 0) yield 0.5;
    const at = pending[i];
    const color = pending[i + 1];
    const pixel = pixels[at];
    if (pixel === 0) continue;
    if (channelGap(pixel, color) <= reach) clear(at, color, pending);
    else shore.push(at, color, pending[i + 2]);
  }

  // What is left of the background is a halo: soft edge that is more background than subject,
  // and specks of JPEG ripple.
  for (let depth = 0; hasSoftEdges && depth < HALO_DEPTH; depth++) {
    [pending, shore] = [shore, []];
    for (let i = 0; i < pending.length; i += 3) {
      if (i % 3072 === 0) yield 1;
      const at = pending[i];
      const color = pending[i + 1];
      if (pixels[at] !== 0 && isHalo(pixels, at, pending[i + 2], color, reach))
        clear(at, color, shore);
    }
  }
  return { ...raster, pixels };
}

function isHalo(pixels, at, step, color, reach) {
  const gap = channelGap(pixels[at], color);
  for (let ahead = 1; ahead <= HALO_DEPTH; ahead++) {
    const further = pixels[at + ahead * step];
    if (!further) return gap <= reach + 24;
    if (channelGap(further, color) > 1.6 * gap) return true;
  }
  return false;
}

function* clearBlocks({ width, height, pixels }, { size, columns, rows, means }, flooded, pending) {
  for (let row = 0; row < rows; row++) {
    const top = row * size;
    const tall = Math.min(size, height - top);
    for (let column = 0, block = row * columns, runStart = 0; column < columns; column++, block++) {
      if (flooded[block] === 0 || means[block] === CLEAR) {
        runStart = (column + 1) * size;
        continue;
      }
      const left = column * size;
      const wide = left + size < width ? size : width - left;
      const corner = top * width + left;
      const isLast = column === columns - 1;
      if (column > 0 && !flooded[block - 1]) offer(block, corner - 1, width, tall, -1);
      if (!isLast && !flooded[block + 1]) offer(block, corner + wide, width, tall, 1);
      if (row > 0 && !flooded[block - columns]) offer(block, corner - width, 1, wide, -width);
      if (flooded[block + columns] === 0) offer(block, corner + tall * width, 1, wide, width);
      if (isLast || !flooded[block + 1] || means[block + 1] === CLEAR) {
        for (let y = top; y < top + tall; y++) {
          pixels.fill(0, y * width + runStart, y * width + left + wide);
        }
      }
    }
    yield row / rows / 2;
  }

  function offer(block, start, along, count, step) {
    for (let i = 0; i < count; i++) pending.push(start + i * along, means[block], step);
  }
}
