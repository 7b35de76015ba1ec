// The legend of a pattern.
import { PALETTES } from '../palettes/index.js';

export const INDEX_LIMIT = Math.max(...PALETTES.map((palette) => palette.colors.length)) + 1;

/** `{index, count}` for each color in the cells, most used first. */
export function countColors(cells) {
  const counts = new Uint32Array(INDEX_LIMIT);
  for (let i = 0, length = cells.length; i < length; i++) counts[cells[i]]++;
  const legend = [];
  for (let index = 1; index < INDEX_LIMIT; index++) {
    if (counts[index]) legend.push({ index, count: counts[index] });
  }
  return legend.sort((a, b) => b.count - a.count || a.index - b.index);
}

export const totalBeads = (legend) => legend.reduce((sum, { count }) => sum + count, 0);
