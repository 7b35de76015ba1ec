// Moves the patterns made while signed out onto an account's shelf.
import { v4 as uuid } from 'uuid';
import { Problem } from '../../../core/Problem.js';

/** They leave the old shelf only once stored on the new one, so this is safe to repeat after a crash. */
export async function takeOverPatterns(shelf, localShelf) {
  const patterns = Object.values(localShelf.getState().patterns);
  // A pattern left on both shelves, and changed since on either, must not replace its twin.
  const hasDiverged = (pattern) =>
    shelf.recordOf(pattern.id) && shelf.wouldChange(pattern.id, pattern);
  const arrivals = patterns.map((pattern) =>
    hasDiverged(pattern) ? { ...pattern, id: uuid() } : pattern,
  );
  if (!(await shelf.save(...arrivals))) throw new Problem('common.saveFailed');
  await localShelf.remove(...patterns.map(({ id }) => id));
}
