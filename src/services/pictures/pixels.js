// Crops, turns, shrinks and reads pictures with Skia.
import { FilterMode, ImageFormat, MipmapMode, Skia } from '@shopify/react-native-skia';
import { Problem } from '../../../core/Problem.js';
import { croppedSize, fitWithin, turnedSize, WHOLE_PICTURE } from '../../../core/picture/crop.js';
import { device } from '../device.js';
import { consume, drawImage, rgbaInfo } from './drawImage.js';
import { keepPictureBytes } from './keptPictures.js';

const KEPT_SIDE = 1600;
const LOSSLESS_PIXELS = 512 * 512;

export async function loadImage(uri) {
  const image = Skia.Image.MakeImageFromEncoded(await Skia.Data.fromURI(uri));
  if (!image) throw new Problem('pictures.unreadable');
  return image;
}

/** For a picture from the camera or the gallery, which may be in another color space. */
export const loadPickedImage = async (uri) => device.colors.toSrgb(await loadImage(uri));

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

// WebP keeps transparency at a tenth of a photo's PNG size; small pictures may be pixel art.
export const encodeImage = (image) =>
  image.width() * image.height() <= LOSSLESS_PIXELS
    ? image.encodeToBytes()
    : image.encodeToBytes(ImageFormat.WEBP, 88);

/** Copies a picture out of the cache, and resolves to its name in `device.files`. */
export async function keepPicture(uri) {
  const shrink = (image) => cropImage(image, WHOLE_PICTURE, (size) => fitWithin(size, KEPT_SIDE));
  return keepPictureBytes(consume(consume(await loadPickedImage(uri), shrink), encodeImage));
}
