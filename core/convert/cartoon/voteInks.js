// Gives each cell the ink that covers most of it, so that no cell is a blend.
import { NO_INK } from './readDrawing.js';

const MAX_SAMPLES_A_SIDE = 7;
const MIN_SAMPLES_A_SIDE = 3;
const SAMPLES = 90000;
const SURE_SHARE = 0.7;

/**
 * For each cell its `winners` and `runnersUp`, with the share that the latter covers, and for each
 * ink its area in cells and the number of cells that it fills.
 */
export function* voteInks(raster, { inks, inkOf, trueInkAt }, { rect, width, height }) {
  const { pixels, width: stride } = raster;
  const cellCount = width * height;
  const wanted = Math.min(MAX_SAMPLES_A_SIDE, Math.sqrt(SAMPLES / cellCount) | 0);
  const perSide = Math.max(MIN_SAMPLES_A_SIDE, wanted);
  const total = perSide * perSide;
  const xs = spread(rect.x, rect.width, width * perSide);
  const rowStarts = spread(rect.y, rect.height, height * perSide).map((y) => y * stride);
  // A soft edge can cover the whole of a small cell.
  const sureVotes = rect.width / width < 4 ? Infinity : total * SURE_SHARE;

  const winners = new Uint8Array(cellCount);
  const runnersUp = new Uint8Array(cellCount);
  const runnerUpShares = new Float32Array(cellCount);
  const areas = inks.map(() => 0);
  const filled = areas.slice();
  const votes = new Uint8Array(inks.length);
  const lastSeenAt = areas.slice();

  for (let row = 0, cell = 0; row < height; row++) {
    const top = row * perSide;
    for (let left = 0; left < xs.length; left += perSide, cell++) {
      let first = NO_INK;
      let second = NO_INK;
      let last = 0;
      let ink = NO_INK;
      let clear = 0;
      for (let j = top, bottom = top + perSide; j < bottom; j++) {
        const rowStart = rowStarts[j];
        for (let i = left, right = left + perSide; i < right; i++) {
          const at = rowStart + xs[i];
          const pixel = pixels[at];
          if (pixel !== last) lastSeenAt[(ink = inkOf((last = pixel)))] = at;
          if (ink === NO_INK) clear++;
          else if (ink === first) votes[ink]++;
          else if (++votes[ink] > votes[first]) {
            second = first;
            first = ink;
          } else if (votes[ink] > votes[second]) second = ink;
        }
      }
      const most = votes[first];
      areas[first] += most;
      areas[second] += votes[second];
      if (most === total) filled[first]++;
      if (clear * 2 > total) second = first;
      else winners[cell] = most < sureVotes ? confirm(first, left, top) : first;
      runnersUp[cell] = second;
      runnerUpShares[cell] = votes[second] / total;
      if (most === total) votes[first] = 0;
      else votes.fill(0);
    }
    yield row / height;
  }

  /** The ink, unless every sample of it in the cell is really a blend of others. */
  function confirm(ink, left, top) {
    const other = trueInkAt(lastSeenAt[ink]);
    for (let sample = 0; other !== ink && sample < total; sample++) {
      const at = rowStarts[top + ((sample / perSide) | 0)] + xs[left + (sample % perSide)];
      if (inkOf(pixels[at]) === ink && trueInkAt(at) === ink) return ink;
    }
    return other;
  }

  return {
    winners,
    runnersUp,
    runnerUpShares,
    areas: areas.map((count) => count / total),
    filled,
  };
}

const spread = (start, length, count) =>
  Array.from({ length: count }, (_, i) => (start + ((i + 0.5) * length) / count) | 0);
