// The cartoon style: flat colors, unbroken outlines, and small dots kept.
import { NO_COLOR, pixelToRgb } from '../raster.js';
import { between } from '../stages.js';
import { keepDots } from './keepDots.js';
import { traceLines } from './traceLines.js';
import { voteInks } from './voteInks.js';

/** The mosaic of `layout.rect`, in the drawing's own inks only. */
export function* flattenCells(raster, drawing, layout) {
  const { width, height } = layout;
  const vote = yield* between(0, 0.5, voteInks(raster, drawing, layout));
  const cells = vote.winners.slice();
  // In a photo, what looks like dots and lines is only texture.
  if (drawing.isFlat) {
    yield* between(0.5, 0.6, keepDots(cells, vote, drawing.inks, layout));
    yield* between(0.6, 1, traceLines(cells, raster, drawing, vote, layout));
  }

  const inkColors = drawing.inks.map((ink) => (ink ? pixelToRgb(ink.pixel) : NO_COLOR));
  const colors = new Int32Array(cells.length);
  for (let cell = 0; cell < cells.length; cell++) colors[cell] = inkColors[cells[cell]];
  return { width, height, colors };
}
