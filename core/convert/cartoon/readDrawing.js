// A picture understood as a drawing: its inks, and which of them each pixel stands for.
import { channelGap } from '../raster.js';
import { findInks } from './findInks.js';
import { nearestBlend, nearestTone, toneDistance, toneOf } from './tones.js';

// Inks are numbered from 1.
export const NO_INK = 0;
const MAX_BLUR = 5;
const BLEND_GAP = 8;
const PURE_DISTANCE = 20;

/** `isFlat` is false for a photo that the user wants as a cartoon. */
export function* readDrawing(raster, { isFlat }) {
  const { width, pixels } = raster;
  const inks = yield* findInks(raster, isFlat);
  const known = new Uint8Array(1 << 18);

  function inkOf(pixel) {
    if (pixel >= 0) return NO_INK;
    const key = ((pixel >> 2) & 0x3f) | ((pixel >> 4) & 0xfc0) | ((pixel >> 6) & 0x3f000);
    return (known[key] ||= explain(toneOf((pixel & 0xfcfcfc) | 0x20202)) + 1);
  }

  /** The grey between black and white is one of those two, though an orange may be nearer. */
  function explain(tone) {
    const nearest = nearestTone(inks, tone);
    const distance = isFlat ? toneDistance(tone, inks[nearest]) : 0;
    const pair = distance > PURE_DISTANCE && nearestBlend(tone, inks, distance / 2);
    return pair ? inks.indexOf(pair[nearestTone(pair, tone)]) : nearest;
  }

  /** Walks from a pixel for as long as the color keeps moving away from its own. */
  function endOfSlope(at, step) {
    const pixel = pixels[at];
    let end = pixel;
    for (let steps = 1, gap = 0; steps <= MAX_BLUR; steps++) {
      const next = pixels[at + steps * step];
      const nextGap = next < 0 ? channelGap(pixel, next) : 0;
      // JPEG overshoots at the end of a slope, and then falls back a little to the true color.
      if (nextGap < gap + 3) return nextGap * 2 > gap ? next : end;
      end = next;
      gap = nextGap;
    }
    return end;
  }

  /** Like `inkOf`, but a blend between two inks goes to the nearer, not to a third that it resembles. */
  function trueInkAt(at) {
    const pixel = pixels[at];
    let source = pixel;
    let widest = 0;
    for (let step = 1; step <= width; step += width - 1 || 1) {
      const before = endOfSlope(at, -step);
      const gapBefore = channelGap(pixel, before);
      if (gapBefore < BLEND_GAP) continue;
      const after = endOfSlope(at, step);
      const gapAfter = channelGap(pixel, after);
      const across = channelGap(before, after);
      if (gapAfter >= BLEND_GAP && across > Math.max(gapBefore, gapAfter, widest)) {
        widest = across;
        source = gapBefore < gapAfter ? before : after;
      }
    }
    return inkOf(source);
  }

  return { inks: [null, ...inks], inkOf, trueInkAt, isFlat };
}
