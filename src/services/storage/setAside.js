// Keeps a record that cannot be read where no later save will overwrite it, and reports it.
import { createStore } from 'zustand/vanilla';

export const setAsideRecords = createStore(() => ({ count: 0 }));

export async function setAside(storage, fullKey, text) {
  const [owner, ...path] = fullKey.split('/');
  await storage.multiSet([[[owner, 'unreadable', Date.now(), ...path].join('/'), text]]);
  await storage.multiRemove([fullKey]);
  setAsideRecords.setState(({ count }) => ({ count: count + 1 }));
}
