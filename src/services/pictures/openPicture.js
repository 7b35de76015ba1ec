// Turns any picture that the system can decode into an upright PNG of moderate size, without its metadata.
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { fitWithin } from '../../../core/picture/crop.js';
import { Problem } from '../../../core/Problem.js';

const MAX_SOURCE_MEGAPIXELS = 210;
// The manipulator decodes a picture whole, and past this that could cost the app its memory.
const WHOLE_PIXELS = 25_000_000;
const DECODED_SIDE = 4096;
// A phone's screenshot fits unshrunk, which keeps pixel art sharp.
const MAX_PIXELS = 4_500_000;
// Within an iPhone's texture limit.
const MAX_SIDE = 8000;

function shrink(context, size) {
  const byArea = Math.floor(size.width * Math.sqrt(MAX_PIXELS / (size.width * size.height)));
  const finalWidth = Math.max(1, Math.min(byArea, fitWithin(size, MAX_SIDE).width));
  // Android's resize reads only four pixels for each that it writes, so no step may more than halve.
  for (let width = size.width; width > finalWidth;) {
    width = Math.max(finalWidth, Math.ceil(width / 2));
    context.resize({ width });
  }
}

/** Takes `{ uri }`, with `width` and `height` where known, and resolves to `{ uri, width, height }`. */
export async function openPicture(source) {
  const pixels = source.width * source.height;
  if (pixels > MAX_SOURCE_MEGAPIXELS * 1e6)
    throw new Problem('pictures.tooLarge', { megapixels: MAX_SOURCE_MEGAPIXELS });
  const nativeObjects = [];
  function held(object) {
    nativeObjects.push(object);
    return object;
  }
  try {
    const reduced =
      pixels > WHOLE_PIXELS
        ? held(
            await Image.loadAsync(source.uri, { maxWidth: DECODED_SIDE, maxHeight: DECODED_SIDE }),
          )
        : null;
    const context = held(ImageManipulator.manipulate(reduced ?? source.uri));
    shrink(context, reduced ?? (pixels > 0 ? source : held(await context.renderAsync())));
    const { uri, width, height } = await held(await context.renderAsync()).saveAsync({
      format: SaveFormat.PNG,
    });
    return { uri, width, height };
  } catch (cause) {
    throw new Problem('pictures.unreadable', {}, { cause });
  } finally {
    for (const object of nativeObjects) object.release();
  }
}
