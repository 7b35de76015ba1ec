// A crop: quarter turns clockwise, then the four edges as fractions of the turned picture.
export const WHOLE_PICTURE = { turns: 0, left: 0, top: 0, right: 1, bottom: 1 };

export const turnedSize = ({ width, height }, turns) =>
  turns % 2 ? { width: height, height: width } : { width, height };

/** The crop in whole pixels of the turned picture. */
export function croppedSize(picture, crop) {
  const { width, height } = turnedSize(picture, crop.turns);
  const part = {
    width: Math.max(1, Math.round((crop.right - crop.left) * width)),
    height: Math.max(1, Math.round((crop.bottom - crop.top) * height)),
  };
  return {
    ...part,
    x: Math.min(width - part.width, Math.round(crop.left * width)),
    y: Math.min(height - part.height, Math.round(crop.top * height)),
  };
}

export function fitWithin({ width, height }, maxSide) {
  const scale = Math.min(1, maxSide / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** The same shape, as large as fits in `room`. */
export function containIn({ width, height }, room) {
  const scale = Math.min(room.width / width, room.height / height);
  return { width: width * scale, height: height * scale };
}
