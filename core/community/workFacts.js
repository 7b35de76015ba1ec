// What a work tells everyone about its pattern.
import { countColors, totalBeads } from '../pattern/countColors.js';

const MAIN_COLORS = 16;

export function workFacts({ width, height, paletteId, boardId, cells }) {
  const legend = countColors(cells);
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
