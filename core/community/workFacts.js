// What a work tells everyone about its pattern.
import { countColors, totalBeads } from '../pattern/countColors.js';
import { Problem } from '../Problem.js';

const MAIN_COLORS = 16;

/** Refuses a pattern with no beads, which would make a blank picture. */
export function workFacts({ width, height, paletteId, boardId, cells }) {
  const legend = countColors(cells);
  if (legend.length === 0) throw new Problem('community.emptyPattern');
  return {
    width,
    height,
    paletteId,
    boardId,
    beadCount: totalBeads(legend),
    colorCount: legend.length,
    legend: legend.slice(0, MAIN_COLORS),
  };
}
