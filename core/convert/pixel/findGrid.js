// Finds the grid of enlarged pixel art: any scale, with margins, JPEG noise or ruled lines.
import { between } from '../stages.js';
import { edgeProfile, peaksOf, rulingOf } from './edgeProfile.js';
import { fitLines } from './fitLines.js';
import { findPeriods } from './periods.js';

const MIN_CELLS = 4;
const MIN_FIT = 0.5;
const CLEAN_FIT = 0.85;
const CHART_FIT = 0.7;
const MIN_CHART_PITCH = 9;
// Old consoles had pixels that are not square.
const MAX_STRETCH = 1.35;

/** `{across, down, isSure}` with the lines of each axis, or null if the picture shows no grid. */
export function* findGrid(raster) {
  const across = yield* between(0, 0.3, edgeProfile(raster, true));
  const down = yield* between(0.3, 0.6, edgeProfile(raster, false));
  const grid = yield* between(0.6, 0.8, bestGrid(across.strengths, down.strengths));
  if (grid?.isSure && Math.min(grid.across.fit, grid.down.fit) > CLEAN_FIT) return grid;

  // The codes printed in a bead chart's cells are edges off the grid, so look at the ruling alone.
  const ruled = yield* between(0.8, 1, bestGrid(rulingOf(across.hits), rulingOf(down.hits)));
  const isChart =
    ruled?.isSure &&
    Math.min(ruled.across.fit, ruled.down.fit) > CHART_FIT &&
    ruled.across.pitch > MIN_CHART_PITCH;
  return isChart ? ruled : grid;
}

function* bestGrid(acrossProfile, downProfile) {
  const acrosses = yield* between(0, 0.5, candidateLines(acrossProfile));
  if (acrosses.length === 0) return null;
  const downs = yield* between(0.5, 1, candidateLines(downProfile));

  const grids = acrosses
    .flatMap((across) => downs.map((down) => ({ across, down })))
    .filter((grid) => stretchOf(grid) < MAX_STRETCH);
  if (grids.length === 0) return null;
  const fitOf = (grid) =>
    (grid.across.peakFit + grid.down.peakFit) * (stretchOf(grid) < 1.03 ? 1 : 0.95);
  // Half the true pitch explains the edges just as well, so of the good fits take the widest.
  const good = 0.93 * Math.max(...grids.map(fitOf));
  const area = ({ across, down }) => across.pitch * down.pitch;
  const grid = grids
    .filter((other) => fitOf(other) >= good)
    .reduce((widest, other) => (area(other) > area(widest) ? other : widest));
  return { ...grid, isSure: isConvincing(grid) };
}

const stretchOf = ({ across, down }) =>
  Math.max(across.pitch / down.pitch, down.pitch / across.pitch);

function* candidateLines(profile) {
  const peaks = peaksOf(profile);
  if (!peaks.some(Boolean)) return [];
  const candidates = [];
  for (const guess of yield* findPeriods(peaks, peaks.length / MIN_CELLS)) {
    const lines = fitLines(profile, peaks, guess);
    if (lines.peakFit >= MIN_FIT && lines.lineCount >= 3) candidates.push(lines);
    yield 1;
  }
  return candidates;
}

/** A flag or a logo has a few straight edges that fit some grid by luck. Pixel art has many. */
function isConvincing({ across, down }) {
  const both = (measure) => (measure(across) + measure(down)) / 2;
  const lineCount = both((lines) => lines.lineCount);
  const used = lineCount / both(({ firstLine, lastLine }) => lastLine - firstLine + 1);
  const fit = both((lines) => lines.fit);
  const peakFit = both((lines) => lines.peakFit);
  if (lineCount < 5 || used < 0.5) return false;
  return lineCount < 9 ? fit > CLEAN_FIT : fit > 0.55 && peakFit > 0.7;
}
