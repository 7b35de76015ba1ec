// Finds the grid of pixel art that was enlarged with smoothing. It has no edges left, but its
// brightness still bends at the middle of every cell.
import { levelOf, wholeRect } from '../raster.js';
import { between } from '../stages.js';
import { peaksOf } from './edgeProfile.js';
import { fitLines, usedShare } from './fitLines.js';
import { cellsOfGrid } from './gridCells.js';
import { findPeriods } from './periods.js';

const LINES = 64;
const LAG = 2;
const NOISE = 4;
const STRONG = 56;
const MIN_CELLS = 15;
const MIN_BENDS = 10;
const MAX_STRETCH = 0.02;

/**
 * The art's cells as `{rect, columns, rows}`, or null. An enlarged photo has such a grid too, so
 * this is no sign of pixel art, and is for when the user has asked for that style.
 */
export function* findSmoothedArt(raster) {
  const { width, height, pixels } = raster;
  const acrosses = yield* between(0, 0.5, bendPeriods(pixels, [width, 1], [height, width]));
  const downs = yield* between(0.5, 1, bendPeriods(pixels, [height, width], [width, 1]));
  for (const across of acrosses) {
    const down = downs.find(({ pitch }) => Math.abs(pitch / across.pitch - 1) < MAX_STRETCH);
    if (down) return cellsOfGrid(wholeRect(raster), { across, down });
  }
  return null;
}

function* bendPeriods(pixels, [length, step], [lineCount, lineStep]) {
  const bends = new Array(length).fill(0);
  for (let line = 0; line < lineCount; line += Math.ceil(lineCount / LINES)) {
    const levels = bends.map((_, at) => levelOf(pixels[line * lineStep + at * step]));
    for (let at = LAG; at < length - LAG; at++) {
      const bend = Math.abs(levels[at - LAG] - 2 * levels[at] + levels[at + LAG]);
      if (bend > NOISE) bends[at] += Math.min(bend, STRONG) - NOISE;
    }
    yield line / lineCount / 2;
  }
  const peaks = peaksOf(bends);
  const guesses = yield* between(0.5, 1, findPeriods(peaks, length / MIN_CELLS));
  const periods = guesses
    .map((guess) => fitLines(bends, peaks, guess))
    .filter(
      (lines) => lines.lineCount >= MIN_BENDS && usedShare(lines) > 0.8 && lines.peakFit > 0.2,
    );
  // From the middle of a pixel in the middle of a cell, to the line before it.
  return periods.map(({ pitch, offset }) => ({ pitch, offset: offset + 0.5 - pitch / 2 }));
}
