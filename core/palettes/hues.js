// Colors in the order people look for them: greys first, then around the color wheel, light to dark.
import { hexToLab } from '../color/index.js';

const GREY_CHROMA = 9;
const HUE_BANDS = 10;

function placeOf(color) {
  const { l, a, b, chroma } = hexToLab(color.hex);
  const turn = (Math.atan2(b, a) / (2 * Math.PI) + 1) % 1;
  return { color, l, chroma, turn, band: chroma < GREY_CHROMA ? -1 : Math.floor(turn * HUE_BANDS) };
}

export const sortByHue = (colors) =>
  colors
    .map(placeOf)
    .sort((first, second) => first.band - second.band || second.l - first.l)
    .map(({ color }) => color);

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
