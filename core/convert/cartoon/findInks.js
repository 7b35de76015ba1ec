// Finds the colors that flat art was drawn with, apart from the blends along its edges.
import { channelGap, lumaOf } from '../raster.js';
import { between } from '../stages.js';
import { survey } from './survey.js';
import { nearestBlend, toneOf } from './tones.js';

const POINTS = 30000;
const PHOTO_POINTS = 8000;
const MAX_FILLS = 48;
const MAX_LINES = 12;
const MIN_SPACING = 11;

/** Each ink as its `pixel` and tone. There is at least one. */
export function* findInks(raster, isFlat) {
  // A photo has few flat areas, so all of it counts.
  const surveying = isFlat
    ? survey(raster, POINTS, { findLines: true })
    : survey(raster, PHOTO_POINTS, { flatGap: 255 });
  const { flats, lines } = yield* between(0, 0.8, surveying);
  let inks = null;
  // Shaded art has endless colors, so its inks are spaced more widely.
  for (let spacing = MIN_SPACING; !inks; spacing *= 1.35)
    inks = yield* pickFills(flats, spacing, isFlat);

  // A thin line has no flat middle. Its truest color is its darkest, so those are tried first.
  const fillCount = inks.length;
  const fewest = Math.max(3, lines.reduce((sum, { count }) => sum + count, 0) / 100);
  const common = lines.filter(({ count }) => count >= fewest);
  for (const group of common.sort((first, second) => lumaOf(first.pixel) - lumaOf(second.pixel))) {
    const isNew = inks.every((ink) => channelGap(ink.pixel, group.pixel) > 48);
    if (isNew && !nearestBlend(toneOf(group.pixel), inks, 24))
      inks.push({ ...toInk(group), isLine: true });
    if (inks.length === fillCount + MAX_LINES) break;
    yield 1;
  }
  if (inks.length > 0) return inks;
  return [toInk(flats[0] ?? lines[0] ?? { pixel: 0 })];
}

const toInk = ({ pixel, count }) => ({ pixel, count, ...toneOf(pixel) });

function* pickFills(flats, spacing, isFlat) {
  const inks = [];
  for (let i = 0; i < flats.length && flats[i].count > 1; i++) {
    const group = flats[i];
    const { pixel, count } = group;
    const roughness = isFlat ? group.roughness : 0;
    // The ripples and halos of a JPEG are rare, rough, and near the ink that they come from.
    const isDoubtful = roughness > 2.5;
    const isKnown = inks.some(
      (ink) =>
        channelGap(ink.pixel, pixel) < spacing + (isDoubtful && count * 6 < ink.count ? 26 : 0),
    );
    if (!isKnown && !(roughness > 5 && nearestBlend(toneOf(pixel), inks, 10))) {
      if (inks.push(toInk(group)) > MAX_FILLS) return null;
    }
    if ((i & 63) === 0) yield 0.9;
  }
  return inks;
}
