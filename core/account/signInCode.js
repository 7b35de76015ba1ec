// The shape and life of a sign-in code.
import { Problem } from '../Problem.js';

export const CODE_LENGTH = 6;
export const CODE_MINUTES = 10;
export const CODE_TRIES = 5;

export const digitsOf = (typed) => typed.normalize('NFKC').replace(/\D/g, '');

export function readSignInCode(typed) {
  const code = digitsOf(typed);
  if (code.length !== CODE_LENGTH) throw new Problem('account.codeShape', { length: CODE_LENGTH });
  return code;
}
