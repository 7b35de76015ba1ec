// Finds the main figure of a screenshot, apart from the bars, frames and captions around it.
import { channelGap, neighborOffsets } from '../raster.js';

const POINTS = 5000;
const MIN_GROUND_SHARE = 0.3;
const GROUND_GAP = 24;
const MAX_ASPECT = 3;
const MIN_FILL = 0.25;
const PADDING = 2;

/** The box around the largest compact shape on a plain ground, or null if there is none. */
export function* findFigure({ width, height, pixels }) {
  const step = Math.ceil(Math.sqrt((width * height) / POINTS));
  const points = [];
  const counts = new Uint16Array(4096);
  const keyOf = (pixel) => ((pixel >> 12) & 0xf00) | ((pixel >> 8) & 0xf0) | ((pixel >> 4) & 0xf);
  let ground = 0;
  let groundCount = 0;
  for (let y = 0; y < height; y += step) {
    for (let x = 0; x < width; x += step) {
      const pixel = pixels[y * width + x];
      points.push(pixel);
      if (++counts[keyOf(pixel)] <= groundCount) continue;
      ground = pixel;
      groundCount++;
    }
    // A gap between rows keeps a shape from wrapping around.
    points.push(null);
  }
  if (groundCount < points.length * MIN_GROUND_SHARE) return null;
  yield 0.3;

  const marked = points.map((pixel) => pixel !== null && channelGap(pixel, ground) > GROUND_GAP);
  const stride = Math.ceil(width / step) + 1;
  let figure = null;
  for (let start = marked.indexOf(true); start >= 0; start = marked.indexOf(true, start)) {
    const shape = takeShape(marked, stride, start);
    const [across, down] = [shape.right - shape.left + 1, shape.bottom - shape.top + 1];
    const isCompact =
      Math.max(across / down, down / across) < MAX_ASPECT && shape.area > across * down * MIN_FILL;
    if (isCompact && shape.area > (figure?.area ?? POINTS / 100)) figure = shape;
    yield 1;
  }
  if (!figure) return null;

  const x = Math.max(0, (figure.left - PADDING) * step);
  const y = Math.max(0, (figure.top - PADDING) * step);
  return {
    x,
    y,
    width: Math.min(width, (figure.right + PADDING) * step) - x,
    height: Math.min(height, (figure.bottom + PADDING) * step) - y,
  };
}

/** Unmarks the points joined to `start`, and gives their number and bounds. */
function takeShape(marked, stride, start) {
  const around = neighborOffsets(stride);
  const shape = { left: stride, right: 0, top: (start / stride) | 0, bottom: 0, area: 0 };
  const waiting = [start];
  marked[start] = false;
  while (waiting.length > 0) {
    const point = waiting.pop();
    shape.area++;
    shape.left = Math.min(shape.left, point % stride);
    shape.right = Math.max(shape.right, point % stride);
    shape.bottom = Math.max(shape.bottom, (point / stride) | 0);
    for (let side = 0; side < 8; side++) {
      const next = point + around[side];
      if (!marked[next]) continue;
      marked[next] = false;
      waiting.push(next);
    }
  }
  return shape;
}
