// Which ink a dark line was drawn in.
import { levelOf } from '../raster.js';
import { NO_INK } from './readDrawing.js';
import { distanceToBlend, toneOf } from './tones.js';

// In pixels. A line thinner than this is nowhere its full color.
const SOLID_THICKNESS = 3;
const MIN_HAIRLINE_DEPTH = 40;
// The least share of its darkest pixel that a line's ink covers: at one pixel thick, and at more.
const MIN_HAIRLINE_COVER = 0.25;
const MIN_THIN_LINE_COVER = 0.45;
const OPAQUE = 0xff000000;

/**
 * The ink of the dip that a scan found `at` a pixel, between the pixels `before` and `after`, or
 * NO_INK if no ink explains it.
 */
export function lineInk(pixels, { inks, inkOf }, { at, sideStep, length, depth, before, after }) {
  let core = pixels[at];
  let coreLevel = levelOf(core);
  const groundLevel = coreLevel + depth;
  const half = groundLevel - (depth >> 1);
  let thickness = 0;
  // The scan may only have touched the line's soft edge, so look to each side.
  for (let offset = -2; offset <= 2; offset++) {
    const pixel = pixels[at + offset * sideStep];
    const level = levelOf(pixel);
    if (level <= half) thickness++;
    if (level < coreLevel) {
      core = pixel;
      coreLevel = level;
    }
  }
  // Against transparency a thin line fades in alpha, and keeps its color.
  if (Math.min(length, thickness) >= SOLID_THICKNESS || (before | after) >= 0) {
    const ink = inkOf(core | OPAQUE);
    if (inks[ink].luma <= half) return ink;
  }
  if (depth < MIN_HAIRLINE_DEPTH) return NO_INK;
  const cover = Math.min(length, thickness) > 1 ? MIN_THIN_LINE_COVER : MIN_HAIRLINE_COVER;
  return hairlineInk(inks, toneOf(core), {
    groundLuma: groundLevel,
    ground: toneOf(meanOf(before, after)),
    cover,
  });
}

/** The mean of two pixels, or the one that is not transparent. */
function meanOf(first, second) {
  if ((first & second) >= 0) return Math.min(first, second);
  return ((first & 0xfefefe) >> 1) + ((second & 0xfefefe) >> 1);
}

/** The ink that, thinned with the ground, best gives the core's tone. Dark inks are the likelier. */
function hairlineInk(inks, core, { groundLuma, ground, cover }) {
  const darkest = groundLuma - (groundLuma - core.luma) / cover;
  let best = NO_INK;
  let least = Infinity;
  for (let ink = 1; ink < inks.length; ink++) {
    const { luma } = inks[ink];
    if (luma < darkest || luma > (core.luma + groundLuma) / 2) continue;
    const misfit = distanceToBlend(core, ground, inks[ink]) + luma / 8;
    if (misfit < least) {
      best = ink;
      least = misfit;
    }
  }
  return best;
}
