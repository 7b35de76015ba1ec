// Tells photos, cartoons and pixel art apart.
import { flatnessOf } from './cartoon/flatness.js';
import { findArt } from './pixel/findArt.js';
import { cellsOfPixels } from './pixel/gridCells.js';
import { between } from './stages.js';

const SURELY_A_PHOTO = -3.5;

/**
 * The picture's `style`; the `cells` that the pixel-art style would read, if it has any; and
 * whether it `mayBeDrawn`, so that the cartoon style should look for its lines.
 */
export function* recognize(raster) {
  const cells = yield* between(0, 0.8, findArt(raster));
  if (cells) return { style: 'pixel', cells, mayBeDrawn: true };
  const flatness = yield* between(0.8, 1, flatnessOf(raster));
  const style = flatness > 0 ? 'cartoon' : 'photo';
  return { style, cells: cellsOfPixels(raster), mayBeDrawn: flatness > SURELY_A_PHOTO };
}
