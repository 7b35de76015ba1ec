// Tells photos, cartoons and pixel art apart.
import { flatnessOf } from './cartoon/flatness.js';
import { survey } from './cartoon/survey.js';
import { findGrid } from './pixel/findGrid.js';
import { cellsOfGrid, cellsOfPixels } from './pixel/gridCells.js';
import { channelGap } from './raster.js';
import { between } from './stages.js';

const POINTS = 4000;

/**
 * The picture's `style`; the `cells` that the pixel-art style would read, if it has any; and
 * whether it `mayBeDrawn`, so that the cartoon style should look for its lines.
 */
export function* recognize(raster) {
  const grid = yield* between(0, 0.8, findGrid(raster));
  const enlarged = grid && cellsOfGrid(raster, grid);
  if (enlarged && grid.isSure && hasFigure(raster, enlarged)) {
    return { style: 'pixel', cells: enlarged, mayBeDrawn: true };
  }
  const own = cellsOfPixels(raster);
  if (own && isSprite(raster)) return { style: 'pixel', cells: own, mayBeDrawn: true };
  const flatness = flatnessOf(yield* between(0.8, 1, survey(raster, POINTS)));
  const style = flatness > 1 ? 'cartoon' : 'photo';
  return { style, cells: grid?.isSure ? enlarged : own, mayBeDrawn: flatness > 0.55 };
}

/** Squared paper, tiles and chequers have a grid, but every row of it is alike. */
function hasFigure({ width, pixels }, { rect, columns, rows }) {
  const middle = (start, length, count, cell) =>
    Math.floor(start + ((cell + 0.5) * length) / count);
  const rhythms = new Set();
  for (let row = 0; row < rows && rhythms.size < 3; row += Math.ceil(rows / 64)) {
    const start = middle(rect.y, rect.height, rows, row) * width;
    const cells = Array.from(
      { length: columns },
      (_, column) => pixels[start + middle(rect.x, rect.width, columns, column)],
    );
    const differs = (cell, i) => (cell ^ cells[i]) < 0 || channelGap(cell, cells[i]) > 20;
    rhythms.add(cells.slice(1).map(differs).join());
  }
  return rhythms.size >= 3;
}

/** Pixel art at its own size: few colors, hard edges, and details one pixel across. */
function isSprite({ width, height, pixels }) {
  const side = Math.max(width, height);
  const colors = new Set();
  let [opaque, faint, runs, singles] = [0, 0, 0, 0];
  for (let at = 0; at < pixels.length; at++) {
    const pixel = pixels[at];
    const alpha = pixel >>> 24;
    if (alpha === 0) continue;
    if (alpha < 255) faint++;
    else opaque++;
    if (pixel === pixels[at - 1]) continue;
    runs++;
    if (pixel !== pixels[at + 1]) singles++;
    if (colors.add(pixel).size > 256) return false;
  }
  if (runs === 0) return false;
  const isCutOut = faint < opaque * 0.03 && opaque < pixels.length * 0.9;
  if (side <= 32) return colors.size <= 64 || isCutOut;
  const maxColors = side <= 48 ? opaque / 8 : 48;
  return singles > runs * 0.2 && (colors.size <= maxColors || (isCutOut && side <= 128));
}
