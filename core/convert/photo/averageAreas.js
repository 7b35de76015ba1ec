// Area averaging: each cell is the mean of its pixels, weighted by alpha and by their share of it.
// Along an axis, a pixel is as many units long as there are cells, and a cell as many as there are
// pixels, so every share is a whole number.
import { meanRgb, NO_COLOR } from '../raster.js';

// Two channels are summed in one number, which has room for 16 × 16 pixels.
const MAX_RUN = 16;

/** The mosaic of a whole-pixel `rect` of the raster. */
export function* averageAreas(raster, { rect, width, height }) {
  const colors = new Int32Array(width * height);
  const runsAcross = runsOf(rect.width, width);
  const halfCovered = (rect.width * rect.height) / 2;
  // Red, green, blue and coverage for each cell: of one band of lines, and of the row so far.
  const band = new Array(width * 4).fill(0);
  const sums = band.slice();
  let top = rect.y;
  let room = rect.height;
  let cell = 0;
  for (const lines of runsOf(rect.height, height)) {
    sumBand(raster, rect, top, lines, runsAcross, band);
    top += lines;
    for (let left = height; left > 0;) {
      const share = Math.min(left, room);
      for (let i = 0, end = band.length; i < end; i++) sums[i] += band[i] * share;
      left -= share;
      room -= share * lines;
      if (room > 0) continue;
      for (let i = 0, end = sums.length; i < end; i += 4) {
        const cover = sums[i + 3];
        colors[cell++] =
          cover < halfCovered ? NO_COLOR : meanRgb(sums[i], sums[i + 1], sums[i + 2], cover);
      }
      sums.fill(0);
      room = rect.height;
      if (left > 0) yield cell / colors.length;
    }
    yield cell / colors.length;
  }
  return { width, height, colors };
}

/** Splits an axis into runs of pixels that lie in one cell, and single pixels that cells share. */
function runsOf(pixelCount, cellCount) {
  const runs = [];
  for (let at = 0; at < pixelCount; at += runs.at(-1)) {
    const room = pixelCount - ((at * cellCount) % pixelCount);
    runs.push(Math.max(1, Math.min(MAX_RUN, Math.floor(room / cellCount))));
  }
  return runs;
}

function sumBand({ width: stride, pixels, isCutOut }, rect, top, lines, runs, band) {
  const pixelWidth = band.length / 4;
  const cellWidth = rect.width;
  const stop = (top + lines) * stride;
  let corner = top * stride + rect.x;
  let room = cellWidth;
  let slot = 0;
  let cellRed = 0;
  let cellGreen = 0;
  let cellBlue = 0;
  let cellCover = 0;
  for (let run = 0, runCount = runs.length; run < runCount; run++) {
    const columns = runs[run];
    let redBlue = 0;
    let greenAlpha = 0;
    for (let start = corner; start < stop; start += stride) {
      for (let at = start, end = start + columns; at < end; at++) {
        const pixel = pixels[at];
        redBlue = (redBlue + (pixel & 0xff00ff)) | 0;
        greenAlpha = (greenAlpha + ((pixel >> 8) & 0xff00ff)) | 0;
      }
    }
    let red = redBlue & 0xffff;
    let green = greenAlpha & 0xffff;
    let blue = redBlue >>> 16;
    let cover = lines * columns;
    if (isCutOut) cover = (greenAlpha >>> 16) / 255;
    else if (greenAlpha >>> 16 !== cover * 255) {
      cover = (greenAlpha >>> 16) / 255;
      red = green = blue = 0;
      for (let start = corner; cover > 0 && start < stop; start += stride) {
        for (let at = start, end = start + columns; at < end; at++) {
          const pixel = pixels[at];
          const alpha = pixel >>> 24;
          red += (pixel & 255) * alpha;
          green += ((pixel >> 8) & 255) * alpha;
          blue += ((pixel >> 16) & 255) * alpha;
        }
      }
      red /= 255;
      green /= 255;
      blue /= 255;
    }
    corner += columns;

    for (let left = pixelWidth; left > 0;) {
      const share = left < room ? left : room;
      cellRed += red * share;
      cellGreen += green * share;
      cellBlue += blue * share;
      cellCover += cover * share;
      left -= share;
      room -= share * columns;
      if (room > 0) continue;
      band[slot++] = cellRed;
      band[slot++] = cellGreen;
      band[slot++] = cellBlue;
      band[slot++] = cellCover;
      cellRed = cellGreen = cellBlue = cellCover = 0;
      room = cellWidth;
    }
  }
}
