// JPEG turns each color of a sprite into many close shades. This makes them one again.
import { countUses, meanRgb, NO_COLOR } from '../raster.js';

// More colors than this, and the picture is no sprite.
const MAX_INKS = 96;
const MAX_SHADES = 8000;
// However noisy the picture, tints further apart than this are two colors.
const MAX_TINT_REACH = 50;

/** `noise` is the scatter inside cells, in levels, and `pitch` a cell's size in pixels. */
export function* mergeShades(mosaic, { noise, pitch }) {
  const uses = yield* countUses(mosaic.colors, MAX_SHADES);
  if (!uses) return mosaic;
  const shades = Array.from(uses, ([rgb, count]) => ({
    rgb,
    count,
    scatter: 0,
    red: (rgb >> 16) * count,
    green: ((rgb >> 8) & 255) * count,
    blue: (rgb & 255) * count,
  }));

  // JPEG stores color at half size and coarsely, so small cells take on their neighbors' tint.
  const lumaReach = 9 + noise * (0.1 + 3 / pitch);
  const tintReach = Math.min(MAX_TINT_REACH, 2 + noise * (0.2 + 22 / pitch));
  // Places a group where 100 units in any direction is as far as noise carries a color.
  const place = (group) => {
    const { red, green, blue, count } = group;
    const luma = (0.299 * red + 0.587 * green + 0.114 * blue) / count;
    group.x = Math.round((100 * luma) / lumaReach);
    group.y = Math.round((56 * (blue / count - luma)) / tintReach);
    group.z = Math.round((71 * (red / count - luma)) / tintReach);
    return group;
  };
  const absorb = (ink, other) => {
    const count = ink.count + other.count;
    ink.scatter += other.scatter + (distance(ink, other) * ink.count * other.count) / count;
    ink.red += other.red;
    ink.green += other.green;
    ink.blue += other.blue;
    ink.count = count;
    place(ink);
  };

  // Each pass starts from the means that the last one found, which lie closer together.
  let inks = shades.map(place);
  for (const reach of [80, 100, 100]) {
    const groups = inks.sort((first, second) => second.count - first.count);
    inks = [];
    for (let i = 0; i < groups.length; i++) {
      const ink = nearestOf(inks, groups[i], reach);
      if (ink && !standApart(ink, groups[i])) absorb(ink, groups[i]);
      else if (inks.push({ ...groups[i] }) > 2 * MAX_INKS) return mosaic;
      if ((i & 255) === 0) yield 0.5;
    }
  }
  if (inks.length > MAX_INKS) return mosaic;

  const merged = new Map([[NO_COLOR, NO_COLOR]]);
  for (const shade of shades) {
    const { red, green, blue, count } = nearestOf(inks, shade, Infinity);
    merged.set(shade.rgb, meanRgb(red, green, blue, count));
    if ((merged.size & 255) === 0) yield 1;
  }
  return { ...mosaic, colors: mosaic.colors.map((rgb) => merged.get(rgb)) };
}

const distance = (first, second) =>
  (first.x - second.x) ** 2 + (first.y - second.y) ** 2 + (first.z - second.z) ** 2;

/** Two well-filled, tight groups with clear space between them are two of the artist's shades. */
function standApart(first, second) {
  if (Math.min(first.count, second.count) < 3) return false;
  const variance = (first.scatter + second.scatter) / (first.count + second.count);
  return distance(first, second) > 16 * variance + 60 ** 2;
}

function nearestOf(inks, { x, y, z }, reach) {
  let nearest = null;
  let least = reach * reach;
  for (let i = 0; i < inks.length; i++) {
    const ink = inks[i];
    const dx = ink.x - x;
    const dy = ink.y - y;
    const dz = ink.z - z;
    const distance = dx * dx + dy * dy + dz * dz;
    if (distance < least) {
      nearest = ink;
      least = distance;
    }
  }
  return nearest;
}
