// Which bead in an inventory stands in for a pattern's color.
import { colorDifference, createMatcher, hexToLab, hexToRgb } from '../color/index.js';
import { getBead } from './beads.js';

// In CIEDE2000. Past 10, two beads side by side read as different colors, not as two shades.
const POOR_DIFFERENCE = 10;

const differenceOf = (a, b) => colorDifference(hexToLab(a.color.hex), hexToLab(b.color.hex));

/** A clear bead has a white's hex value, so another finish is a poor match however near. */
export const isPoorMatch = (wanted, bead) =>
  wanted.color.finish !== bead.color.finish || differenceOf(wanted, bead) > POOR_DIFFERENCE;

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
      const candidates = (alike.length ? alike : beads).map((bead) => ({
        hex: bead.color.hex,
        bead,
      }));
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
  const nearest = createFinder(others);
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
      difference: differenceOf(wanted, bead),
      isPoor: isPoorMatch(wanted, bead),
    }))
    .sort((a, b) => a.isPoor - b.isPoor || a.difference - b.difference);
