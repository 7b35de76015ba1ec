// Finds the grid of enlarged pixel art: any scale, with margins, JPEG noise or ruled lines.
import { between, createStage } from '../stages.js';
import { edgeProfile, peaksOf, rulingOf } from './edgeProfile.js';
import { fitLines, usedShare } from './fitLines.js';
import { findPeriods } from './periods.js';

const MIN_CELLS = 4;
const MIN_FIT = 0.5;
const CLEAN_FIT = 0.85;
const SQUARE = 1.03;
// Old consoles had pixels that are not square.
const MAX_STRETCH = 1.35;

/** `{across, down}` with the lines of each axis, or null if the picture shows no grid. */
export function* findGrid(raster) {
  const axes = [true, false].map((across) => createStage(() => edgeProfile(raster, across)));
  const grid = yield* between(0, 0.8, bestGrid(axes, allEdges));
  if (grid && Math.min(grid.across.fit, grid.down.fit) > CLEAN_FIT) return grid;

  // The codes printed in a bead chart's cells are edges off the grid, so look at the ruling alone.
  const ruled = yield* between(0.8, 1, bestGrid(axes, rulingOf));
  return ruled && isChart(ruled) ? { ...ruled, isChart: true } : grid;
}

const allEdges = ({ strengths }) => strengths;

const isChart = (grid) =>
  stretchOf(grid) < SQUARE &&
  [grid.across, grid.down].every(
    (lines) =>
      lines.pitch > 9 && lines.fit > 0.7 && lines.lineCount >= 10 && usedShare(lines) > 0.9,
  );

function* bestGrid([scanAcross, scanDown], edgesOf) {
  const acrosses = yield* between(0, 0.5, candidateLines(scanAcross, edgesOf));
  // Most pictures end here, and are never scanned the other way.
  if (acrosses.length === 0) return null;
  const downs = yield* between(0.5, 1, candidateLines(scanDown, edgesOf));

  const grids = acrosses
    .flatMap((across) => downs.map((down) => ({ across, down })))
    .filter((grid) => stretchOf(grid) < MAX_STRETCH);
  if (grids.length === 0) return null;
  const fitOf = (grid) =>
    (grid.across.peakFit + grid.down.peakFit) * (stretchOf(grid) < SQUARE ? 1 : 0.95);
  // Half the true pitch explains the edges just as well, so of the good fits take the widest.
  const good = 0.93 * Math.max(...grids.map(fitOf));
  const area = ({ across, down }) => across.pitch * down.pitch;
  const grid = grids
    .filter((other) => fitOf(other) >= good)
    .reduce((widest, other) => (area(other) > area(widest) ? other : widest));
  return isConvincing(grid) ? grid : null;
}

const stretchOf = ({ across, down }) =>
  Math.max(across.pitch / down.pitch, down.pitch / across.pitch);

function* candidateLines(scan, edgesOf) {
  const profile = edgesOf(yield* between(0, 0.6, scan()));
  const peaks = peaksOf(profile);
  const candidates = [];
  for (const guess of yield* between(0.6, 1, findPeriods(peaks, peaks.length / MIN_CELLS))) {
    const lines = fitLines(profile, peaks, guess);
    if (lines.peakFit >= MIN_FIT && lines.lineCount >= 3) candidates.push(lines);
    yield 1;
  }
  return candidates;
}

/** A flag or a logo has a few straight edges that fit some grid by luck. Pixel art has many. */
function isConvincing(grid) {
  const both = (measure) => (measure(grid.across) + measure(grid.down)) / 2;
  const lineCount = both((lines) => lines.lineCount);
  const used = both(usedShare);
  const fit = both((lines) => lines.fit);
  if (lineCount < 5 || used < 0.5) return false;
  if (stretchOf(grid) > SQUARE) return fit > 0.95 && used > 0.7;
  if (lineCount < 9 || used < 0.75 || grid.across.pitch < 2.5) return fit > CLEAN_FIT;
  return fit > 0.55 && both((lines) => lines.peakFit) > 0.7;
}
