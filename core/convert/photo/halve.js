// A picture at half its size, each pixel the mean of four. Null if it has any transparency.
const OPAQUE = 255 << 24;

export function* halve({ width: stride, height: lines, pixels: source }) {
  const width = stride >> 1;
  const height = lines >> 1;
  const pixels = new Int32Array(width * height);
  for (let y = 0, to = 0; y < height; y++) {
    for (let at = 2 * y * stride, end = to + width; to < end; at += 2) {
      const a = source[at];
      const b = source[at + 1];
      const c = source[at + stride];
      const d = source[at + stride + 1];
      if ((a & b & c & d) >> 24 !== -1) return null;
      const redBlue = (a & 0xff00ff) + (b & 0xff00ff) + (c & 0xff00ff) + (d & 0xff00ff) + 0x20002;
      const green = (a & 0xff00) + (b & 0xff00) + (c & 0xff00) + (d & 0xff00) + 0x200;
      pixels[to++] = OPAQUE | ((redBlue >> 2) & 0xff00ff) | ((green >> 2) & 0xff00);
    }
    if ((y & 15) === 0) yield y / height;
  }
  return { width, height, pixels };
}
