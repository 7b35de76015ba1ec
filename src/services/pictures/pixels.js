// Crops, turns, shrinks and reads pictures with Skia.
import { FilterMode, ImageFormat, MipmapMode, Skia } from '@shopify/react-native-skia';
import { Problem } from '../../../core/Problem.js';
import { croppedSize, fitWithin, turnedSize, WHOLE_PICTURE } from '../../../core/picture/crop.js';
import { consume, drawImage, rgbaInfo } from './drawImage.js';
import { keepPictureBytes } from './keptPictures.js';

const KEPT_SIDE = 1600;
const LOSSLESS_PIXELS = 512 * 512;

export async function loadImage(uri) {
  const image = Skia.Image.MakeImageFromEncoded(await Skia.Data.fromURI(uri));
  if (!image) throw new Problem('pictures.unreadable');
  return image;
}

/** The part of `image` inside `crop`, at the size that `sizeFor` makes of the part's own. */
export function cropImage(image, crop, sizeFor) {
  const whole = { width: image.width(), height: image.height() };
  const turned = turnedSize(whole, crop.turns);
  const part = croppedSize(whole, crop);
  const { width, height } = sizeFor(part);
  return drawImage(width, height, (canvas) => {
    canvas.scale(width / part.width, height / part.height);
    canvas.translate(turned.width / 2 - part.x, turned.height / 2 - part.y);
    canvas.rotate(crop.turns * 90, 0, 0);
    const mipmaps = width * 2 < part.width ? MipmapMode.Linear : MipmapMode.None;
    canvas.drawImageOptions(image, -whole.width / 2, -whole.height / 2, FilterMode.Linear, mipmaps);
  });
}

/** `{ width, height, data }`, in unpremultiplied RGBA. */
export function pixelsOf(image) {
  const info = rgbaInfo(image.width(), image.height());
  return { width: info.width, height: info.height, data: image.readPixels(0, 0, info) };
}

async function withShrunk(uri, { crop = WHOLE_PICTURE, maxSide = KEPT_SIDE }, read) {
  const shrunk = consume(await loadImage(uri), (image) =>
    cropImage(image, crop, (part) => fitWithin(part, maxSide)),
  );
  return consume(shrunk, read);
}

export const readPixels = (uri, options = {}) => withShrunk(uri, options, pixelsOf);

// WebP keeps transparency at a tenth of a photo's PNG size; small pictures may be pixel art.
export const encodeImage = (image) =>
  image.width() * image.height() <= LOSSLESS_PIXELS
    ? image.encodeToBytes()
    : image.encodeToBytes(ImageFormat.WEBP, 88);

/** Copies a picture out of the cache, and resolves to its name in `device.files`. */
export const keepPicture = async (uri, options = {}) =>
  keepPictureBytes(await withShrunk(uri, options, encodeImage));
