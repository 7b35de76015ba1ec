// Writes records after they have changed in memory, and keeps trying when storage refuses.
import { createQueue } from '../createQueue.js';

const RETRY_MS = 5000;

/** `onOutcome(failed)` hears how each attempt went. */
export function writeBehind(records, onOutcome) {
  // The newest value for each key that has not reached storage; null removes the record.
  const unwritten = new Map();
  const inTurn = createQueue();
  let retryTimer;

  async function writeAll() {
    clearTimeout(retryTimer);
    const entries = [...unwritten];
    try {
      // Removing comes first, since it may make the room that the writes need.
      await records.remove(entries.filter(([, value]) => !value).map(([key]) => key));
      await records.writeMany(entries.filter(([, value]) => value));
    } catch {
      retryTimer = setTimeout(flush, RETRY_MS);
      onOutcome(true);
      return false;
    }
    for (const [key, value] of entries) if (unwritten.get(key) === value) unwritten.delete(key);
    onOutcome(false);
    return true;
  }

  /** Resolves to whether everything reached storage. */
  const flush = () => inTurn(writeAll);

  return {
    set: (key, value) => unwritten.set(key, value),
    isBehind: () => unwritten.size > 0,
    flush,
  };
}
