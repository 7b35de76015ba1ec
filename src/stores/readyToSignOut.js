// The question before signing out, which becomes a warning if some work has not reached the server.
import i18next from 'i18next';
import { describeWork } from '../services/sync/describeWork.js';
import { confirm } from './dialogStore.js';
import { useInventoryStore } from './inventoryStore.js';
import { usePatterns } from './patternStore.js';
import { idsInState, syncNow } from './syncStore.js';

// A first upload can take minutes, and signing out should not.
const PATIENCE_MS = 5000;

function describeUnsynced() {
  const { records } = usePatterns.getState();
  return describeWork({
    patterns: Object.keys(records).length - idsInState(records, 'synced').length,
    stockChanges: useInventoryStore.getState().unsentCount,
  });
}

const tryLastSync = () =>
  new Promise((resolve) => {
    const timer = setTimeout(resolve, PATIENCE_MS);
    syncNow().then(() => resolve(clearTimeout(timer)));
  });

export async function readyToSignOut(usualQuestion) {
  if (describeUnsynced()) await tryLastSync();
  const work = describeUnsynced();
  if (!work) return confirm(usualQuestion);
  return confirm({
    title: i18next.t('sync.signOutTitle'),
    message: i18next.t('sync.signOutMessage', { work }),
    confirmLabel: i18next.t('sync.signOutAnyway'),
    cancelLabel: i18next.t('sync.staySignedIn'),
    destructive: true,
  });
}
