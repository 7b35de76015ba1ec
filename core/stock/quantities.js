// Counts, weights and waste in whole numbers: in floating point, 100 × 1.1 rounds up to 111.
import { Problem } from '../Problem.js';
import { readNumber } from '../text/readNumber.js';

export const UNITS = ['count', 'grams'];
export const MAX_COUNT = 10_000_000;
export const DEFAULT_WASTE_PERCENT = 5;
const MAX_WASTE_PERCENT = 100;
const UNIT_MARKS = {
  count: /(?:beads?|pcs|perlen?|cuentas?|[颗顆粒个個개])$/i,
  grams: /(?:g|grams?|gramm|gramos?|[ｇ克])$/i,
};

export const isCount = (value) => Number.isInteger(value) && value >= 0 && value <= MAX_COUNT;

export const milligramsOf = (count, { gramsPer1000 }) => count * gramsPer1000;

export const roundToGrams = (milligrams) => Math.floor((milligrams + 50) / 100) / 10;

/** The weight of `count` beads of a palette, to 0.1 g. */
export const gramsOf = (count, palette) => roundToGrams(milligramsOf(count, palette));

export const neededCount = (cells, wastePercent) =>
  Math.floor((cells * (100 + wastePercent) + 99) / 100);

/** The beads that a typed count or weight stands for. A weight is rounded down to whole beads. */
export function readAmount(typed, { unit, palette, language, allowZero = false }) {
  const min = allowZero ? 0 : 1;
  const text = typed.trim().replace(UNIT_MARKS[unit], '');
  if (unit === 'count') return readNumber(text, { language, min, max: MAX_COUNT });
  const max = milligramsOf(MAX_COUNT, palette) / 10;
  const centigrams = readNumber(text, { language, decimals: 2, min, max });
  const count = Math.floor((centigrams * 10) / palette.gramsPer1000);
  if (count < min) throw new Problem('inventory.lessThanABead');
  return count;
}

export const readWastePercent = (typed, language) =>
  readNumber(typed.replace(/[%％]\s*$/, ''), { language, max: MAX_WASTE_PERCENT });

export const readThreshold = (typed, language) => readNumber(typed, { language, max: MAX_COUNT });

/** A manual change as a log line has it: a recount's `{ count }`, or `{ delta }` for beads taken out. */
export function readAdjustment(typed, { mode, onHand, ...amount }) {
  if (mode === 'recount') return { count: readAmount(typed, { ...amount, allowZero: true }) };
  const taken = readAmount(typed, amount);
  if (taken > onHand) throw new Problem('inventory.notThatMany', { beads: onHand });
  return { delta: -taken };
}
