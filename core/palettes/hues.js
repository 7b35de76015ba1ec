// A handful of colors that give the feel of a whole palette.
import { hexToLab } from '../color/index.js';

function placeOf(color) {
  const { a, b, chroma } = hexToLab(color.hex);
  return { color, chroma, turn: (Math.atan2(b, a) / (2 * Math.PI) + 1) % 1 };
}

/** A few vivid colors from around the wheel, to stand for all of them. */
export function sampleColors(colors, count) {
  const vivid = colors
    .map(placeOf)
    .sort((first, second) => second.chroma - first.chroma)
    .slice(0, Math.max(count, colors.length / 2))
    .sort((first, second) => first.turn - second.turn);
  const length = Math.min(count, vivid.length);
  return Array.from(
    { length },
    (_, i) => vivid[Math.floor(((i + 0.5) * vivid.length) / length)].color,
  );
}
