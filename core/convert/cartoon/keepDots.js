// An eye or a seed smaller than a cell wins no vote. This gives each such dot one bead.
import { channelGap, neighborOffsets } from '../raster.js';
import { NO_INK } from './readDrawing.js';
import { distanceToBlend } from './tones.js';

const MIN_AREA = 0.25;
const MAX_CELLS = 6;
const MIN_CONTRAST = 56;
// Along an edge, JPEG leaves specks of up to this many pixels in any color.
const SPECK_PIXELS = 8;

/** Paints the dots into `cells`, a copy of the vote's winners. */
export function* keepDots(cells, { winners, runnersUp, runnerUpShares }, inks, { rect, width }) {
  const around = neighborOffsets(width);
  const speckArea = SPECK_PIXELS * (width / rect.width) ** 2;
  const seen = new Uint8Array(cells.length);
  for (let start = 0; start < cells.length; start++) {
    if ((start & 511) === 0) yield start / cells.length;
    const ink = runnersUp[start];
    if (ink === NO_INK || seen[start]) continue;
    const ground = inks[winners[start]];
    if (ground && channelGap(ground.pixel, inks[ink].pixel) < MIN_CONTRAST) continue;

    const patch = [start];
    const neighbors = new Set();
    seen[start] = 1;
    let area = 0;
    let middle = start;
    for (const cell of patch) {
      area += runnerUpShares[cell];
      if (runnerUpShares[cell] > runnerUpShares[middle]) middle = cell;
      for (let side = 0; side < 8; side++) {
        const next = cell + around[side];
        if (winners[next]) neighbors.add(winners[next]);
        if (runnersUp[next] === ink && !seen[next]) {
          seen[next] = 1;
          patch.push(next);
        }
      }
    }
    if (area < MIN_AREA || patch.length > MAX_CELLS || neighbors.has(ink)) continue;
    if (neighbors.size > 1 && runnerUpShares[middle] < speckArea) continue;
    const isBlend =
      ground && [...neighbors].some((other) => distanceToBlend(inks[ink], ground, inks[other]) < 8);
    if (!isBlend) cells[middle] = ink;
  }
}
