// The first half of a conversion: from the picture to one color for each peg.
import { createBackgroundRemover } from './background/removeBackground.js';
import { flattenCells } from './cartoon/flattenCells.js';
import { readDrawing } from './cartoon/readDrawing.js';
import { averageAreas, averageRoughly } from './photo/averageAreas.js';
import { createPixelSampler } from './pixel/pixelSampler.js';
import { wholeRect } from './raster.js';
import { recognize } from './recognize.js';
import { patternSize } from './sizes.js';
import { between, createStage } from './stages.js';
import { trimMosaic } from './trimMosaic.js';

export function createSampler(picture) {
  const study = createStage(recognize);
  const understand = createStage(readDrawing);
  const cutOut = createBackgroundRemover();
  const samplePixels = createPixelSampler();

  function* scale(raster, rect, { style, size, isFlat }) {
    const { width, height, ...limits } = patternSize(rect, size);
    const layout = { rect, width, height };
    // A cut-out is made anew at every step of the tolerance slider, so it is read the quicker way.
    const average = raster === picture ? averageAreas : averageRoughly;
    if (style === 'photo') return { ...limits, rect, mosaic: yield* average(raster, layout) };
    const drawing = yield* between(0, 0.3, understand(picture, { isFlat }));
    const mosaic = yield* between(0.3, 1, flattenCells(raster, drawing, layout));
    return { ...limits, rect, mosaic };
  }

  const sampleScaled = createStage(function* (whole, { background, ...options }) {
    if (!background) return yield* scale(whole, wholeRect(whole), options);
    const { trim, ...removal } = background;
    const { raster, rect } = yield* between(
      0,
      0.4,
      cutOut(whole, { ...removal, hasSoftEdges: true }),
    );
    const scaled = yield* between(0.4, 0.9, scale(raster, trim ? rect : wholeRect(whole), options));
    if (!trim) return scaled;
    const trimmed = trimMosaic(scaled);
    if (trimmed.mosaic.width === scaled.mosaic.width) return { ...scaled, ...trimmed };
    // A speck or a fine tip widened the box but made no bead. Without it the subject fills the width.
    const closer = yield* between(0.9, 1, scale(raster, roundRect(trimmed.rect), options));
    return { ...closer, ...trimMosaic(closer) };
  });

  return function* sample(settings) {
    const { width, boardCount, boardId, tolerance, backgroundPoints: points, trim } = settings;
    const size = { width, boardCount, boardId };
    const background = settings.removeBackground ? { tolerance, points, trim } : null;
    const recognized = yield* between(0, 0.3, study(picture));
    const { style: recognizedStyle, cells: art, mayBeDrawn: isFlat } = recognized;
    const style = settings.style ?? recognizedStyle;
    const sampling =
      style === 'pixel'
        ? samplePixels(picture, { size, background, art, correction: settings.grid })
        : sampleScaled(picture, { size, background, style, isFlat });
    const { rect, ...sampled } = yield* between(0.3, 1, sampling);
    return { grid: null, ...sampled, sourceRect: rect, style, recognizedStyle };
  };
}

function roundRect({ x, y, width, height }) {
  const [left, top] = [Math.floor(x), Math.floor(y)];
  const span = (from, to) => Math.max(1, Math.round(to) - from);
  return { x: left, y: top, width: span(left, x + width), height: span(top, y + height) };
}
