// A picture as small square blocks. Their means are steadier than pixels, and far fewer.
import { meanRgb } from '../raster.js';

export const CLEAR = -1;
// In a block that is partly transparent, brightness has no range to speak of.
const MIXED = 255;

/** Each block's mean pixel (or CLEAR), and the range of its brightness. `size` is at most 11. */
export function* toBlocks({ width, height, pixels }, size) {
  const columns = Math.ceil(width / size);
  const rows = Math.ceil(height / size);
  const means = new Int32Array(columns * rows);
  const ranges = new Uint8Array(columns * rows);
  let sharedBits = -1;
  for (let top = 0, block = 0; top < height; top += size) {
    const bottom = Math.min(height, top + size) * width;
    for (let left = 0; left < width; left += size, block++) {
      const across = left + size < width ? size : width - left;
      let redBlue = 0;
      let greenCount = 0;
      let hasClear = false;
      let low = 1020;
      let high = 0;
      for (let start = top * width + left; start < bottom; start += width) {
        for (let at = start, end = start + across; at < end; at++) {
          const pixel = pixels[at];
          sharedBits &= pixel;
          if (pixel >= 0) {
            hasClear = true;
            continue;
          }
          redBlue += pixel & 0xff00ff;
          greenCount += (pixel & 0xff00) + 1;
          const level = (pixel & 255) + ((pixel >> 7) & 510) + ((pixel >> 16) & 255);
          if (level < low) low = level;
          if (level > high) high = level;
        }
      }
      const count = greenCount & 255;
      means[block] = count
        ? meanRgb(redBlue >> 16, greenCount >> 8, redBlue & 0xffff, count)
        : CLEAR;
      ranges[block] = hasClear ? MIXED : (high - low) >> 2;
    }
    yield top / height;
  }
  return { size, columns, rows, means, ranges, isOpaque: sharedBits >> 24 === -1 };
}

/** The positions around the rim of a grid, in order. */
export function rimOf(columns, rows) {
  const rim = [];
  for (let x = 0; x < columns; x++) rim.push(x);
  for (let y = 0; y < rows; y++) rim.push(y * columns + columns - 1);
  for (let x = columns - 1; x >= 0; x--) rim.push((rows - 1) * columns + x);
  for (let y = rows - 1; y >= 0; y--) rim.push(y * columns);
  return rim;
}
