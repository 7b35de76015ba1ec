// Tells photos, cartoons and pixel art apart.
import { flatnessOf } from './cartoon/flatness.js';
import { survey } from './cartoon/survey.js';
import { findArt } from './pixel/findArt.js';
import { cellsOfPixels } from './pixel/gridCells.js';
import { between } from './stages.js';

const POINTS = 4000;

/**
 * The picture's `style`; the `cells` that the pixel-art style would read, if it has any; and
 * whether it `mayBeDrawn`, so that the cartoon style should look for its lines.
 */
export function* recognize(raster) {
  const cells = yield* between(0, 0.8, findArt(raster));
  if (cells) return { style: 'pixel', cells, mayBeDrawn: true };
  const flatness = flatnessOf(yield* between(0.8, 1, survey(raster, POINTS)));
  const style = flatness > 1 ? 'cartoon' : 'photo';
  return { style, cells: cellsOfPixels(raster), mayBeDrawn: flatness > 0.55 };
}
