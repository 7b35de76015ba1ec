// Turns one picture into patterns, running again only the stages whose inputs have changed.
import { removeStraysInSteps } from '../pattern/removeStrays.js';
import { adjustTone } from './adjustTone.js';
import { matchBeads } from './beads/matchBeads.js';
import { toRaster } from './raster.js';
import { createSampler } from './sampler.js';
import { completeSettings } from './settings.js';
import { between, createStage } from './stages.js';

/** `picture` is `{width, height, data}` in unpremultiplied RGBA, at its `workingSize`. */
export function createConverter(picture) {
  const sample = createSampler(toRaster(picture));
  const tone = createStage(adjustTone);
  const match = createStage(matchBeads);
  const tidy = createStage((cells, size) =>
    removeStraysInSteps({ ...size, cells }, { keepAccents: true }),
  );

  /** Yields progress from 0 to 1 and returns the result. To drop a run, stop asking for more. */
  function* run(given = {}) {
    const settings = completeSettings(given);
    const { brightness, contrast, saturation } = settings;
    const { paletteId, allowed, leftOut, kept, swaps, maxColors, autoColors } = settings;

    const { mosaic, ...facts } = yield* between(0, 0.5, sample(settings));
    const size = { width: mosaic.width, height: mosaic.height, paletteId };
    const toned = yield* between(0.5, 0.55, tone(mosaic, { brightness, contrast, saturation }));
    const matching = match(toned, {
      paletteId,
      allowed,
      leftOut,
      kept,
      maxColors,
      autoColors,
      keepDistinct: facts.style === 'pixel',
      dither: settings.dither ? settings.ditherStrength : 0,
    });
    let cells = yield* between(0.55, 0.95, matching);
    if (settings.removeStrays) cells = yield* between(0.95, 1, tidy(cells, size));
    return { ...size, ...facts, cells: swapColors(cells, swaps) };
  }

  return { run };
}

// Always a copy, so that the caller may draw on it without spoiling a remembered stage.
const swapColors = (cells, swaps) =>
  Object.keys(swaps).length ? cells.map((index) => swaps[index] ?? index) : cells.slice();
