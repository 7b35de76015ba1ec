// The patterns open in the editor, and what the rest of the app may know about them.
import { filesInHistory } from '../../core/history/history.js';
import { createQueue } from '../services/createQueue.js';
import { holdPictures } from '../services/pictures/keptPictures.js';
import {
  filesInStoredHistories,
  handOverHistories,
  openHistoryRecords,
  removeHistoriesOfDeletedPatterns,
} from '../services/storage/historyRecords.js';
import { createSession } from './editor/createSession.js';
import { startAutosave } from './editor/startAutosave.js';
import { currentOwner, LOCAL_OWNER, onOwnerChange } from './ownerStore.js';
import { openPattern, usePatterns } from './patternStore.js';

const editors = new Map();
const followers = new Set();
// A pattern that is opened again straight away waits for its last save.
const inTurn = createQueue();

// Work uploaded to an account keeps its undo. On a full disk it opens without.
const takeOverLocalHistories = () => handOverHistories(LOCAL_OWNER, currentOwner()).catch(() => {});

async function start(id) {
  await takeOverLocalHistories();
  const record = usePatterns.getState().patterns[id];
  const pattern = openPattern(id);
  const historyRecords = openHistoryRecords(currentOwner(), id);
  const session = createSession(pattern, await historyRecords.read(pattern));
  session.subscribeToDrawing((drawing) => {
    for (const follower of followers) if (follower.id === id) follower.listener(drawing.pattern);
  });
  const editor = { session, autosave: startAutosave(session, record, historyRecords), holders: 0 };
  editors.set(id, editor);
  return editor;
}

async function stop(editor) {
  const { session, autosave } = editor;
  if (editors.get(session.id) !== editor) return;
  session.cancelStroke();
  await autosave.stop();
  editors.delete(session.id);
}

/** The pattern's session, with `save()` and `close()`. Two screens on one pattern share it. */
export const openEditor = (id) =>
  inTurn(async () => {
    const editor = editors.get(id) ?? (await start(id));
    editor.holders++;
    const close = () => inTurn(() => --editor.holders === 0 && stop(editor));
    return { ...editor.session, save: editor.autosave.save, close };
  });

/** The pattern as it is on screen, with cells that change in place, or undefined if it is not open. */
export const getOpenPattern = (id) => editors.get(id)?.session.store.getState().shown;

/** Hears the open pattern after every change, each move of a finger included. */
export function subscribeToEdits(id, listener) {
  const follower = { id, listener };
  followers.add(follower);
  return () => followers.delete(follower);
}

export function hasUnsavedEdits(id) {
  const session = editors.get(id)?.session;
  return (
    Boolean(session) && (session.isDrawing() || session.store.getState().saveState !== 'saved')
  );
}

holdPictures(filesInStoredHistories);
holdPictures(() =>
  [...editors.values()].flatMap(({ session }) => filesInHistory(session.store.getState().history)),
);

onOwnerChange(() => {
  const leaving = [...editors.values()];
  // The pattern store belongs to the last owner only until this tick ends.
  for (const { autosave } of leaving) autosave.savePatternAtOnce();
  return inTurn(async () => {
    await Promise.all(leaving.map(stop));
    await takeOverLocalHistories();
    await removeHistoriesOfDeletedPatterns();
  });
});
