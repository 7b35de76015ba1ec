// A small zustand store that is kept over a restart, as one versioned record.
import { create } from 'zustand';
import { DEVICE_OWNER, openRecords } from '../services/storage/records.js';
import { onOwnerChange } from './ownerStore.js';
import { showError } from './toastStore.js';

/**
 * Loaded before the first screen; every `setState` is saved. With `perOwner`, each account has
 * its own copy. Other options go to `openRecords`.
 */
export function createStoredStore({ name, defaults, perOwner = false, ...format }) {
  const store = create(() => defaults);
  let records = null;

  onOwnerChange(async (owner) => {
    if (records && !perOwner) return;
    const opened = openRecords({
      kind: 'state',
      owner: perOwner ? owner : DEVICE_OWNER,
      ...format,
    });
    const stored = await opened.read(name);
    records = null;
    store.setState({ ...defaults, ...stored }, true);
    records = opened;
  });
  store.subscribe((state) => records?.write(name, state).catch(showError));

  return store;
}
