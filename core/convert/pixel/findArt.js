// Looks for pixel art in a picture: enlarged, inside a screenshot, or at its own size.
import { wholeRect } from '../raster.js';
import { between } from '../stages.js';
import { findFigure } from './findFigure.js';
import { findGrid } from './findGrid.js';
import { cellsOfGrid, cellsOfPixels } from './gridCells.js';
import { holdsArt, isSprite } from './signsOfArt.js';

// A blocky letter or icon fits a coarse grid by luck.
const MIN_FIGURE_LINES = 8;
// A figure larger than this leaves nothing out, so a second search would find nothing new.
const MAX_FIGURE_SHARE = 0.9;

/** The art's cells as `{rect, columns, rows}`, or null if the picture is not pixel art. */
export function* findArt(raster) {
  const whole = yield* between(0, 0.5, findGrid(raster));
  const box = yield* between(0.5, 0.6, findFigure(raster));
  const standsApart = box && box.width * box.height < raster.pixels.length * MAX_FIGURE_SHARE;
  const part = standsApart && (yield* between(0.6, 1, findGrid(crop(raster, box))));

  const fewest = part?.isChart ? 2 * MIN_FIGURE_LINES : MIN_FIGURE_LINES;
  const isFine = part && Math.min(part.across.lineCount, part.down.lineCount) >= fewest;
  const isInset = isFine && !(whole && agree(whole, part));
  const [grid, frame] = isInset ? [part, box] : [whole, wholeRect(raster)];
  const cells = grid && cellsOfGrid(frame, grid);
  if (cells && (yield* holdsArt(raster, cells, grid))) return cells;
  const own = cellsOfPixels(raster);
  return own && isSprite(raster) ? own : null;
}

/** Whether two grids stay within a fifth of a cell of each other, across the second's art. */
const agree = (first, second) =>
  ['across', 'down'].every((axis) => {
    const { pitch, firstLine, lastLine } = second[axis];
    return Math.abs(first[axis].pitch / pitch - 1) * (lastLine - firstLine) < 0.2;
  });

function crop(raster, { x, y, width, height }) {
  const pixels = new Int32Array(width * height);
  for (let row = 0; row < height; row++) {
    const start = (y + row) * raster.width + x;
    pixels.set(raster.pixels.subarray(start, start + width), row * width);
  }
  return { width, height, pixels };
}
