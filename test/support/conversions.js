// Runs the converter and reads its results, for tests.
import { createMatcher, hexToRgb } from '../../core/color/index.js';
import { createConverter, finish } from '../../core/convert/index.js';
import { DEFAULT_PALETTE_ID, getPalette, solidColors } from '../../core/palettes/index.js';
import { countColors } from '../../core/pattern/countColors.js';

export const palette = getPalette(DEFAULT_PALETTE_ID);
const nearest = createMatcher(solidColors(palette));

export const convert = (picture, settings) => finish(createConverter(picture).run(settings));

export const beadFor = (hex) => nearest(hexToRgb(hex)).index;

/** The color indexes in a result, most used first. */
export const beadsIn = ({ cells }) => countColors(cells).map(({ index }) => index);

/** The cell at a point given in hundredths of the pattern. */
export const cellAt = ({ width, height, cells }, x, y) =>
  cells[Math.floor((y * height) / 100) * width + Math.floor((x * width) / 100)];

/** A picture from a function that gives each pixel's `[red, green, blue, alpha]`. */
export const paint = (width, height, pixelAt) => ({
  width,
  height,
  data: Uint8Array.from(
    Array.from({ length: width * height }, (_, i) =>
      pixelAt(i % width, Math.floor(i / width)),
    ).flat(),
  ),
});
