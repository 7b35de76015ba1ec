// Storage and files in memory, with Android's limits.
const ROW_LIMIT = 2 * 1024 * 1024;

/** Set `failWrites` to play a full disk. `values` is the Map behind it. */
export function memoryStorage({ capacity = Infinity } = {}) {
  const values = new Map();
  const sizeOf = (entries) =>
    entries.reduce((sum, [key, text]) => sum + key.length + text.length, 0);
  const storage = {
    values,
    failWrites: false,
    getAllKeys: async () => [...values.keys()],
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
    async multiGet(keys) {
      const entries = keys.map((key) => [key, values.get(key) ?? null]);
      if (entries.some(([, text]) => Buffer.byteLength(text ?? '') > ROW_LIMIT)) {
        throw new Error("Couldn't read row 0, col 0 from CursorWindow");
      }
      return entries;
    },
    async multiSet(entries) {
      const isFull =
        capacity < Infinity && sizeOf([...new Map([...values, ...entries])]) > capacity;
      if (storage.failWrites || isFull) throw new Error('database or disk is full');
      for (const [key, text] of entries) values.set(key, text);
    },
  };
  return storage;
}

export function memoryFiles() {
  const files = new Map();
  return {
    write: async (name, bytes) => void files.set(name, bytes),
    read: async (name) => files.get(name),
    exists: async (name) => files.has(name),
    list: async () => [...files.keys()],
    uriOf: async (name) =>
      files.has(name) ? `data:;base64,${Buffer.from(files.get(name)).toString('base64')}` : null,
    remove: async (name) => void files.delete(name),
  };
}
