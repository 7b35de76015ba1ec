// A stored pattern with its cells, following later saves.
import { useMemo } from 'react';
import { unpackCells } from '../../core/pattern/packCells.js';
import { Problem } from '../../core/Problem.js';
import { usePatterns } from '../stores/patternStore.js';

/** Gives `{ pattern }`, or `{ error }` when it is gone or damaged. */
export function usePattern(id) {
  const stored = usePatterns((state) => state.patterns[id]);
  return useMemo(() => {
    if (!stored) return { error: new Problem('patterns.missing') };
    try {
      return { pattern: { ...stored, cells: unpackCells(stored) } };
    } catch (error) {
      return { error };
    }
  }, [stored]);
}
