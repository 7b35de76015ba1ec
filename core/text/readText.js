// The one check on free text, shared by forms and routes.
import { Problem } from '../Problem.js';
import { countCharacters } from './countCharacters.js';

// The longest emoji take 15 code units; anything denser is refused without being segmented.
const MAX_UNITS_PER_CHARACTER = 16;

/** The text without outer spaces, or a Problem that says what is wrong with it. */
export function readText(typed, { max, required = true }) {
  // PostgreSQL cannot store NUL or half an emoji, and nobody means to type either.
  const text = typed.replace(/[\0\ud800-\udfff]/gu, '').trim();
  if (required && !text) throw new Problem('common.required');
  if (text.length > max * MAX_UNITS_PER_CHARACTER || countCharacters(text) > max) {
    throw new Problem('common.tooLong', { max });
  }
  return text;
}
