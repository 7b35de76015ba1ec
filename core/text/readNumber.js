// Typed numbers, read as the user's language means them and with no floating point.
import { Problem } from '../Problem.js';

const MAX_TYPED_LENGTH = 40;
const DECIMAL_COMMA_LANGUAGES = ['de', 'es'];
const GROUPED = /^[1-9]\d{0,2}([., '])\d{3}(\1\d{3})*$/;

export const decimalMarkOf = (language) => (DECIMAL_COMMA_LANGUAGES.includes(language) ? ',' : '.');

// Chinese and Japanese keyboards give full-width forms, and 。 and 、 for the marks. Only those
// are folded: over the whole text, NFKC would read 10² as 102.
const tidy = (typed) =>
  typed
    .replace(/[！-､]/g, (wide) => wide.normalize('NFKC'))
    .replace(/。/g, '.')
    .replace(/、/g, ',')
    .replace(/’/g, "'")
    .replace(/[−–—ー]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();

/** The digits before and after `decimalMark`, or null where the text can't be read that way. */
function split(text, decimalMark) {
  const [whole, fraction = '', ...rest] = text.split(decimalMark);
  if (rest.length || !/^\d*$/.test(fraction) || !(whole || fraction)) return null;
  if (!/^\d*$/.test(whole) && !GROUPED.test(whole)) return null;
  return { whole: whole.replace(/\D/g, '') || '0', fraction: fraction.replace(/0+$/, '') };
}

function chooseReading(text, language, decimals) {
  const ownMark = decimalMarkOf(language);
  const own = split(text, ownMark);
  const foreign = split(text, ownMark === ',' ? '.' : ',');
  if (!own && !foreign) throw new Problem('common.notANumber');
  // "1,000" in German has three decimals that no field takes, so it may well mean a thousand.
  if (own && foreign && text.includes(ownMark) && decimals < 3) {
    throw new Problem('common.ambiguousNumber', {
      typed: text,
      large: foreign.whole,
      small: own.fraction ? `${own.whole}${ownMark}${own.fraction}` : own.whole,
    });
  }
  return own ?? foreign;
}

/**
 * The typed number as a whole number of its smallest unit: with `decimals: 2`, "12.5" is 1250.
 * `min` and `max` are in that unit too. Throws a Problem that says what is wrong.
 */
export function readNumber(typed, { language, decimals = 0, min = 0, max }) {
  if (typed.length > MAX_TYPED_LENGTH) throw new Problem('common.notANumber');
  const [, sign, text] = tidy(typed).match(/^([+-]?) ?(.*)$/);
  if (!sign && !text) throw new Problem('common.required');

  const { whole, fraction } = chooseReading(text, language, decimals);
  if (sign === '-') throw new Problem('common.negativeNumber');
  if (fraction.length > decimals) {
    throw decimals
      ? new Problem('common.tooManyDecimals', { count: decimals })
      : new Problem('common.notWhole');
  }
  const value = Number(whole + fraction.padEnd(decimals, '0'));
  if (value < min) throw new Problem('common.tooSmall', { min: min / 10 ** decimals });
  if (value > max) throw new Problem('common.tooLarge', { max: max / 10 ** decimals });
  return value;
}

/** The text that fills a field with `value`, which readNumber reads back unchanged. */
export function writeNumber(value, { language, decimals = 0 }) {
  const digits = String(value).padStart(decimals + 1, '0');
  const whole = digits.slice(0, digits.length - decimals);
  const fraction = digits.slice(whole.length).replace(/0+$/, '');
  return fraction ? `${whole}${decimalMarkOf(language)}${fraction}` : whole;
}
