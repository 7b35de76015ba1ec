// Re-encodes a picture upright and without its metadata, which may say where it was taken.
import sharp from 'sharp';

import { MAX_UPLOAD_MEGAPIXELS, STORED_PICTURE_SIDE } from '../../../core/account/mediaLimits.js';
import { Refusal } from '../../Refusal.js';

// Told from the first bytes, so that no other decoder (SVG, TIFF, PDF) ever sees an upload.
const JPEG_PNG_GIF_OR_WEBP = /^(ffd8ff|89504e470d0a1a0a|47494638|52494646.{8}57454250)/;

function refuseUnreadable(cause) {
  throw new Refusal(415, 'account.notAPicture', {}, { cause });
}

export async function cleanPicture(bytes, side = STORED_PICTURE_SIDE) {
  if (!JPEG_PNG_GIF_OR_WEBP.test(bytes.toString('hex', 0, 12))) refuseUnreadable();
  const header = await sharp(bytes, { limitInputPixels: false }).metadata().catch(refuseUnreadable);
  if (header.width * header.height > MAX_UPLOAD_MEGAPIXELS * 1e6) {
    throw new Refusal(413, 'account.pictureTooLarge', { megapixels: MAX_UPLOAD_MEGAPIXELS });
  }

  const fitted = sharp(bytes, { autoOrient: true, failOn: 'error' }).resize(side, side, {
    fit: 'inside',
    withoutEnlargement: true,
  });
  // Drawings stay exact, and transparency stays.
  const isPhoto = ['jpeg', 'webp'].includes(header.format) && !header.hasAlpha;
  const { data, info } = await (isPhoto ? fitted.jpeg({ quality: 86 }) : fitted.png())
    .toBuffer({ resolveWithObject: true })
    .catch(refuseUnreadable);
  return { bytes: data, type: `image/${info.format}`, width: info.width, height: info.height };
}
