// Picks the colors of a drawing's areas from among its flat pixels.
import { channelGap, meanRgb } from '../raster.js';
import { nearestTone, toneDistance, toneOf } from './tones.js';

const MAX_FILLS = 48;
const MAX_HEAPS = 2 * MAX_FILLS;
const MIN_SPACING = 11;
// How far noise carries a tone, for each level that a pixel differs from those around it.
const SCATTER = 0.6;

/** A survey's group of pixels, with its tone. */
export const toInk = (group) => ({ ...group, ...toneOf(group.pixel) });

/** The inks of a survey's `flats`, most used first. */
export function* pickFills(flats) {
  const groups = flats.filter(({ count }) => count > 1).map(toInk);
  // Shaded art has endless colors, so its inks are spaced more widely.
  for (let spacing = MIN_SPACING; ; spacing *= 1.35) {
    const heaps = yield* heapUp(groups, spacing);
    if (!heaps) continue;
    const inks = [];
    for (const heap of heaps) {
      if (!isNoise(heap, inks)) inks.push(heap);
      yield 1;
    }
    if (inks.length <= MAX_FILLS) return inks;
  }
}

/** Joins each group to a larger one of much the same color. Null if too many are left. */
function* heapUp(groups, spacing) {
  const heaps = [];
  for (let i = 0; i < groups.length; i++) {
    const group = groups[i];
    const heap = heaps[nearestTone(heaps, group)];
    const isAlike =
      heap &&
      (channelGap(heap.pixel, group.pixel) < spacing ||
        toneDistance(heap, group) < SCATTER * (heap.roughness + group.roughness));
    if (isAlike) heap.parts.push(group);
    else if (heaps.push({ ...group, parts: [group] }) > MAX_HEAPS) return null;
    if ((i & 63) === 0) yield 0;
  }
  return heaps.map(sumUp).sort((first, second) => second.count - first.count);
}

/** A heap as one ink. Its calmest pixels have the truest color. */
function sumUp({ parts }) {
  const total = (valueOf) => parts.reduce((sum, part) => sum + valueOf(part), 0);
  const trustIn = ({ count, roughness }) => count / (1 + roughness) ** 2;
  const channel = (shift) => total((part) => trustIn(part) * ((part.pixel >> shift) & 255));
  const count = total((part) => part.count);
  return toInk({
    pixel: meanRgb(channel(16), channel(8), channel(0), total(trustIn)),
    count,
    roughness: total((part) => part.count * part.roughness) / count,
  });
}

/** Whether so few pixels could be just the JPEG ripple or the soft edge of an ink. */
function isNoise(heap, inks) {
  const { count, roughness } = heap;
  const rippleOf = (ink) => ink.count * Math.exp(-toneDistance(ink, heap) / (SCATTER * roughness));
  return count <= roughness / 4 || inks.some((ink) => count < rippleOf(ink));
}
