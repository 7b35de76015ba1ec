// One owner's patterns. A change holds in memory at once, noted for sync, and is then stored.
import { v4 as uuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import { noteDeletion, noteEdit } from '../../../core/sync/localChanges.js';
import { changedDetails, haveSameBeads } from '../../../core/sync/patternParts.js';
import { keepMine, keepTheirs } from '../../../core/sync/remoteChanges.js';
import { openPatternRecords } from './patternRecords.js';
import { writeBehind } from './writeBehind.js';

/** A pattern keeps its identity while only its sync notes change, so that nothing redraws. */
function shownPattern(record, shown) {
  if (!record || record.deleted) return undefined;
  const { sync, ...pattern } = record;
  const isAlike = shown && haveSameBeads(shown, pattern) && !changedDetails(shown, pattern).length;
  return isAlike ? shown : pattern;
}

function assign(object, key, value) {
  if (value) object[key] = value;
  else delete object[key];
}

/** Its state is `{ patterns, records, saveFailed }`; a record is a pattern with its sync notes. */
export async function openPatternShelf({ owner, storage, isSynced = true, now = Date.now }) {
  const stored = openPatternRecords(owner, storage);
  const { getState, setState, subscribe } = createStore(() => ({
    patterns: {},
    records: {},
    saveFailed: false,
  }));
  const writer = writeBehind(stored, (saveFailed) => {
    if (saveFailed !== getState().saveFailed) setState({ saveFailed });
  });
  const run = uuid();
  let lastTime = 0;
  const moment = () => ({ run, now: (lastTime = Math.max(now(), lastTime + 1)) });
  const recordOf = (id) => getState().records[id];

  function show(entries) {
    const patterns = { ...getState().patterns };
    const records = { ...getState().records };
    let isChanged = false;
    for (const [id, record] of entries) {
      const pattern = shownPattern(record, patterns[id]);
      isChanged ||= pattern !== patterns[id];
      assign(patterns, id, pattern);
      assign(records, id, record);
    }
    setState(isChanged ? { patterns, records } : { records });
  }

  /** Takes `[id, record or null]` pairs, and resolves to whether they reached storage. */
  function commit(entries) {
    const changed = entries.filter(([id, record]) => record !== (recordOf(id) ?? null));
    for (const [id, record] of changed) writer.set(id, record);
    if (changed.length) show(changed);
    return writer.flush();
  }

  const edited = (pattern) => [pattern.id, noteEdit(recordOf(pattern.id), pattern, moment())];
  const noted = (pattern) => (isSynced ? edited(pattern) : [pattern.id, pattern]);

  show(
    (await stored.readAll()).map(([id, record]) => (record.sync ? [id, record] : noted(record))),
  );

  return {
    getState,
    subscribe,
    recordOf,
    commit,
    flush: writer.flush,
    isBehind: writer.isBehind,
    records: () => Object.values(getState().records),

    /** A function that lists the records that pass `test`, looking again only after a change. */
    filtered(test) {
      let source, found;
      return () => {
        const { records } = getState();
        if (records !== source) [source, found] = [records, Object.values(records).filter(test)];
        return found;
      };
    },

    save: (...patterns) => commit(patterns.map(noted)),
    remove: (...ids) =>
      commit(ids.map((id) => [id, isSynced ? noteDeletion(recordOf(id), moment()) : null])),

    /** Whether the user would see a difference if this record were committed. */
    wouldChange(id, record) {
      const shown = getState().patterns[id];
      return shownPattern(record, shown) !== shown;
    },

    keepMine: (id) => commit([[id, keepMine(recordOf(id), moment())]]),
    keepTheirs: (id) => commit([[id, keepTheirs(recordOf(id))]]),
    /** This device's version becomes a new pattern, with the `id` and `title` of `copy`. */
    keepBoth: (id, copy) =>
      commit([edited({ ...getState().patterns[id], ...copy }), [id, keepTheirs(recordOf(id))]]),
  };
}
