// Finds the nearest of a list of colors by CIEDE2000. The answer is always that of trying them all.
import { squaredDifference } from './ciede2000.js';
import { hexToLab, rgbToLab } from './lab.js';
import {
  CHROMA_STEPS,
  LIGHTNESS_STEPS,
  lightnessScale,
  REACH,
  reachKey,
  ROUNDING_SLACK,
} from './lowerBound.js';

const { sqrt } = Math;
// Keeps a and b positive, so that cutting off their fractions always rounds the same way.
const CHROMA_OFFSET = 128;

/**
 * `nearest(0xRRGGBB)`, which gives one of `colors` (anything with a `hex`; at least one). Of two
 * that are equally near it gives the earlier. Answers are remembered for the matcher's life.
 */
export function createMatcher(colors) {
  const beads = colors
    .map((color, rank) => ({ color, rank, lab: hexToLab(color.hex) }))
    .sort((first, second) => first.lab.l - second.lab.l);
  const labs = beads.map(({ lab }) => lab);
  const ls = labs.map(({ l }) => (l * LIGHTNESS_STEPS) | 0);
  const as = labs.map(({ a }) => ((a + CHROMA_OFFSET) * CHROMA_STEPS) | 0);
  const bs = labs.map(({ b }) => ((b + CHROMA_OFFSET) * CHROMA_STEPS) | 0);
  const keys = labs.map(reachKey);
  const darkerThan = countBelowEachStep(ls);
  const lastStep = darkerThan.length - 1;
  const reach = REACH;

  /** Starts from a guess, and measures only the beads that the lower bound cannot rule out. */
  function search(lab, guess) {
    let best = guess;
    let least = squaredDifference(lab, labs[guess]);
    const distance = sqrt(least);
    const scale = lightnessScale(lab.l, distance);
    const radius = distance * LIGHTNESS_STEPS + ROUNDING_SLACK;
    const lightnessWeight = (256 / (scale * scale)) | 0;
    const span = ((radius * scale) | 0) + 1;
    let limit = ((radius * radius) | 0) + 1;

    const l = (lab.l * LIGHTNESS_STEPS) | 0;
    const a = ((lab.a + CHROMA_OFFSET) * CHROMA_STEPS) | 0;
    const b = ((lab.b + CHROMA_OFFSET) * CHROMA_STEPS) | 0;
    const key = reachKey(lab);
    const end = darkerThan[l + span < lastStep ? l + span + 1 : lastStep];
    for (let i = l > span ? darkerThan[l - span] : 0; i < end; i++) {
      const da = as[i] - a;
      const db = bs[i] - b;
      const dl = ls[i] - l;
      const room = limit - ((dl * dl * lightnessWeight) >> 8);
      if (da * da + db * db > room * reach[key + keys[i]] || i === guess) continue;
      const squared = squaredDifference(lab, labs[i], least);
      if (squared < least || (squared === least && beads[i].rank < beads[best].rank)) {
        best = i;
        least = squared;
        const nearer = sqrt(least) * LIGHTNESS_STEPS + ROUNDING_SLACK;
        limit = ((nearer * nearer) | 0) + 1;
      }
    }
    return best;
  }

  const answers = new Map();
  // The last answer in each small box of the RGB cube is a good guess for the next color in it.
  const guesses = new Int16Array(1 << 15).fill(-1);
  let last = 0;

  return function nearest(rgb) {
    let color = answers.get(rgb);
    if (color === undefined) {
      const box = ((rgb >> 9) & 0x7c00) | ((rgb >> 6) & 0x3e0) | ((rgb >> 3) & 0x1f);
      const guess = guesses[box];
      last = guesses[box] = search(rgbToLab(rgb), guess < 0 ? last : guess);
      color = beads[last].color;
      answers.set(rgb, color);
    }
    return color;
  };
}

function countBelowEachStep(sortedSteps) {
  const counts = [];
  for (let step = 0, count = 0; step <= 100 * LIGHTNESS_STEPS + 1; step++) {
    while (count < sortedSteps.length && sortedSteps[count] < step) count++;
    counts.push(count);
  }
  return counts;
}
