// Sorts a palette the way people look for a bead: by hue, then from light to dark.
import { hexToLab, hexToRgb } from '../color/index.js';

const FAMILIES = ['neutral', 'red', 'pink', 'orange', 'brown', 'yellow', 'green', 'blue', 'purple'];
const GREY_CHROMA = 7;

// The color wheel's angle, since Lab's own hue puts deep blues among the purples.
function wheelAngle(hex) {
  const rgb = hexToRgb(hex);
  const [red, green, blue] = [rgb >> 16, (rgb >> 8) & 255, rgb & 255];
  const radians = Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue);
  return ((radians * 180) / Math.PI + 360) % 360;
}

function familyOf(color, { l, chroma }) {
  if (color.finish !== 'solid') return 'special';
  if (chroma < GREY_CHROMA) return 'neutral';
  const hue = wheelAngle(color.hex);
  if (hue >= 342 || hue < 12) {
    if (l > 64) return 'pink';
    return chroma < 25 ? 'brown' : 'red';
  }
  if (hue < 43) return l + chroma > 108 && chroma > 35 ? 'orange' : 'brown';
  if (hue < 50) return l > 68 ? 'yellow' : 'brown';
  if (hue < 66) return l > 68 ? 'yellow' : 'green';
  if (hue < 178) return 'green';
  if (hue < 245) return 'blue';
  if (hue < 310) return 'purple';
  return l > 42 ? 'pink' : 'purple';
}

/** `{family, colors}` for each family that has any, with glitter, glow and the like last. */
export function groupByHue(colors) {
  const sorted = colors
    .map((color) => ({ color, lab: hexToLab(color.hex) }))
    .sort((first, second) => second.lab.l - first.lab.l);
  const groups = new Map([...FAMILIES, 'special'].map((family) => [family, []]));
  for (const { color, lab } of sorted) groups.get(familyOf(color, lab)).push(color);
  return [...groups]
    .filter(([, members]) => members.length)
    .map(([family, members]) => ({ family, colors: members }));
}
