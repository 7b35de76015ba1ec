// A typed price, and the range that every price keeps to.
import { readNumber, writeNumber } from '../text/readNumber.js';

/** In fen. Alipay transfers nothing under ¥0.10, so a maker could not be paid less. */
export const PRICE_LIMITS = { min: 10, max: 10_000_000 };

const YUAN_MARKS = /^\s*(?:CN¥|[¥￥])|[¥￥元块]\s*$/g;

/** "¥12.5" → 1250 fen, or a Problem that says what is wrong. */
export const readPrice = (typed, language) =>
  readNumber(typed.replace(YUAN_MARKS, ''), { language, decimals: 2, ...PRICE_LIMITS });

/** The text that fills a price field. */
export const writePrice = (fen, language) => writeNumber(fen, { language, decimals: 2 });
