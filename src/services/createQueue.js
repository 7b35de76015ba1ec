// Runs asynchronous jobs one at a time, in the order given. A failed job does not stop the next.
export function createQueue() {
  let last = Promise.resolve();
  return (job) => {
    const result = last.then(() => job());
    last = result.catch(() => {});
    return result;
  };
}
