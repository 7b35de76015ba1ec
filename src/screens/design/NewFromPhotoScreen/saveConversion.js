// Stores a conversion as a pattern, with its picture lined up behind the pegs as a hidden underlay.
import { alignedUnderlay } from '../../../../core/underlay/place.js';
import { keepPictureBytes } from '../../../services/pictures/keptPictures.js';
import { encodeImage } from '../../../services/pictures/pixels.js';
import { createPattern } from '../../../stores/patternStore.js';

export async function saveConversion(
  { width, height, paletteId, boardId, cells, picture, sourceRect },
  fields,
) {
  const file = await keepPictureBytes(encodeImage(picture));
  // Trimming and pixel grids make the cells cover only a part of the picture.
  const pegsAcross = width / sourceRect.width;
  const pegsDown = height / sourceRect.height;
  const underlay = {
    ...alignedUnderlay(file, {
      width: picture.width() * pegsAcross,
      height: picture.height() * pegsDown,
    }),
    centerX: (picture.width() / 2 - sourceRect.x) * pegsAcross,
    centerY: (picture.height() / 2 - sourceRect.y) * pegsDown,
  };
  return createPattern({ width, height, paletteId, boardId, cells, underlay, ...fields });
}
