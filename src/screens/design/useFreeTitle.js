// "Pattern 3": the next numbered title that none of the user's patterns has.
import { useTranslation } from 'react-i18next';
import { usePatterns } from '../../stores/patternStore.js';

export function useFreeTitle() {
  const { t } = useTranslation();
  const patterns = Object.values(usePatterns((state) => state.patterns));
  const taken = new Set(patterns.map((pattern) => pattern.title));
  let number = patterns.length + 1;
  while (taken.has(t('patterns.numbered', { number }))) number++;
  return t('patterns.numbered', { number });
}
