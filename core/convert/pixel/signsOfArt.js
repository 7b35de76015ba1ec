// Last checks that keep drawings and plain patterns from being taken for pixel art.
import { clamp } from '../../clamp.js';
import { channelGap, levelOf } from '../raster.js';

const CELLS_TO_CHECK = 2500;
const MAX_SPLIT_SHARE = 0.05;
const MAX_SPRITE_COLORS = 640;

const differ = (first, second) =>
  (first ^ second) < 0 || (first < 0 && channelGap(first, second) > 20);
// JPEG smears color over whole small cells, so only brightness can show that one is cut.
const contrast = (first, second) => Math.abs(levelOf(first) - levelOf(second)) > 80;

/**
 * Whether a grid's cells hold a picture. In squared paper and chequers every row is alike, and in a
 * drawing that fits a grid by luck, curves cut through the cells.
 */
export function* holdsArt({ width, height, pixels }, { rect, columns, rows }, { down, isChart }) {
  const [cellWidth, cellHeight] = [rect.width / columns, rect.height / rows];
  const pixelAt = (column, row) => {
    const x = clamp(Math.floor(rect.x + column * cellWidth), 0, width - 1);
    return pixels[clamp(Math.floor(rect.y + row * cellHeight), 0, height - 1) * width + x];
  };
  const inset = clamp(1.6 / cellWidth, 0.25, 0.5);
  const isSplit = (column, row) =>
    contrast(pixelAt(column + inset, row + inset), pixelAt(column + 1 - inset, row + 1 - inset)) ||
    contrast(pixelAt(column + inset, row + 1 - inset), pixelAt(column + 1 - inset, row + inset));

  const rhythms = new Set();
  let [changes, splits] = [0, 0];
  const rowStep = Math.ceil((down.lineCount * columns) / CELLS_TO_CHECK);
  for (let row = 0; row < rows; row += rowStep) {
    const rhythm = [];
    let before = pixelAt(0.5, row + 0.5);
    for (let column = 1; column < columns; column++) {
      const middle = pixelAt(column + 0.5, row + 0.5);
      if (differ(before, middle)) {
        rhythm.push(column);
        if (!isChart && (isSplit(column - 1, row) || isSplit(column, row))) splits++;
      }
      before = middle;
    }
    changes += rhythm.length;
    rhythms.add(rhythm.join());
    yield 1;
  }
  return rhythms.size >= 3 && splits <= changes * MAX_SPLIT_SHARE;
}

/** Pixel art at its own size: few colors, hard edges, and details one pixel across. */
export function isSprite({ width, height, pixels }) {
  const side = Math.max(width, height);
  const colors = new Set();
  let [opaque, faint, runs, details] = [0, 0, 0, 0];
  for (let at = 0; at < pixels.length; at++) {
    const pixel = pixels[at];
    const alpha = pixel >>> 24;
    if (alpha === 0) continue;
    if (alpha < 255) faint++;
    else opaque++;
    if (pixel === pixels[at - 1]) continue;
    runs++;
    // The soft edge of a drawing is one pixel wide too, but lies between its neighbors.
    const level = levelOf(pixel);
    if ((levelOf(pixels[at - 1]) - level) * (levelOf(pixels[at + 1]) - level) > 0) details++;
    if (colors.add(pixel).size > MAX_SPRITE_COLORS) return false;
  }
  const isCutOut = faint < opaque * 0.03 && opaque < pixels.length * 0.9;
  if (side <= 32) return runs > 1 && (colors.size <= 64 || isCutOut);
  const maxColors = side <= 48 ? opaque / 8 : 48;
  const hasFewColors = colors.size <= maxColors || (isCutOut && side <= 128);
  return hasFewColors && details > runs * 0.15 && faint < runs * 0.2;
}
