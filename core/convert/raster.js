// The two forms that a picture takes on its way to beads.
//   A raster is `{width, height, pixels}`, each pixel its RGBA bytes read as one number: 0xAABBGGRR.
//   A mosaic is `{width, height, colors}`, with one 0xRRGGBB or NO_COLOR for each peg.

export const NO_COLOR = -1;

export function toRaster({ width, height, data }) {
  const bytes = data.byteOffset % 4 === 0 ? data : new Uint8Array(data);
  return { width, height, pixels: new Int32Array(bytes.buffer, bytes.byteOffset, width * height) };
}

export const wholeRect = ({ width, height }) => ({ x: 0, y: 0, width, height });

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
