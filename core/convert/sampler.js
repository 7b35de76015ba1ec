// The first half of a conversion: from the picture to one color for each peg.
import { createBackgroundRemover } from './background/removeBackground.js';
import { flattenCells } from './cartoon/flattenCells.js';
import { readDrawing } from './cartoon/readDrawing.js';
import { averageAreas } from './photo/averageAreas.js';
import { halve } from './photo/halve.js';
import { createPixelSampler } from './pixel/pixelSampler.js';
import { wholeRect } from './raster.js';
import { recognize } from './recognize.js';
import { patternSize } from './sizes.js';
import { between, createStage } from './stages.js';
import { trimMosaic } from './trimMosaic.js';

// In pixels: before trimming, and in the halved subject after it.
const LARGE_CELL = 10;
const LEAST_HALVED_CELL = 2;

export function createSampler(picture) {
  const study = createStage(recognize);
  const understand = createStage(readDrawing);
  const shrink = createStage(halve);
  const cutOutWhole = createBackgroundRemover();
  const cutOutHalf = createBackgroundRemover();
  const samplePixels = createPixelSampler();

  function* scale(raster, rect, { style, size, isFlat }) {
    const { width, height, ...limits } = patternSize(rect, size);
    const layout = { rect, width, height };
    if (style === 'photo') return { ...limits, rect, mosaic: yield* averageAreas(raster, layout) };
    const drawing = yield* between(0, 0.3, understand(picture, { isFlat }));
    const mosaic = yield* between(0.3, 1, flattenCells(raster, drawing, layout));
    return { ...limits, rect, mosaic };
  }

  function* scaleSubject(whole, cutOut, { trim, ...removal }, options) {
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
  }

  // A cut-out is made anew at every step of the tolerance slider. Where a photo's cells are too
  // large to show the difference, that is done at half size. Null where they are not.
  function* scaleSubjectQuickly(whole, background, options) {
    const hasLargeCells = whole.width >= patternSize(whole, options.size).width * LARGE_CELL;
    const half =
      options.style === 'photo' && hasLargeCells && (yield* between(0, 0.3, shrink(whole)));
    if (!half) return null;
    const points = background.points.map(({ x, y }) => ({ x: x / 2, y: y / 2 }));
    const { rect, ...scaled } = yield* between(
      0.3,
      1,
      scaleSubject(half, cutOutHalf, { ...background, points }, options),
    );
    if (rect.width < scaled.mosaic.width * LEAST_HALVED_CELL) return null;
    return {
      ...scaled,
      rect: { x: rect.x * 2, y: rect.y * 2, width: rect.width * 2, height: rect.height * 2 },
    };
  }

  const sampleScaled = createStage(function* (whole, { background, ...options }) {
    if (!background) return yield* scale(whole, wholeRect(whole), options);
    const quick = yield* between(0, 0.3, scaleSubjectQuickly(whole, background, options));
    return quick ?? (yield* between(0.3, 1, scaleSubject(whole, cutOutWhole, background, options)));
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
