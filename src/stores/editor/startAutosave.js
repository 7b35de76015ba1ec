// Keeps a session and the stored pattern in step: saves edits, and takes up changes made elsewhere.
import { EMPTY_HISTORY, trimHistory } from '../../../core/history/history.js';
import { changedFields, editedFieldsOf } from '../../../core/history/steps.js';
import { packCells, packCellsInSteps } from '../../../core/pattern/packCells.js';
import { createQueue } from '../../services/createQueue.js';
import { runInSlices } from '../../services/runInSlices.js';
import { flushPatterns, openPattern, updatePattern, usePatterns } from '../patternStore.js';

const AUTOSAVE_MS = 5000;
// Leaves most of each frame to the stroke under way.
const SLICE_MS = 3;

function haveSameCells({ cells: a }, { cells: b }) {
  const { length } = a;
  let i = 0;
  while (i < length && a[i] === b[i]) i++;
  return i === length && i === b.length;
}

const succeeds = (work) => work.then(() => true).catch(() => false);

/** `record` is the pattern store's record that the session was opened from. */
export function startAutosave(session, record, historyRecords) {
  const { id, store } = session;
  const inTurn = createQueue();
  let lastRecord = record;
  // What the pattern store and the history records were last given.
  let { pattern: savedPattern, history: savedHistory } = store.getState();
  let isOwnUpdate = false;
  let isStopped = false;
  let timer = null;
  let stopPacking;

  const takeSnapshot = () => ({ ...store.getState(), patternBefore: savedPattern });

  function savePattern({ pattern, packedCells }) {
    const changes = editedFieldsOf(pattern, changedFields(savedPattern, pattern));
    if (!haveSameCells(savedPattern, pattern)) {
      changes.packedCells = packedCells ?? packCells(pattern.cells);
    }
    savedPattern = pattern;
    const isDeleted = !usePatterns.getState().patterns[id];
    if (isDeleted || Object.keys(changes).length === 0) return flushPatterns();
    isOwnUpdate = true;
    const written = updatePattern(id, changes);
    isOwnUpdate = false;
    return written;
  }

  async function write(snapshot = takeSnapshot()) {
    clearTimeout(timer);
    timer = null;
    stopPacking?.();
    if (store.getState().saveState === 'saved' && store.getState().history === savedHistory) return;
    const { pattern, history, patternBefore } = snapshot;
    // The beads matter more than their history, so they are saved even where it cannot be.
    const isPrepared = await succeeds(historyRecords.prepare(pattern, history));
    // The stored pattern changed meanwhile, so what was just prepared is stale.
    if (savedPattern !== patternBefore) return write();
    const isStored = await savePattern(snapshot);
    if (isPrepared && isStored && (await succeeds(historyRecords.settle()))) savedHistory = history;
    const hasMovedOn = store.getState().history !== history;
    if (!isStored) store.setState({ saveState: 'failed' });
    else store.setState({ saveState: hasMovedOn ? 'saving' : 'saved' });
    if (store.getState().history !== savedHistory) saveSoon();
  }

  // In one go, since a phone stops an app's timers when it goes to the background.
  const save = () => inTurn(() => write());

  function saveUnnoticed() {
    const snapshot = takeSnapshot();
    stopPacking = runInSlices(packCellsInSteps(snapshot.pattern.cells), {
      sliceMs: SLICE_MS,
      onResult: (packedCells) => inTurn(() => write({ ...snapshot, packedCells })),
      onError: save,
    });
  }

  function saveSoon() {
    if (!isStopped) timer ??= setTimeout(saveUnnoticed, AUTOSAVE_MS);
  }

  function followSession(state, previous) {
    if (state.history === previous.history) return;
    saveSoon();
    if (state.saveState === 'saved' && state.pattern !== savedPattern) {
      store.setState({ saveState: 'saving' });
    }
  }

  function followStore({ patterns }) {
    const [previous, next] = [lastRecord, patterns[id]];
    if (!next || next === previous) return;
    lastRecord = next;
    if (isOwnUpdate) return;
    const fields = changedFields(previous, next);
    if (fields.length === 0 && next.packedCells === previous.packedCells) return;
    const arrived = openPattern(id);
    const keepsBeads =
      fields.every((field) => field === 'underlay' || field === 'boardId') &&
      haveSameCells(arrived, savedPattern);
    const { pattern, history } = store.getState();
    savedPattern = arrived;
    if (keepsBeads) session.reload({ ...pattern, ...editedFieldsOf(arrived, fields) }, history);
    else session.reload(arrived, EMPTY_HISTORY);
  }

  const subscriptions = [store.subscribe(followSession), usePatterns.subscribe(followStore)];
  followStore(usePatterns.getState());

  return {
    save,

    /** Hands the beads to the pattern store in this very tick, without waiting for the history. */
    savePatternAtOnce: () => savePattern(store.getState()),

    stop() {
      isStopped = true;
      const { pattern, history } = store.getState();
      store.setState({ history: trimHistory(history, pattern.underlay?.file) });
      return save().finally(() => subscriptions.forEach((unsubscribe) => unsubscribe()));
    },
  };
}
