// The two forms that a picture takes on its way to beads.
//   A raster is `{width, height, pixels}`, each pixel its RGBA bytes read as one number: 0xAABBGGRR.
//   The number is signed, so `pixel < 0` says that the pixel is at least half opaque.
//   One marked `isCutOut` has only opaque pixels and zeros, which need no weighting by alpha.
//   A mosaic is `{width, height, colors}`, with one 0xRRGGBB or NO_COLOR for each peg.

export const NO_COLOR = -1;

export function toRaster({ width, height, data }) {
  const bytes = data.byteOffset % 4 === 0 ? data : new Uint8Array(data);
  return { width, height, pixels: new Int32Array(bytes.buffer, bytes.byteOffset, width * height) };
}

export const wholeRect = ({ width, height }) => ({ x: 0, y: 0, width, height });

/** The steps to a cell's eight neighbors, in a grid `width` across. */
export const neighborOffsets = (width) => [
  -1,
  1,
  -width,
  width,
  -width - 1,
  -width + 1,
  width - 1,
  width + 1,
];

export const pixelToRgb = (pixel) =>
  ((pixel & 255) << 16) | (pixel & 0xff00) | ((pixel >> 16) & 255);

/** The largest difference in any one channel, between two pixels or between two colors. */
export function channelGap(first, second) {
  let low = (first & 255) - (second & 255);
  let middle = ((first >> 8) & 255) - ((second >> 8) & 255);
  let high = ((first >> 16) & 255) - ((second >> 16) & 255);
  if (low < 0) low = -low;
  if (middle < 0) middle = -middle;
  if (high < 0) high = -high;
  if (middle > low) low = middle;
  return high > low ? high : low;
}

/** The color whose channels are these sums, each divided by `weight`. */
export const meanRgb = (red, green, blue, weight) =>
  ((red / weight + 0.5) << 16) | ((green / weight + 0.5) << 8) | (blue / weight + 0.5);

/** A pixel's brightness, 0 to 255. */
export const lumaOf = (pixel) =>
  (77 * (pixel & 255) + 150 * ((pixel >> 8) & 255) + 29 * ((pixel >> 16) & 255)) >> 8;

// Transparency is lighter than white, so that even a pale line stands out against it.
export const CLEAR_LEVEL = 320;

/** A pixel's brightness with its alpha counted in, from 0 for black to CLEAR_LEVEL. */
export const levelOf = (pixel) =>
  CLEAR_LEVEL - (((CLEAR_LEVEL - lumaOf(pixel)) * ((pixel >>> 24) + 1)) >> 8);

/** A Map from each of a mosaic's colors to its number of cells, or null if there are over `limit`. */
export function* countUses(colors, limit) {
  const uses = new Map();
  for (let i = 0; i < colors.length; i++) {
    if (colors[i] !== NO_COLOR) uses.set(colors[i], (uses.get(colors[i]) ?? 0) + 1);
    if (uses.size > limit) return null;
    if ((i & 8191) === 0) yield 0;
  }
  return uses;
}
