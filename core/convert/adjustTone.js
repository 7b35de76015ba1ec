// Brightness, contrast and saturation. They act on the cells, so a slider never rereads the picture.
import { NO_COLOR } from './raster.js';

/** Each setting runs from -100 to 100, and 0 changes nothing. */
export function* adjustTone(mosaic, { brightness, contrast, saturation }) {
  if (!brightness && !contrast && !saturation) return mosaic;
  const slope = 3 ** (contrast / 100);
  const curve = Uint8ClampedArray.from(
    { length: 256 },
    (_, level) => (level + brightness - 127.5) * slope + 127.5,
  );
  const vividness = 1 + saturation / 100;
  const levels = new Uint8ClampedArray(3);
  const colors = mosaic.colors.slice();
  for (let i = 0, count = colors.length; i < count; i++) {
    if ((i & 4095) === 0) yield i / count;
    const rgb = colors[i];
    if (rgb === NO_COLOR) continue;
    const red = curve[rgb >> 16];
    const green = curve[(rgb >> 8) & 255];
    const blue = curve[rgb & 255];
    const grey = (77 * red + 150 * green + 29 * blue) >> 8;
    levels[0] = grey + (red - grey) * vividness;
    levels[1] = grey + (green - grey) * vividness;
    levels[2] = grey + (blue - grey) * vividness;
    colors[i] = (levels[0] << 16) | (levels[1] << 8) | levels[2];
  }
  return { ...mosaic, colors };
}
