// A pattern's width and height, as typed into a form.
import { readNumber } from '../text/readNumber.js';
import { MAX_HEIGHT, MAX_WIDTH } from './limits.js';

export function sizeReaders(language) {
  const readSide = (max) => (typed) => readNumber(typed, { language, min: 1, max });
  return { width: readSide(MAX_WIDTH), height: readSide(MAX_HEIGHT) };
}
