// Decodes a picture file as the app does: upright, in sRGB, and at its working size.
import sharp from 'sharp';
import { workingSize } from '../../core/convert/index.js';

/** `{width, height, data}` in unpremultiplied RGBA, from a path or a file's bytes. */
export async function readPicture(file) {
  const image = sharp(file, { autoOrient: true });
  const { autoOrient: upright } = await image.metadata();
  const size = workingSize(upright);
  const data = await image
    .resize({ ...size, fit: 'fill', kernel: 'linear' })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer();
  return { ...size, data };
}
