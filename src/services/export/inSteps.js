// Maps over a long job's items, pausing between them so that progress shows and Cancel works.
const WORK_MS = 100;

const nextTurn = () => new Promise((resolve) => setTimeout(resolve));

export async function inSteps(items, work, { onProgress, signal } = {}) {
  const results = [];
  let pauseAt = 0;
  for (const item of items) {
    if (Date.now() >= pauseAt) {
      onProgress?.(results.length / items.length);
      await nextTurn();
      if (signal?.aborted) throw new Error('The export was cancelled');
      pauseAt = Date.now() + WORK_MS;
    }
    results.push(work(item));
  }
  return results;
}
