// The document folder, as blobs in IndexedDB.
import { createStore, del, get, keys, set } from 'idb-keyval';

const store = createStore('beadlark-files', 'files');

export const files = {
  write: (name, bytes) => set(name, new Blob([bytes]), store),
  read: async (name) => new Uint8Array(await (await get(name, store)).arrayBuffer()),
  exists: async (name) => (await get(name, store)) !== undefined,
  list: () => keys(store),
  async uriOf(name) {
    const blob = await get(name, store);
    return blob ? URL.createObjectURL(blob) : null;
  },
  remove: (name) => del(name, store),
};
