// The sample bead art as pictures of ironed pieces lying on colored paper.
import sharp from 'sharp';
import { renderPiece } from '../../backend/services/community/renderPiece.js';
import { sampleBackdrop, samplePattern } from './patterns.js';

/** JPEG bytes. `aspect` is width over height; without it the picture follows the piece's shape. */
export async function samplePicture(
  name,
  { width = 800, aspect, backdrop = sampleBackdrop(name) } = {},
) {
  const picture = await renderPiece(samplePattern(name), { paper: backdrop, aspect });
  return sharp(picture)
    .resize(width, aspect && Math.round(width / aspect))
    .jpeg({ quality: 88 })
    .toBuffer();
}
