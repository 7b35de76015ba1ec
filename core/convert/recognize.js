// Tells photos, cartoons and pixel art apart.
import { flatnessOf } from './cartoon/flatness.js';
import { findArt } from './pixel/findArt.js';
import { between } from './stages.js';

const SURELY_A_PHOTO = -3.5;
// In a smaller icon the soft pixels are the detail, and flattening them leaves blobs.
const MIN_CARTOON_PIXELS = 48 * 48;

/**
 * The picture's `style`; its `cells`, if that is pixel art; and whether it `mayBeDrawn`, so that
 * the cartoon style should look for its lines.
 */
export function* recognize(raster) {
  const cells = yield* between(0, 0.8, findArt(raster));
  if (cells) return { style: 'pixel', cells, mayBeDrawn: true };
  const flatness = yield* between(0.8, 1, flatnessOf(raster));
  const style = flatness > 0 && raster.pixels.length >= MIN_CARTOON_PIXELS ? 'cartoon' : 'photo';
  return { style, cells, mayBeDrawn: flatness > SURELY_A_PHOTO };
}
