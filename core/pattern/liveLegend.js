// The legend of a pattern that is being edited.
import { INDEX_LIMIT } from './countColors.js';

/** The number of beads at each color index. */
export function countsOf(legend) {
  const counts = new Int32Array(INDEX_LIMIT);
  for (const { index, count } of legend) counts[index] = count;
  return counts;
}

/** Colors keep their places and new ones follow, so that none moves away from under a thumb. */
export function updateLegend(legend, counts) {
  const isListed = countsOf(legend);
  const added = [];
  for (let index = 1; index < INDEX_LIMIT; index++) {
    if (counts[index] && !isListed[index]) added.push({ index, count: counts[index] });
  }
  return legend
    .map(({ index }) => ({ index, count: counts[index] }))
    .filter(({ count }) => count > 0)
    .concat(added.sort((first, second) => second.count - first.count));
}
