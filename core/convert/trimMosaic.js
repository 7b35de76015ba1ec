// Cuts the empty rows and columns from around a mosaic.
import { NO_COLOR } from './raster.js';

/** The smaller mosaic and the part of `rect` that it covers. One with no colors stays as it is. */
export function trimMosaic({ mosaic, rect }) {
  const { width: stride, height: rows, colors } = mosaic;
  const isEmpty = (start, step, count) => {
    for (let i = 0; i < count; i++) if (colors[start + i * step] !== NO_COLOR) return false;
    return true;
  };
  let [left, top, right, bottom] = [0, 0, stride, rows];
  while (top < bottom && isEmpty(top * stride, 1, stride)) top++;
  if (top === bottom) return { mosaic, rect };
  while (isEmpty((bottom - 1) * stride, 1, stride)) bottom--;
  while (isEmpty(left, stride, rows)) left++;
  while (isEmpty(right - 1, stride, rows)) right--;

  const [width, height] = [right - left, bottom - top];
  const kept = new Int32Array(width * height);
  for (let y = top; y < bottom; y++) {
    kept.set(colors.subarray(y * stride + left, y * stride + right), (y - top) * width);
  }
  const [cellWidth, cellHeight] = [rect.width / stride, rect.height / rows];
  return {
    mosaic: { width, height, colors: kept },
    rect: {
      x: rect.x + left * cellWidth,
      y: rect.y + top * cellHeight,
      width: width * cellWidth,
      height: height * cellHeight,
    },
  };
}
