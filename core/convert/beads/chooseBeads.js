// Automatic colors: the few beads that serve a picture best, by greedy choice and then swaps.
import { colorDifference, createMatcher, hexToLab, rgbToLab } from '../../color/index.js';

const MAX_SWAP_ROUNDS = 6;
const UNSERVED = 2 ** 30;

// What it costs to show a color `excess` worse than the palette could. It steps up where a bead
// begins to look wrong, and soars where it is another color altogether, so that a small red subject
// is never traded for one more shade of a large white ground.
function penalty(excess) {
  const dull = excess * (excess + 20);
  if (excess < 8) return dull;
  const wrong = dull + 2 * (excess - 8) ** 2 + 120 * Math.min(excess - 8, 4);
  return excess < 22 ? wrong : wrong + 300 * Math.min(excess - 22, 20) ** 2;
}

/** At most `count` of the beads, the `kept` ones among them, for clusters of `{rgb, weight}`. */
export function* chooseBeads(clusters, beads, { count, kept }) {
  const nearest = createMatcher(beads);
  const ideals = [];
  for (const { rgb } of clusters) if (ideals.push(nearest(rgb)) % 32 === 1) yield 0;
  const candidates = [...new Set([...kept, ...ideals])];
  if (candidates.length <= count) return candidates;

  const labs = clusters.map(({ rgb }) => rgbToLab(rgb));
  const floors = ideals.map((bead, i) => colorDifference(labs[i], hexToLab(bead.hex)));
  const scale = 4096 / clusters.reduce((sum, { weight }) => sum + weight, 0);
  const options = [];
  for (const bead of candidates) {
    const beadLab = hexToLab(bead.hex);
    const costs = labs.map(
      (lab, i) =>
        (penalty(colorDifference(lab, beadLab) - floors[i]) * clusters[i].weight * scale) | 0,
    );
    options.push({ bead, costs, gain: Infinity });
    yield (0.7 * options.length) / candidates.length;
  }

  const chosen = options.slice(0, kept.length);
  yield* addGreedily(chosen, options, count);
  yield* improveBySwaps(chosen, options, kept.length);
  return chosen.map(({ bead }) => bead);
}

function* addGreedily(chosen, options, count) {
  const size = options[0].costs.length;
  const { least } = rankCosts(chosen, size);
  const waiting = options.slice(chosen.length);
  while (chosen.length < count) {
    let best = null;
    for (const option of waiting) {
      // A bead's gain only shrinks as others are chosen, so its last one is an upper bound.
      if (best && option.gain <= best.gain) break;
      const { costs } = option;
      let gain = 0;
      for (let i = 0; i < size; i++) if (costs[i] < least[i]) gain += least[i] - costs[i];
      option.gain = gain;
      if (!best || gain > best.gain) best = option;
    }
    chosen.push(...waiting.splice(waiting.indexOf(best), 1));
    waiting.sort((first, second) => second.gain - first.gain);
    for (let i = 0; i < size; i++) if (best.costs[i] < least[i]) least[i] = best.costs[i];
    yield 0.8;
  }
}

function* improveBySwaps(chosen, options, fixedCount) {
  const size = options[0].costs.length;
  let { least, second, owners } = rankCosts(chosen, size);
  for (let round = 0, improved = true; improved && round < MAX_SWAP_ROUNDS; round++) {
    improved = false;
    for (const option of options) {
      if (chosen.includes(option)) continue;
      // One pass prices this bead against every chosen one that it could replace.
      const { costs } = option;
      const losses = new Array(chosen.length).fill(0).fill(Infinity, 0, fixedCount);
      let gain = 0;
      for (let i = 0; i < size; i++) {
        const cost = costs[i];
        const now = least[i];
        if (cost < now) gain += now - cost;
        else losses[owners[i]] += (cost < second[i] ? cost : second[i]) - now;
      }
      const loss = Math.min(...losses);
      if (loss < gain) {
        chosen[losses.indexOf(loss)] = option;
        ({ least, second, owners } = rankCosts(chosen, size));
        improved = true;
      }
      yield 0.9;
    }
  }
}

/** For each cluster: its least cost among the chosen, which of them gives it, and the next least. */
function rankCosts(chosen, size) {
  const least = new Array(size).fill(UNSERVED);
  const second = least.slice();
  const owners = new Array(size).fill(0);
  chosen.forEach(({ costs }, owner) => {
    for (let i = 0; i < size; i++) {
      const cost = costs[i];
      if (cost >= second[i]) continue;
      if (cost < least[i]) {
        second[i] = least[i];
        least[i] = cost;
        owners[i] = owner;
      } else second[i] = cost;
    }
  });
  return { least, second, owners };
}
