// AsyncStorage's calls over IndexedDB, because localStorage is full at about 5 MB.
import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';

const store = createStore('beadlark-storage', 'values');

export const storage = {
  getAllKeys: () => keys(store),
  multiSet: (entries) => setMany(entries, store),
  multiRemove: (unwanted) => delMany(unwanted, store),
  multiGet: async (wanted) =>
    (await getMany(wanted, store)).map((value, position) => [wanted[position], value ?? null]),
};
