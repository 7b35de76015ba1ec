// Tells a drawing from a photo: a drawing keeps to a few exact colors, with edges between them.
// JPEG ripple hides how flat its areas are, but not that their pixels crowd around those colors.
import { channelGap, CLEAR_LEVEL, levelOf } from '../raster.js';
import { between } from '../stages.js';
import { spreadOver, survey } from './survey.js';

const POINTS = 2500;
const GROUND_GAP = 10;
const SAME_INK_GAP = 7;
const NEW_INK_GAP = 28;
const EDGE_REACHES = [5, 2];
const EDGE_CONTRAST = 40;
const [NARROW, WIDE] = [2, 12];

/** The log of the odds that the picture is a drawing. The weights were fitted to real pictures. */
export function* flatnessOf(raster) {
  const { flats } = yield* between(0, 0.5, survey(raster, POINTS));
  // A plain ground says nothing about the subject that stands on it.
  const ground = raster.pixels[0] < 0 && flats[0];
  const isSubject = (pixel) => !ground || channelGap(pixel, ground.pixel) > GROUND_GAP;
  const areas = flats.filter(({ pixel }) => isSubject(pixel));
  const subject = yield* between(0.5, 1, measureSubject(raster, isSubject));
  const { levels, count, edges, chroma } = subject;
  const purity = purityOf(areas);
  // A wash from one hue to another can keep to a single level, but has no shapes.
  if (edges === 0 && purity < 1) return -Infinity;

  // Line art is all edges, and covers little of its ground.
  const linework = edges * (2 - count / Math.min(POINTS, raster.pixels.length));
  // Shaded art has endless colors, but they are vivid, have no grain, and still meet in edges.
  const calm = areas.reduce((sum, area) => sum + (area.roughness < 1 ? area.count : 0), 0);
  const gloss = chroma * Math.sqrt((edges * calm) / count);
  return 14 * crowdingOf(levels) + purity + 3.2 * linework + 2 * chroma + 41 * gloss - 6.9;
}

/** Its points: their `count`, how many have each level, the share near `edges`, their mean `chroma`. */
function* measureSubject(raster, isSubject) {
  const { width, pixels } = raster;
  const around = [-1, 1, -width, width].flatMap((step) => EDGE_REACHES.map((far) => far * step));
  const levels = new Array(CLEAR_LEVEL + 1).fill(0);
  let [count, edges, chroma] = [1, 0, 0];
  yield* spreadOver(raster, POINTS, (at, x) => {
    const pixel = pixels[at];
    if (!isSubject(pixel)) return;
    const level = levelOf(pixel);
    const isEdge = (offset) =>
      Math.abs(levelOf(pixels[at + offset] ?? pixel) - level) >= EDGE_CONTRAST;
    count++;
    levels[level]++;
    if (Math.min(x, width - 1 - x) >= EDGE_REACHES[0] && around.some(isEdge)) edges++;
    chroma += chromaOf(pixel) / 255;
  });
  return { levels, count, edges: edges / count, chroma: chroma / count };
}

// Turning a pixel's channels by one sets each against another.
const chromaOf = (pixel) => channelGap(pixel, ((pixel >> 8) & 0xffff) | (pixel << 16));

/** How much more often than in even shading two similar levels are all but equal: 0 to 0.8. */
function crowdingOf(levels) {
  let [close, similar] = [0, 1];
  levels.forEach((count, level) => {
    for (let apart = -WIDE; count > 0 && apart <= WIDE; apart++) {
      const pairs = count * (levels[level + apart] ?? 0);
      similar += pairs;
      if (Math.abs(apart) <= NARROW) close += pairs;
    }
  });
  return close / similar - (2 * NARROW + 1) / (2 * WIDE + 1);
}

/** The log of the flat area that has a color of its own, over that which is a shade of one. */
function purityOf(flats) {
  const inks = [];
  // A handful of points proves nothing either way.
  let [pure, shaded] = [5, 5];
  for (const { pixel, count } of flats) {
    const gap = inks.reduce((least, ink) => Math.min(least, channelGap(ink, pixel)), 255);
    if (gap > NEW_INK_GAP) inks.push(pixel);
    if (gap > NEW_INK_GAP || gap <= SAME_INK_GAP) pure += count;
    else shaded += count;
  }
  return Math.log(pure / shaded);
}
