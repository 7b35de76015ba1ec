// How large the picture and the pattern are.
import { boardGrid } from '../pattern/boards.js';
import { MAX_HEIGHT, MAX_WIDTH } from '../pattern/limits.js';

const MAX_PIXELS = 1024 * 1024;
const MAX_SIDE = 4096;

/** The size to bring a picture down to before its pixels are read. A small one keeps its own. */
export function workingSize({ width, height }) {
  const scale = Math.min(
    1,
    Math.sqrt(MAX_PIXELS / (width * height)),
    MAX_SIDE / Math.max(width, height),
  );
  const scaled = (side) => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}

/** The pattern's size for a part of the picture, and what set its width if `width` did not. */
export function patternSize(rect, { width: wanted, boardCount, boardId }) {
  const heightAt = (width) => Math.max(1, Math.round((width * rect.height) / rect.width));
  const widest = (fits) => {
    let width = MAX_WIDTH;
    while (width > 1 && !fits({ width, height: heightAt(width), boardId })) width--;
    return width;
  };
  const maxWidth = widest(({ height }) => height <= MAX_HEIGHT);
  const asked = boardCount ? widest((size) => boardGrid(size).count <= boardCount) : wanted;
  const width = Math.min(asked, maxWidth);
  let widthSetBy = boardCount ? 'boards' : null;
  if (width < asked) widthSetBy = 'height';
  return { width, height: Math.min(MAX_HEIGHT, heightAt(width)), maxWidth, widthSetBy };
}
