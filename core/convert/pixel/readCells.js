// Reads one color from the middle of each cell of a pixel grid.
import { clamp } from '../../clamp.js';
import { channelGap, lumaOf, meanRgb, NO_COLOR, pixelToRgb } from '../raster.js';
import { between } from '../stages.js';
import { mergeShades } from './mergeShades.js';

const MAX_SAMPLES_A_SIDE = 12;
// The rim of a cell holds the ruling, the blur and most of the JPEG noise.
const RIM = 0.21;
const OUTLIER_GAP = 64;

/** The mosaic of a `rect` (fractions allowed) that is `width` by `height` cells. */
export function* readCells(raster, { rect, width, height, maxSamples }) {
  const perSide = Math.min(MAX_SAMPLES_A_SIDE, Math.sqrt(maxSamples / (width * height)) | 0);
  const columns = samplePositions(rect.x, rect.width, width, raster.width, perSide);
  const rows = samplePositions(rect.y, rect.height, height, raster.height, perSide);
  const { pixels, width: stride } = raster;
  const colors = new Int32Array(width * height);
  const pitch = rect.width / width;
  const samples = [];
  const noise = { sum: 0, cells: 0 };
  for (let row = 0, cell = 0; row < height; row++) {
    const ys = rows[row];
    for (let column = 0; column < width; column++, cell++) {
      const xs = columns[column];
      let count = 0;
      let differences = 0;
      for (let j = 0; j < ys.length; j++) {
        const start = ys[j] * stride;
        for (let i = 0; i < xs.length; i++) {
          const pixel = pixels[start + xs[i]];
          if (pixel >= 0) continue;
          samples[count++] = pixel;
          differences |= pixel ^ samples[0];
        }
      }
      if (count * 2 < xs.length * ys.length) colors[cell] = NO_COLOR;
      else if (differences === 0) colors[cell] = pixelToRgb(samples[0]);
      else colors[cell] = typicalColor(samples, count, noise);
      if (count === 1 && pitch > 1.9) addLoneNoise(pixels, ys[0] * stride + xs[0], noise);
    }
    yield (0.7 * row) / height;
  }
  const mosaic = { width, height, colors };
  // A few odd cells, as at the picture's edge, do not make a clean picture noisy.
  if (noise.cells < Math.min(width, height)) return mosaic;
  return yield* between(0.7, 1, mergeShades(mosaic, { noise: noise.sum / noise.cells, pitch }));
}

function samplePositions(start, length, cellCount, limit, most) {
  const pitch = length / cellCount;
  const inner = pitch - 2 * Math.max(1, pitch * RIM);
  const count = Math.max(1, Math.min(most, Math.floor(inner + 0.01)));
  const step = Math.max(1, inner / count);
  return Array.from({ length: cellCount }, (_, cell) => {
    const first = start + (cell + 0.5) * pitch - ((count - 1) * step) / 2;
    const at = (i) => clamp(Math.floor(first + i * step), 0, limit - 1);
    return Array.from({ length: count }, (__, i) => at(i));
  });
}

/** A small cell has room for one sample only, but a pixel beside that lies in the same cell. */
function addLoneNoise(pixels, at, noise) {
  const pixel = pixels[at];
  const gap = Math.min(channelGap(pixel, pixels[at - 1]), channelGap(pixel, pixels[at + 1]));
  if (gap === 0) return;
  // Next-door pixels differ less than those a cell apart.
  noise.sum += 2 * gap;
  noise.cells++;
}

const lumaCounts = new Uint8Array(256);
const sampleWithLuma = new Int32Array(256);

/** The mean of the samples that are like the one of median brightness. Adds their scatter to `noise`. */
function typicalColor(samples, count, noise) {
  let darkest = 255;
  for (let i = 0; i < count; i++) {
    const luma = lumaOf(samples[i]);
    lumaCounts[luma]++;
    sampleWithLuma[luma] = samples[i];
    if (luma < darkest) darkest = luma;
  }
  let luma = darkest;
  for (let seen = lumaCounts[luma]; seen * 2 < count; seen += lumaCounts[luma]) luma++;
  const median = sampleWithLuma[luma];
  lumaCounts.fill(0);

  let red = 0;
  let green = 0;
  let blue = 0;
  let alike = 0;
  let gaps = 0;
  for (let i = 0; i < count; i++) {
    const pixel = samples[i];
    const gap = channelGap(pixel, median);
    if (gap > OUTLIER_GAP) continue;
    red += pixel & 255;
    green += (pixel >> 8) & 255;
    blue += (pixel >> 16) & 255;
    gaps += gap;
    alike++;
  }
  if (gaps > 0) {
    noise.sum += gaps / (alike - 1);
    noise.cells++;
  }
  return meanRgb(red, green, blue, alike);
}
