// Makes the flooded blocks transparent, then carries on pixel by pixel up to the subject's edge.
import { channelGap } from '../raster.js';
import { CLEAR } from './blocks.js';

const HALO_DEPTH = 3;

/** A copy of the raster without its background. `seeds` are more `{positions, color}` to try. */
export function* clearPixels(raster, blocks, flooded, { seeds, reach, hasSoftEdges }) {
  const { width } = raster;
  const pixels = raster.pixels.slice();
  // Two numbers for each pixel cleared: where it is, and the background there.
  const cleared = [];
  // The same for each pixel that stopped the flood, and the step that led to it.
  let shore = [];

  function test(at, color, step) {
    const pixel = pixels[at];
    if (!pixel) return;
    if (channelGap(pixel, color) > reach) shore.push(at, color, step);
    else {
      pixels[at] = 0;
      cleared.push(at, color);
    }
  }

  function spread(at, color, visit) {
    const x = at % width;
    if (x > 0 && pixels[at - 1]) visit(at - 1, color, -1);
    if (x < width - 1 && pixels[at + 1]) visit(at + 1, color, 1);
    if (at >= width && pixels[at - width]) visit(at - width, color, -width);
    if (pixels[at + width]) visit(at + width, color, width);
  }

  yield* clearBlocks({ ...raster, pixels }, blocks, flooded, test);
  for (const { positions, color } of seeds) for (const at of positions) test(at, color, 0);
  for (let i = 0; i < cleared.length; i += 2) {
    if ((i & 4095) === 0) yield 0.5;
    spread(cleared[i], cleared[i + 1], test);
  }

  // What is left of the background is a halo: soft edge that is more background than subject,
  // and specks of JPEG ripple.
  const addToShore = (at, color, step) => shore.push(at, color, step);
  for (let depth = 0; hasSoftEdges && depth < HALO_DEPTH; depth++) {
    const edge = shore;
    shore = [];
    for (let i = 0; i < edge.length; i += 3) {
      if (i % 3072 === 0) yield 1;
      const at = edge[i];
      if (pixels[at] === 0 || !isHalo(pixels, at, edge[i + 2], edge[i + 1], reach)) continue;
      pixels[at] = 0;
      spread(at, edge[i + 1], addToShore);
    }
  }
  return { ...raster, pixels, isCutOut: blocks.isOpaque };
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

function* clearBlocks({ width, height, pixels }, { size, columns, rows, means }, flooded, test) {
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
    for (let i = 0; i < count; i++) test(start + i * along, means[block], step);
  }
}
