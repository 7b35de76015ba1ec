// Finds the nearest of a list of colors by CIEDE2000. The answer is always that of trying them all.
import { squaredDifference } from './ciede2000.js';
import { hexToLab, rgbToLab } from './lab.js';
import {
  CHROMA_STEPS,
  HUE_GAIN,
  LIGHTNESS_STEPS,
  lightnessScale,
  REACH,
  reachKey,
  ROUNDING_SLACK,
  STRETCH_GAIN,
} from './lowerBound.js';

const { sqrt } = Math;
// Keeps a and b positive, so that cutting off their fractions always rounds the same way.
const CHROMA_OFFSET = 128;
const SLOTS = 1 << 15;

/**
 * `nearest(0xRRGGBB)`, which gives one of `colors` (anything with a `hex`; at least one). Of two
 * that are equally near it gives the earlier. Recent answers are remembered.
 */
export function createMatcher(colors) {
  const beads = colors
    .map((color, rank) => ({ color, rank, lab: hexToLab(color.hex) }))
    .sort((first, second) => first.lab.l - second.lab.l);
  const labs = beads.map(({ lab }) => lab);
  const ls = labs.map(({ l }) => (l * LIGHTNESS_STEPS) | 0);
  const as = labs.map(({ a }) => ((a + CHROMA_OFFSET) * CHROMA_STEPS) | 0);
  const bs = labs.map(({ b }) => ((b + CHROMA_OFFSET) * CHROMA_STEPS) | 0);
  const chromas = labs.map(({ chroma }) => (chroma * CHROMA_STEPS) | 0);
  const keys = labs.map(reachKey);
  const reachesByKey = new Array(REACH.length).fill(null);
  const darkerThan = countBelowEachStep(ls);
  const lastStep = darkerThan.length - 1;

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
    const chroma = (lab.chroma * CHROMA_STEPS) | 0;
    const key = reachKey(lab);
    const end = darkerThan[l + span < lastStep ? l + span + 1 : lastStep];
    const reaches = (reachesByKey[key] ??= keys.map((other) => REACH[key + other]));
    // Without a JIT, a local is much quicker to read than a variable of the closure.
    const beadAs = as;
    const beadBs = bs;
    for (let i = l > span ? darkerThan[l - span] : 0; i < end; i++) {
      const da = beadAs[i] - a;
      const db = beadBs[i] - b;
      const plain = da * da + db * db;
      if (plain > limit * reaches[i]) continue;
      const dl = ls[i] - l;
      const room = (limit - ((dl * dl * lightnessWeight) >> 8)) * reaches[i];
      if (plain > room || i === guess) continue;
      const pair = key + keys[i];
      const dc = chromas[i] - chroma;
      // Less the most that rounding can have added.
      const hue = plain - dc * dc - (plain >> 5) - 200;
      const stretchGain = STRETCH_GAIN[(chromas[i] + chroma) >> 5];
      if (plain + ((da * da) >> 4) * stretchGain + (hue >> 4) * HUE_GAIN[pair] > room) continue;
      const squared = squaredDifference(lab, labs[i]);
      if (squared < least || (squared === least && beads[i].rank < beads[best].rank)) {
        best = i;
        least = squared;
        const nearer = sqrt(least) * LIGHTNESS_STEPS + ROUNDING_SLACK;
        limit = ((nearer * nearer) | 0) + 1;
      }
    }
    return best;
  }

  // The last answer in a small box of the RGB cube, or else in its wider region, is a good guess.
  const guesses = new Int16Array(SLOTS).fill(-1);
  const regionGuesses = guesses.slice();
  const asked = new Int32Array(SLOTS).fill(-1);
  const answers = new Int16Array(SLOTS);
  const sorted = beads.map(({ color }) => color);
  let last = 0;

  return function nearest(rgb) {
    const slot = (rgb ^ (rgb >> 5) ^ (rgb >> 12)) & (SLOTS - 1);
    if (asked[slot] !== rgb) {
      const box = ((rgb >> 9) & 0x7c00) | ((rgb >> 6) & 0x3e0) | ((rgb >> 3) & 0x1f);
      const region = box & 0x739c;
      let guess = guesses[box];
      if (guess < 0) guess = regionGuesses[region];
      if (guess < 0) guess = last;
      last = answers[slot] = guesses[box] = regionGuesses[region] = search(rgbToLab(rgb), guess);
      asked[slot] = rgb;
    }
    return sorted[answers[slot]];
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
