// Which part of the picture a pixel grid covers, and in how many cells.
import { clamp } from '../../clamp.js';
import { MAX_HEIGHT, MAX_WIDTH } from '../../pattern/limits.js';
import { wholeRect } from '../raster.js';

/** `{rect, columns, rows}` for the lines found in `frame`, or null if even the art alone is too large. */
export function cellsOfGrid(frame, { across, down }) {
  for (const linesOf of [linesWithMargins, linesOfArt]) {
    const [left, right] = linesOf(across, frame.width);
    const [top, bottom] = linesOf(down, frame.height);
    const [columns, rows] = [right - left, bottom - top];
    if (columns > MAX_WIDTH || rows > MAX_HEIGHT) continue;
    const rect = {
      x: frame.x + across.offset + left * across.pitch,
      y: frame.y + down.offset + top * down.pitch,
      width: columns * across.pitch,
      height: rows * down.pitch,
    };
    return { rect, columns, rows };
  }
  return null;
}

// Rounding keeps the cells that are at least half inside the picture.
const linesWithMargins = ({ pitch, offset }, length) =>
  [0, length].map((edge) => Math.round((edge - offset) / pitch));

const linesOfArt = ({ firstLine, lastLine }) => [firstLine, lastLine];

/** One cell for each of the picture's own pixels, or null if that is too large. */
export const cellsOfPixels = (raster) =>
  raster.width <= MAX_WIDTH && raster.height <= MAX_HEIGHT
    ? { rect: wholeRect(raster), columns: raster.width, rows: raster.height }
    : null;

/** The cells as the user has corrected them. */
export function correctCells(raster, found, { columns, rows, shiftX = 0, shiftY = 0 }) {
  const correct = (wanted, maxCount, shift, [foundCount, start, length], wholeLength) => {
    const count = clamp(Math.round(wanted), 1, maxCount);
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
