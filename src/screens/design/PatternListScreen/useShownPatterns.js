// The patterns, newest first. The list stands still while it is covered, so that the editor's
// autosave draws no thumbnail in the middle of a stroke.
import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { usePatterns } from '../../../stores/patternStore.js';

export function useShownPatterns() {
  const isFocused = useIsFocused();
  const live = usePatterns((state) => (isFocused ? state.patterns : null));
  const [shown, setShown] = useState({});
  if (live && live !== shown) setShown(live);
  return useMemo(() => Object.values(shown).sort((a, b) => b.updatedAt - a.updatedAt), [shown]);
}
