// Runs sync for whoever is signed in, and says how it is going.
import { AppState } from 'react-native';
import { create } from 'zustand';
import { syncStateOf } from '../../core/sync/localChanges.js';
import { credentials } from '../services/api/credentials.js';
import { syncApiFor } from '../services/api/syncApi.js';
import { device } from '../services/device.js';
import { createScheduler } from '../services/sync/createScheduler.js';
import { openSyncClient } from '../services/sync/openSyncClient.js';
import { createStoredStore } from './createStoredStore.js';
import { hasUnsavedEdits } from './editorStore.js';
import { stockroomOf, useInventoryStore } from './inventoryStore.js';
import { useNetwork } from './networkStore.js';
import { currentOwner } from './ownerStore.js';
import { patternShelfOf, usePatterns } from './patternStore.js';

const AT_REST = { isSyncing: false, error: null };

export const useSync = create(() => AT_REST);

export const useLastSync = createStoredStore({
  name: 'lastSync',
  perOwner: true,
  defaults: { at: null },
});

let scheduler = null;

/** Resolves to `{ error }` once a whole round has run. */
export const syncNow = async () => ({ error: await scheduler?.runNow() });

export const idsInState = (records, state) =>
  Object.keys(records).filter((id) => syncStateOf(records[id]) === state);

function scheduleFor(owner, token, signal) {
  let syncRound;
  async function round() {
    syncRound ??= await openSyncClient({
      owner,
      files: device.files,
      shelf: await patternShelfOf(owner),
      stockroom: await stockroomOf(owner),
      server: syncApiFor({ token, signal }),
      isBeingEdited: hasUnsavedEdits,
    });
    await syncRound();
    if (!signal.aborted) useLastSync.setState({ at: Date.now() });
  }
  const mayRun = () => useNetwork.getState().isOnline && AppState.currentState !== 'background';
  return createScheduler({ round, mayRun, signal, onState: useSync.setState });
}

// The editor saves as the app leaves the screen, when timers may no longer fire.
const noteChange = () =>
  AppState.currentState === 'background' ? syncNow() : scheduler?.noteChange();

/** Returns the function that stops it. */
export function startSync() {
  let session;
  function follow({ token }) {
    session?.abort();
    session = new AbortController();
    scheduler = token ? scheduleFor(currentOwner(), token, session.signal) : null;
    useSync.setState(AT_REST);
    syncNow();
  }

  const appState = AppState.addEventListener('change', syncNow);
  const unsubscribers = [
    credentials.subscribe(follow),
    useNetwork.subscribe(({ isOnline }, before) => isOnline && !before.isOnline && syncNow()),
    usePatterns.subscribe(({ patterns, records }, before) => {
      if (patterns !== before.patterns && idsInState(records, 'local').length) noteChange();
    }),
    useInventoryStore.subscribe(
      ({ unsentCount }, before) => unsentCount > before.unsentCount && noteChange(),
    ),
  ];
  follow(credentials.getState());

  return () => {
    appState.remove();
    for (const unsubscribe of unsubscribers) unsubscribe();
    follow({ token: null });
  };
}
