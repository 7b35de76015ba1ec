// The title for a copy of a pattern: marked as one, if there is room.
import i18next from 'i18next';
import { MAX_TITLE_LENGTH } from '../../../core/pattern/limits.js';
import { countCharacters } from '../../../core/text/countCharacters.js';

export function copyTitle(title) {
  const marked = i18next.t('patterns.copyOf', { title });
  return countCharacters(marked) > MAX_TITLE_LENGTH ? title : marked;
}
