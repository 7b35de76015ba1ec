// Pixel art keeps its shading only if each of its colors gets a bead of its own.
import { colorDifference, hexToLab, rgbToLab } from '../../color/index.js';
import { NO_COLOR } from '../raster.js';

// Past this much extra error, a bead of its own is a wrong color and sharing one looks better.
const MAX_EXCESS = 14;
// Colors closer than this look the same, and may share a bead.
const SAME_LOOK = 1.5;

/** A Map from each color of the mosaic to its bead, or null if there are over `count` colors. */
export function* distinctBeads({ colors }, beads, count) {
  const uses = new Map();
  for (let i = 0; i < colors.length; i++) {
    if (colors[i] !== NO_COLOR) uses.set(colors[i], (uses.get(colors[i]) ?? 0) + 1);
    if (uses.size > count) return null;
    if ((i & 8191) === 0) yield 0;
  }

  const beadLabs = beads.map(({ hex }) => hexToLab(hex));
  const inks = [];
  for (const [rgb, cellCount] of uses) {
    const lab = rgbToLab(rgb);
    const errors = beadLabs.map((beadLab) => colorDifference(lab, beadLab));
    const limit = Math.min(...errors) + MAX_EXCESS;
    const weight = Math.log2(1 + cellCount);
    const choices = beads
      .map((bead, i) => ({ bead, cost: errors[i] ** 2 * weight }))
      .filter((_, i) => errors[i] <= limit)
      .sort((first, second) => first.cost - second.cost);
    const twin = inks.find((ink) => !ink.twin && colorDifference(lab, ink.lab) < SAME_LOOK);
    inks.push({ rgb, lab, choices, twin, sharingCost: limit ** 2 * weight });
    yield inks.length / uses.size;
  }

  const won = yield* auction(inks.filter(({ twin }) => !twin));
  const beadOf = (ink) => won.get(ink) ?? ink.choices[0].bead;
  return new Map(inks.map((ink) => [ink.rgb, beadOf(ink.twin ?? ink)]));
}

/** Colors that want the same bead bid its price up, until the one that loses least moves on. */
function* auction(inks) {
  const lots = new Map();
  const won = new Map();
  const bidders = [...inks];
  for (let bids = 1; bidders.length > 0; bids++) {
    const ink = bidders.pop();
    let best = null;
    let least = ink.sharingCost;
    let second = least;
    for (const { bead, cost } of ink.choices) {
      if (cost >= second) break;
      const total = cost + (lots.get(bead.hex)?.price ?? 0);
      second = Math.min(second, Math.max(least, total));
      if (total < least) [best, least] = [bead, total];
    }
    if (!best) continue;
    const { price = 0, holder } = lots.get(best.hex) ?? {};
    if (won.delete(holder)) bidders.push(holder);
    lots.set(best.hex, { price: price + second - least + 1, holder: ink });
    won.set(ink, best);
    if (bids % 64 === 0) yield 1;
  }
  return won;
}
