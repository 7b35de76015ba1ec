// A view of a store whose listeners hear of changes a moment late, and of a quick run of them once.
// What renders from it stays out of a stroke's own time, and skips most steps of a held Undo.
const LAG_MS = 120;

export function lagBehind(store) {
  const listeners = new Set();
  let timer = null;

  function catchUp() {
    timer = null;
    for (const listener of listeners) listener();
  }

  store.subscribe(() => {
    if (listeners.size > 0) timer ??= setTimeout(catchUp, LAG_MS);
  });

  return {
    ...store,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
