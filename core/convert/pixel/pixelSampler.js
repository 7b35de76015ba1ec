// The pixel-art style: one cell for each pixel of the art.
import { createBackgroundRemover } from '../background/removeBackground.js';
import { NO_COLOR, pixelToRgb, wholeRect } from '../raster.js';
import { patternSize } from '../sizes.js';
import { between, createStage } from '../stages.js';
import { trimMosaic } from '../trimMosaic.js';
import { findSmoothedArt } from './findSmoothedArt.js';
import { cellsOfPixels, correctCells } from './gridCells.js';
import { readCells } from './readCells.js';

const SAMPLES = 160000;
// With no grid there is no exact color to recover, and the width slider must stay quick.
const ROUGH_SAMPLES = 40000;

export function createPixelSampler() {
  const read = createStage(readCells);
  const findSmoothed = createStage(findSmoothedArt);
  const cutOut = createBackgroundRemover();

  /** The background goes cell by cell, once ruled lines and noise are out of its way. */
  function* withoutBackground(mosaic, rect, { tolerance, points }) {
    const { width, height, colors } = mosaic;
    const pixels = colors.map((rgb) => (rgb === NO_COLOR ? 0 : pixelToRgb(rgb) | 0xff000000));
    const cells = points.map(({ x, y }) => ({
      x: ((x - rect.x) * width) / rect.width,
      y: ((y - rect.y) * height) / rect.height,
    }));
    const { raster } = yield* cutOut({ width, height, pixels }, { tolerance, points: cells });
    return { ...mosaic, colors: colors.map((rgb, cell) => (raster.pixels[cell] ? rgb : NO_COLOR)) };
  }

  return createStage(function* samplePixels(raster, { size, background, art, correction }) {
    const smoothed = art ? null : yield* between(0, 0.3, findSmoothed(raster));
    const found = art ?? smoothed ?? cellsOfPixels(raster);
    const { width, height, maxWidth, widthSetBy } = patternSize(raster, size);
    const guess = found ?? { rect: wholeRect(raster), columns: width, rows: height };
    const { rect, columns, rows } = correction ? correctCells(raster, guess, correction) : guess;
    const facts = {
      maxWidth,
      widthSetBy: found || correction ? 'grid' : widthSetBy,
      grid: { shiftX: 0, shiftY: 0, ...correction, columns, rows, found: found !== null },
    };
    const budget = found ? SAMPLES : ROUGH_SAMPLES;
    // A smoothed cell has its own color only at its very middle.
    const maxSamples = smoothed ? columns * rows : budget;
    const reading = read(raster, { rect, width: columns, height: rows, maxSamples });
    const whole = yield* between(0.3, 0.8, reading);
    if (!background) return { ...facts, mosaic: whole, rect };
    const mosaic = yield* between(0.8, 1, withoutBackground(whole, rect, background));
    return { ...facts, ...(background.trim ? trimMosaic({ mosaic, rect }) : { mosaic, rect }) };
  });
}
