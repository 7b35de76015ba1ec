// Keeps a session and the stored pattern in step: saves edits, and takes up changes made elsewhere.
import { EMPTY_HISTORY, trimHistory } from '../../../core/history/history.js';
import { changedFields } from '../../../core/history/steps.js';
import { packCells } from '../../../core/pattern/packCells.js';
import { createQueue } from '../../services/createQueue.js';
import { flushPatterns, openPattern, updatePattern, usePatterns } from '../patternStore.js';

const AUTOSAVE_MS = 5000;

const pick = (pattern, fields) =>
  Object.fromEntries(fields.map((field) => [field, pattern[field]]));

const haveSameCells = (a, b) =>
  a.cells.length === b.cells.length && a.cells.every((cell, i) => cell === b.cells[i]);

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

  function savePattern(pattern) {
    const changes = pick(pattern, changedFields(savedPattern, pattern));
    if (!haveSameCells(savedPattern, pattern)) changes.packedCells = packCells(pattern.cells);
    savedPattern = pattern;
    const isDeleted = !usePatterns.getState().patterns[id];
    if (isDeleted || Object.keys(changes).length === 0) return flushPatterns();
    isOwnUpdate = true;
    const written = updatePattern(id, changes);
    isOwnUpdate = false;
    return written;
  }

  async function write() {
    clearTimeout(timer);
    timer = null;
    const { pattern, history, saveState } = store.getState();
    if (saveState === 'saved' && history === savedHistory) return;
    const patternBefore = savedPattern;
    // The beads matter more than their history, so they are saved even where it cannot be.
    const isPrepared = await succeeds(historyRecords.prepare(pattern, history));
    // The stored pattern changed meanwhile, so what was just prepared is stale.
    if (savedPattern !== patternBefore) return write();
    const isStored = await savePattern(pattern);
    if (isPrepared && isStored && (await succeeds(historyRecords.settle()))) savedHistory = history;
    const hasMovedOn = store.getState().history !== history;
    if (!isStored) store.setState({ saveState: 'failed' });
    else store.setState({ saveState: hasMovedOn ? 'saving' : 'saved' });
    if (store.getState().history !== savedHistory) saveSoon();
  }

  const save = () => inTurn(write);

  // Packing a large board takes a frame or two, which would show in the middle of a stroke.
  function saveBetweenStrokes() {
    if (!session.isDrawing()) return save();
    const stopWaiting = session.subscribeToDrawing(() => {
      if (session.isDrawing()) return;
      stopWaiting();
      timer = setTimeout(save);
    });
  }

  function saveSoon() {
    if (!isStopped) timer ??= setTimeout(saveBetweenStrokes, AUTOSAVE_MS);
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
    if (keepsBeads) session.reload({ ...pattern, ...pick(arrived, fields) }, history);
    else session.reload(arrived, EMPTY_HISTORY);
  }

  const subscriptions = [store.subscribe(followSession), usePatterns.subscribe(followStore)];
  followStore(usePatterns.getState());

  return {
    save,

    /** Hands the beads to the pattern store in this very tick, without waiting for the history. */
    savePatternAtOnce: () => savePattern(store.getState().pattern),

    stop() {
      isStopped = true;
      const { pattern, history } = store.getState();
      store.setState({ history: trimHistory(history, pattern.underlay?.file) });
      return save().finally(() => subscriptions.forEach((unsubscribe) => unsubscribe()));
    },
  };
}
