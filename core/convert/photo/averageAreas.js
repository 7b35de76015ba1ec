// Area averaging: each cell is the mean of its pixels, weighted by alpha and by their share of it.
import { meanRgb, NO_COLOR } from '../raster.js';

// Red and blue are summed in one number, which has room for this many pixels.
const PACKED_ROWS = 128;

/**
 * The mosaic of a whole-pixel `rect` of the raster. Lengths are counted in units that make both
 * a pixel and a cell whole, so the sums are exact.
 */
export function* averageAreas(raster, { rect, width, height }) {
  const colors = new Int32Array(width * height);
  for (let row = 0; row < height; row++) {
    averageRow(raster, rect, width, height, row, colors);
    yield row / height;
  }
  return { width, height, colors };
}

function averageRow({ width: stride, pixels }, rect, width, height, row, colors) {
  const { width: cellWidth, height: cellHeight } = rect;
  const top = row * cellHeight;
  const bottom = top + cellHeight;
  const firstLine = (top / height) | 0;
  const lastLine = ((bottom - 1) / height) | 0;
  const firstShare = Math.min(bottom, (firstLine + 1) * height) - top;
  const lastShare = bottom - lastLine * height;
  const lastOffset = (lastLine - firstLine) * stride;
  const canPack = lastLine - firstLine < PACKED_ROWS;
  // Pixels wholly inside the row and opaque, which is most of them, take the short way.
  const packedFrom = firstShare === height ? 0 : stride;
  const packedTo = canPack ? lastOffset - (lastShare === height ? 0 : stride) : -1;
  const halfCovered = (cellWidth * cellHeight * 255) / 2;

  let cell = row * width;
  let room = cellWidth;
  let cellRed = 0;
  let cellGreen = 0;
  let cellBlue = 0;
  let cellAlpha = 0;
  const start = (rect.y + firstLine) * stride + rect.x;
  for (let column = start, end = start + cellWidth; column < end; column++) {
    let redBlue = 0;
    let greenCount = 0;
    let red = 0;
    let green = 0;
    let blue = 0;
    let alpha = 0;
    for (let offset = 0; offset <= lastOffset; offset += stride) {
      const pixel = pixels[column + offset];
      if (pixel >> 24 === -1 && offset >= packedFrom && offset <= packedTo) {
        redBlue += pixel & 0xff00ff;
        greenCount += (pixel & 0xff00) + 1;
      } else if (pixel !== 0) {
        const share = offset === 0 ? firstShare : offset === lastOffset ? lastShare : height;
        const weight = share * (pixel >>> 24);
        red += (pixel & 255) * weight;
        green += ((pixel >> 8) & 255) * weight;
        blue += ((pixel >> 16) & 255) * weight;
        alpha += weight;
      }
    }
    const opaque = height * 255;
    red += (redBlue & 0xffff) * opaque;
    green += (greenCount >> 8) * opaque;
    blue += (redBlue >> 16) * opaque;
    alpha += (greenCount & 255) * opaque;

    for (let left = width; left > 0;) {
      const share = left < room ? left : room;
      cellRed += red * share;
      cellGreen += green * share;
      cellBlue += blue * share;
      cellAlpha += alpha * share;
      left -= share;
      room -= share;
      if (room === 0) {
        colors[cell++] =
          cellAlpha < halfCovered ? NO_COLOR : meanRgb(cellRed, cellGreen, cellBlue, cellAlpha);
        cellRed = cellGreen = cellBlue = cellAlpha = 0;
        room = cellWidth;
      }
    }
  }
}
