// Turns any picture that the system can decode into an upright PNG of moderate size, without its metadata.
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Problem } from '../../../core/Problem.js';

const MAX_SOURCE_MEGAPIXELS = 210;
// A phone's screenshot fits unshrunk, which keeps pixel art sharp.
const MAX_PIXELS = 4_500_000;

function shrink(context, { width, height }) {
  const finalWidth = Math.floor(width * Math.sqrt(MAX_PIXELS / (width * height)));
  // Android's resize reads only four pixels for each that it writes, so no step may more than halve.
  for (let now = width; now > finalWidth;) {
    now = Math.max(finalWidth, Math.ceil(now / 2));
    context.resize({ width: now });
  }
}

async function measure(context) {
  const image = await context.renderAsync();
  const { width, height } = image;
  image.release();
  return { width, height };
}

/** Takes `{ uri }`, with `width` and `height` where known, and resolves to `{ uri, width, height }`. */
export async function openPicture(source) {
  if (source.width * source.height > MAX_SOURCE_MEGAPIXELS * 1e6) {
    throw new Problem('pictures.tooLarge', { megapixels: MAX_SOURCE_MEGAPIXELS });
  }
  const context = ImageManipulator.manipulate(source.uri);
  try {
    shrink(context, source.width > 0 ? source : await measure(context));
    const image = await context.renderAsync();
    const { uri, width, height } = await image.saveAsync({ format: SaveFormat.PNG });
    image.release();
    return { uri, width, height };
  } catch (cause) {
    throw new Problem('pictures.unreadable', {}, { cause });
  } finally {
    context.release();
  }
}
