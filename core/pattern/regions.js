// Rectangles of a pattern, `{ x, y, width, height }` in pegs, such as its boards.
import { boardGrid } from './boards.js';

export const wholeRegion = ({ width, height }) => ({ x: 0, y: 0, width, height });

/** The region cut into pieces of at most `width` by `height`, in reading order. */
export function splitRegion(region, width, height = width) {
  const right = region.x + region.width;
  const bottom = region.y + region.height;
  const pieces = [];
  for (let { y } = region; y < bottom; y += height) {
    for (let { x } = region; x < right; x += width) {
      pieces.push({
        x,
        y,
        width: Math.min(width, right - x),
        height: Math.min(height, bottom - y),
      });
    }
  }
  return pieces;
}

/** A region for each board, with its `number`: from 1, in reading order. */
export const boardRegions = (pattern) =>
  splitRegion(wholeRegion(pattern), boardGrid(pattern).pegs).map((region, place) => ({
    ...region,
    number: place + 1,
  }));
