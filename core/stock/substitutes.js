// Which bead in an inventory stands in for a pattern's color.
import { createMatcher, hexToRgb } from '../color/index.js';
import { differenceOf, rateMatch } from '../pattern/recolor.js';
import { getBead } from './beads.js';

export const isPoorMatch = (wanted, bead) => rateMatch(wanted.color, bead.color) === 'different';

export const beadsOfSize = (counts, palette) =>
  Object.keys(counts)
    .map(getBead)
    .filter((bead) => bead?.palette.beadSizeMm === palette.beadSizeMm);

/** Finds the nearest of `beads`, keeping to the wanted finish where any bead has it. */
function createFinder(beads) {
  const matchers = new Map();
  return ({ color: { hex, finish } }) => {
    if (!matchers.has(finish)) {
      const alike = beads.filter((bead) => bead.color.finish === finish);
      const byHex = new Map((alike.length ? alike : beads).map((bead) => [bead.color.hex, bead]));
      const candidates = [...byHex].map(([own, bead]) => ({ hex: own, bead }));
      matchers.set(finish, createMatcher(candidates));
    }
    return matchers.get(finish)(hexToRgb(hex)).bead;
  };
}

/**
 * The bead to use for each of `wanted`, which are all of one palette. A bead that the inventory
 * lists is used as it is. Where the inventory has none of that palette, the nearest bead in stock
 * stands in. Where it has some, only a good match from another brand does: the rest are to buy.
 */
export function chooseBeads(wanted, counts) {
  if (wanted.every((bead) => bead.key in counts)) return wanted;
  const { palette } = wanted[0];
  const sameSize = beadsOfSize(counts, palette);
  const others = sameSize.filter((bead) => bead.palette !== palette && counts[bead.key] > 0);
  if (!others.length) return wanted;
  const keepsPalette = sameSize.some((bead) => bead.palette === palette);
  // Several brands share color values, and of those the last, with the most beads, is used.
  const nearest = createFinder(others.sort((a, b) => counts[a.key] - counts[b.key]));
  return wanted.map((bead) => {
    if (bead.key in counts) return bead;
    const match = nearest(bead);
    return keepsPalette && isPoorMatch(bead, match) ? bead : match;
  });
}

/** Every other bead of the same size in stock: good matches first, and then the nearest first. */
export const rankSubstitutes = (wanted, counts) =>
  beadsOfSize(counts, wanted.palette)
    .filter((bead) => bead !== wanted && counts[bead.key] > 0)
    .map((bead) => ({
      bead,
      difference: differenceOf(wanted.color, bead.color),
      isPoor: isPoorMatch(wanted, bead),
    }))
    .sort((a, b) => a.isPoor - b.isPoor || a.difference - b.difference);

/** Choices that give each short row of a stock check the nearest good match with enough to spare. */
export function coverShortfalls(rows, counts) {
  const spare = { ...counts };
  const take = ({ key }, beads) => (spare[key] = (spare[key] ?? 0) - beads);
  for (const { bead, needed } of rows) take(bead, needed);
  const choices = {};
  for (const row of rows.filter(({ shortfall }) => shortfall)) {
    if (spare[row.bead.key] >= 0) continue;
    const enough = Object.entries(spare).filter(([, count]) => count >= row.needed);
    const [nearest] = rankSubstitutes(row.wanted, Object.fromEntries(enough));
    if (!nearest || nearest.isPoor) continue;
    take(nearest.bead, row.needed);
    take(row.bead, -row.needed);
    choices[row.index] = nearest.bead.key;
  }
  return choices;
}
