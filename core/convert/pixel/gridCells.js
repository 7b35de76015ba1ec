// Which part of the picture a pixel grid covers, and in how many cells.
import { MAX_HEIGHT, MAX_WIDTH } from '../../pattern/limits.js';
import { wholeRect } from '../raster.js';

/** `{rect, columns, rows}` for the lines found, or null if even the art alone is too large. */
export function cellsOfGrid(raster, { across, down }) {
  const x = spanOf(across, raster.width, MAX_WIDTH);
  const y = spanOf(down, raster.height, MAX_HEIGHT);
  if (!x || !y) return null;
  const rect = { x: x.start, y: y.start, width: x.length, height: y.length };
  return { rect, columns: x.count, rows: y.count };
}

function spanOf({ pitch, offset, firstLine, lastLine }, length, maxCount) {
  // Rounding keeps the cells that are at least half inside the picture.
  const withMargins = [Math.round(-offset / pitch), Math.round((length - offset) / pitch)];
  const lines = [withMargins, [firstLine, lastLine]].find(([from, to]) => to - from <= maxCount);
  if (!lines) return null;
  const count = lines[1] - lines[0];
  return { start: offset + lines[0] * pitch, length: count * pitch, count };
}

/** One cell for each of the picture's own pixels, or null if that is too large. */
export const cellsOfPixels = (raster) =>
  raster.width <= MAX_WIDTH && raster.height <= MAX_HEIGHT
    ? { rect: wholeRect(raster), columns: raster.width, rows: raster.height }
    : null;

/** The cells as the user has corrected them. */
export function correctCells(raster, found, { columns, rows, shiftX = 0, shiftY = 0 }) {
  const correct = (wanted, maxCount, shift, [foundCount, start, length], wholeLength) => {
    const count = Math.min(maxCount, Math.max(1, Math.round(wanted)));
    // Doubling or halving keeps the lines that were found. Any other count says they were wrong.
    const keepsLines = count % foundCount === 0 || foundCount % count === 0;
    const [from, size] = keepsLines ? [start, length] : [0, wholeLength];
    return [count, from + (shift * size) / count, size];
  };
  const across = [found.columns, found.rect.x, found.rect.width];
  const down = [found.rows, found.rect.y, found.rect.height];
  const [columnCount, x, width] = correct(columns, MAX_WIDTH, shiftX, across, raster.width);
  const [rowCount, y, height] = correct(rows, MAX_HEIGHT, shiftY, down, raster.height);
  return { rect: { x, y, width, height }, columns: columnCount, rows: rowCount };
}
