// Looks at evenly spread points of a picture and sorts them: flat, on a thin line, or neither.
import { channelGap, lumaOf, meanRgb } from '../raster.js';

const FLAT_GAP = 10;
const LINE_CONTRAST = 32;

/** Calls `visit(at, x, y)` for the opaque ones among about `wanted` evenly spread pixels. */
export function* spreadOver({ width, height, pixels }, wanted, visit) {
  const step = Math.max(1, Math.sqrt((width * height) / wanted));
  for (let row = 0; row * step < height; row++) {
    const y = (row * step) | 0;
    // Rows start at different places, so that no upright line slips between the points.
    for (let along = (row * step * 0.382) % step; along < width; along += step) {
      const at = y * width + (along | 0);
      if (pixels[at] < 0) visit(at, along | 0, y);
    }
    yield y / height;
  }
}

/** `flats` and `lines`: groups of like pixels, largest first, as `{pixel, count, roughness}`. */
export function* survey(raster, wanted, { flatGap = FLAT_GAP, findLines = false } = {}) {
  const { width, height, pixels } = raster;
  const reach = width * height < 160 * 160 ? 1 : 2;
  const flats = new Map();
  const lines = new Map();
  yield* spreadOver(raster, wanted, (at, x, y) => {
    const pixel = pixels[at];
    const left = pixels[x < reach ? at : at - reach];
    const right = pixels[x + reach < width ? at + reach : at];
    const above = pixels[y < reach ? at : at - reach * width];
    const below = pixels[y + reach < height ? at + reach * width : at];
    let gap = 0;
    if ((left & right & above & below) >= 0) gap = 255;
    else if (pixel !== left || pixel !== right || pixel !== above || pixel !== below) {
      gap = Math.max(
        channelGap(pixel, left),
        channelGap(pixel, right),
        channelGap(pixel, above),
        channelGap(pixel, below),
      );
    }
    if (gap <= flatGap) add(flats, pixel & 0xf8f8f8, pixel, gap);
    else if (findLines && isOnLine(pixels, at, width)) add(lines, pixel & 0xe0e0e0, pixel, gap);
  });
  return { flats: toGroups(flats), lines: toGroups(lines) };
}

/** Whether a pixel is darker, or lighter, than what lies on both sides of it. */
function isOnLine(pixels, at, width) {
  const luma = lumaOf(pixels[at]);
  for (let turn = 0; turn < 4; turn++) {
    const offset = (turn & 1 ? width : 1) * (turn & 2 ? 6 : 2);
    const before = pixels[at - offset];
    const first = before < 0 ? lumaOf(before) - luma : 255;
    if (first <= LINE_CONTRAST && first >= -LINE_CONTRAST) continue;
    const after = pixels[at + offset];
    const second = after < 0 ? lumaOf(after) - luma : 255;
    if ((first > 0 ? second : -second) > LINE_CONTRAST) return true;
  }
  return false;
}

function add(groups, key, pixel, gap) {
  let sums = groups.get(key);
  if (sums === undefined)
    groups.set(key, (sums = { red: 0, green: 0, blue: 0, gaps: 0, count: 0 }));
  sums.red += pixel & 255;
  sums.green += (pixel >> 8) & 255;
  sums.blue += (pixel >> 16) & 255;
  sums.gaps += gap;
  sums.count++;
}

const toGroups = (groups) =>
  Array.from(groups.values(), ({ red, green, blue, gaps, count }) => ({
    // A pixel holds its channels in the opposite order.
    pixel: meanRgb(blue, green, red, count),
    count,
    roughness: gaps / count,
  })).sort((first, second) => second.count - first.count);
