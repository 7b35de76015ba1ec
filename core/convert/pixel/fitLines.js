// Fits evenly spaced lines to an edge profile, and says how well they explain it.

const { abs, max, min, round } = Math;
const STEPS_PER_PIXEL = 8;

/**
 * The guess refined, with:
 * - `fit`: 1 if every edge lies on a line, 0 if no more do than by chance;
 * - `spread`: how far from its line an edge reaches, in pixels;
 * - `lineCount`: how many lines have an edge, of those from `firstLine` to `lastLine`.
 */
export function fitLines(profile, peaks, guess) {
  const { pitch, offset } = refine(peaks, refine(peaks, guess));
  const edgesAt = new Array(Math.ceil((pitch / 2) * STEPS_PER_PIXEL) + 1).fill(0);
  const peaksAt = edgesAt.slice();
  const placesAt = edgesAt.slice();
  for (let at = 1; at < profile.length; at++) {
    const lines = (at - offset) / pitch;
    const gap = (abs(lines - round(lines)) * pitch * STEPS_PER_PIXEL + 0.5) | 0;
    edgesAt[gap] += profile[at];
    peaksAt[gap] += peaks[at];
    placesAt[gap]++;
  }
  const { fit } = concentration(edgesAt, placesAt, pitch);
  const { fit: peakFit, spread } = concentration(peaksAt, placesAt, pitch);
  return { pitch, offset, fit, peakFit, spread, ...usedLines(peaks, { pitch, offset, spread }) };
}

export const usedShare = ({ lineCount, firstLine, lastLine }) =>
  lineCount / (lastLine - firstLine + 1);

/** Least squares through the edges that lie near a line. */
function refine(peaks, { pitch, offset }) {
  const reach = min(pitch * 0.4, max(1.2, pitch * 0.2));
  let [total, sumN, sumX, sumNN, sumNX] = [0, 0, 0, 0, 0];
  for (let x = 0; x < peaks.length; x++) {
    const weight = peaks[x];
    if (weight === 0) continue;
    const n = round((x - offset) / pitch);
    if (abs(offset + n * pitch - x) > reach) continue;
    total += weight;
    sumN += weight * n;
    sumX += weight * x;
    sumNN += weight * n * n;
    sumNX += weight * n * x;
  }
  const slope = (total * sumNX - sumN * sumX) / (total * sumNN - sumN * sumN);
  if (!(abs(slope / pitch - 1) < 0.1)) return { pitch, offset };
  return { pitch: slope, offset: (sumX - slope * sumN) / total };
}

/** Finds the distance from the lines within which edges most outnumber what chance would give. */
function concentration(edgesAt, placesAt, pitch) {
  const sum = (values) => values.reduce((total, value) => total + value, 0);
  const [allEdges, allPlaces] = [sum(edgesAt), sum(placesAt)];
  const widest = min(pitch * 0.3, 0.45 + pitch * 0.1) * STEPS_PER_PIXEL;
  let best = { lead: 0, fit: 0, spread: 0 };
  for (let gap = 0, share = 0, chance = 0; gap <= widest; gap++) {
    share += edgesAt[gap] / allEdges;
    chance += placesAt[gap] / allPlaces;
    const lead = share - chance;
    if (lead > best.lead) best = { lead, fit: lead / (1 - chance), spread: gap / STEPS_PER_PIXEL };
  }
  return best;
}

function usedLines(peaks, { pitch, offset, spread }) {
  const faintest = peaks.reduce((most, value) => max(most, value), 0) / 25;
  const lines = new Set();
  for (let at = 0; at < peaks.length; at++) {
    if (peaks[at] <= faintest) continue;
    const line = round((at - offset) / pitch);
    if (abs(offset + line * pitch - at) <= spread + 0.1) lines.add(line);
  }
  return { lineCount: lines.size, firstLine: min(...lines), lastLine: max(...lines) };
}
