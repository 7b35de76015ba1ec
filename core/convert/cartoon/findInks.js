// Finds the colors that flat art was drawn with, apart from the blends along its edges.
import { channelGap, lumaOf } from '../raster.js';
import { between } from '../stages.js';
import { pickFills, toInk } from './pickFills.js';
import { survey } from './survey.js';
import { nearestBlend, toneOf } from './tones.js';

const POINTS = 30000;
const PHOTO_POINTS = 8000;
const MAX_LINES = 12;
// Wide enough for JPEG ripple, which leaves a small area no calm pixel.
const FLAT_GAP = 20;

/** Each ink as its `pixel` and tone. There is at least one. */
export function* findInks(raster, isFlat) {
  // A photo has few flat areas, so all of it counts.
  const surveying = isFlat
    ? survey(raster, POINTS, { flatGap: FLAT_GAP, findLines: true })
    : survey(raster, PHOTO_POINTS, { flatGap: 255 });
  const { flats, lines } = yield* between(0, 0.8, surveying);
  const inks = yield* between(0.8, 1, pickFills(isFlat ? flats : flats.map(asCalm)));

  // A thin line has no flat middle. Its truest color is its darkest, so those are tried first.
  const fillCount = inks.length;
  const fewest = Math.max(3, lines.reduce((sum, { count }) => sum + count, 0) / 100);
  const common = lines.filter(({ count }) => count >= fewest);
  for (const group of common.sort((first, second) => lumaOf(first.pixel) - lumaOf(second.pixel))) {
    const isNew = inks.every((ink) => channelGap(ink.pixel, group.pixel) > 48);
    if (isNew && !nearestBlend(toneOf(group.pixel), inks, 32))
      inks.push({ ...toInk(group), isLine: true });
    if (inks.length === fillCount + MAX_LINES) break;
    yield 1;
  }
  if (inks.length > 0) return inks;
  return [toInk(flats[0] ?? lines[0] ?? { pixel: 0 })];
}

const asCalm = (group) => ({ ...group, roughness: 0 });
