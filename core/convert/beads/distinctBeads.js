// Pixel art keeps its shading only if each of its colors gets a bead of its own.
import { colorDifference, hexToLab, rgbToLab } from '../../color/index.js';
import { countUses } from '../raster.js';

// Past this much extra error, a bead of its own is a wrong color and sharing one looks better.
const MAX_EXCESS = 14;
// Colors closer than this look the same, and may share a bead.
const SAME_LOOK = 1.5;
const MAX_SHADES = 256;

/** A Map from each color of the mosaic to its bead, or null if over `count` colors can be told apart. */
export function* distinctBeads({ colors }, beads, count) {
  const uses = yield* countUses(colors, MAX_SHADES);
  if (!uses) return null;
  const inks = [];
  for (const [rgb, cellCount] of [...uses].sort((first, second) => second[1] - first[1])) {
    const lab = rgbToLab(rgb);
    const twin = inks.find((ink) => colorDifference(lab, ink.lab) < SAME_LOOK);
    if (twin) twin.shades.push(rgb);
    else if (inks.push({ lab, cellCount, shades: [rgb] }) > count) return null;
    yield 0;
  }

  const beadLabs = beads.map(({ hex }) => hexToLab(hex));
  for (const ink of inks) {
    const errors = beadLabs.map((beadLab) => colorDifference(ink.lab, beadLab));
    const limit = Math.min(...errors) + MAX_EXCESS;
    const weight = Math.log2(1 + ink.cellCount);
    ink.sharingCost = limit ** 2 * weight;
    ink.choices = beads
      .map((bead, i) => ({ bead, cost: errors[i] ** 2 * weight }))
      .filter((_, i) => errors[i] <= limit)
      .sort((first, second) => first.cost - second.cost);
    yield 0.5;
  }

  const won = yield* auction(inks);
  return new Map(
    inks.flatMap((ink) => ink.shades.map((rgb) => [rgb, won.get(ink) ?? ink.choices[0].bead])),
  );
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
