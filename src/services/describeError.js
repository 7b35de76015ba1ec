// Any error as a sentence in the user's language.
import i18next from 'i18next';
import { Problem } from '../../core/Problem.js';

const UNEXPECTED = 'common.errors.unexpected';

export function describeError(error) {
  if (!(error instanceof Problem)) return i18next.t(UNEXPECTED);
  return i18next.t([error.code.replace('.', '.errors.'), UNEXPECTED], error.details);
}
