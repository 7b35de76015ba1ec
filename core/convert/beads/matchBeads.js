// From a mosaic's colors to at most `maxColors` beads.
import { createMatcher } from '../../color/index.js';
import { getPalette } from '../../palettes/index.js';
import { countColors } from '../../pattern/countColors.js';
import { EMPTY } from '../../pattern/limits.js';
import { Problem } from '../../Problem.js';
import { allowedIndexes } from '../settings.js';
import { between } from '../stages.js';
import { chooseBeads } from './chooseBeads.js';
import { clusterColors } from './clusterColors.js';
import { distinctBeads } from './distinctBeads.js';
import { placeBeads, placeNearest } from './placeBeads.js';

// Error that no mix of the chosen beads can repay would pile up and smear, so some of it is let go.
const DITHER_LEAK = 0.88;

/** The mosaic's cells. Beads stay in palette order throughout, so that ties always fall alike. */
export function* matchBeads(mosaic, options) {
  const { maxColors: count, autoColors, keepDistinct, dither } = options;
  const { beads, kept } = usableBeads(options);
  if (!autoColors) return yield* keepMostUsed(mosaic, beads, { count, kept, dither });

  if (keepDistinct && !dither) {
    const beadsByColor = yield* between(0, 0.1, distinctBeads(mosaic, beads, count));
    const beadFor = (rgb) => beadsByColor.get(rgb);
    if (beadsByColor) return yield* between(0.1, 1, placeNearest(mosaic, beadFor));
  }
  const clusters = yield* between(0.1, 0.2, clusterColors(mosaic));
  const chosen = yield* between(0.2, 0.4, chooseBeads(clusters, beads, { count, kept }));
  // Spare places go to the beads that dithering would most like to mix in.
  if (dither && chosen.length < count) {
    return yield* between(0.4, 1, keepMostUsed(mosaic, beads, { count, kept: chosen, dither }));
  }
  const inOrder = beads.filter((bead) => chosen.includes(bead));
  return yield* between(0.4, 1, placeBeads(mosaic, inOrder, dither * DITHER_LEAK));
}

function usableBeads({ paletteId, allowed, leftOut, kept, maxColors }) {
  const indexes = new Set(allowed ?? allowedIndexes(paletteId));
  for (const index of leftOut) indexes.delete(index);
  const beads = getPalette(paletteId).colors.filter(({ index }) => indexes.has(index));
  if (beads.length === 0) throw new Problem('convert.noColors');
  return { beads, kept: beads.filter(({ index }) => kept.includes(index)).slice(0, maxColors) };
}

/** The plain rule: match on the whole palette, keep the most used beads, and match again. */
function* keepMostUsed(mosaic, beads, { count, kept, dither }) {
  const cells = yield* between(0, 0.7, placeBeads(mosaic, beads, dither));
  const used = countColors(cells).map(({ index }) => index);
  if (used.length <= count) return cells;
  const ranked = [...new Set([...kept.map(({ index }) => index), ...used])];
  const staying = new Set(ranked.slice(0, count));
  const survivors = beads.filter(({ index }) => staying.has(index));
  if (dither) return yield* between(0.7, 1, placeBeads(mosaic, survivors, dither));
  const settled = cells.map((index) => (staying.has(index) ? index : EMPTY));
  return yield* between(0.7, 1, placeNearest(mosaic, createMatcher(survivors), settled));
}
