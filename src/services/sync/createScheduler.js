// Decides when sync runs: soon after a change, every half minute, and with backoff after a failure.

const AFTER_CHANGE_MS = 800;
const POLL_MS = 30_000;
const FIRST_RETRY_MS = 2000;
const LAST_RETRY_MS = 5 * 60_000;

// Spread out, so that devices do not all come back at once after an outage.
const retryDelay = (failures) =>
  Math.min(LAST_RETRY_MS, FIRST_RETRY_MS * 2 ** (failures - 1)) * (0.5 + Math.random() / 2);

/**
 * `round()` resolves to whether it left work for the next. `mayRun()` gates the rounds that nobody
 * asked for, and `onState` hears `isSyncing` and `error`.
 */
export function createScheduler({ round, mayRun, onState, signal }) {
  let timer;
  let running = null;
  let following = null;
  let failures = 0;
  let hasNews = false;

  function wait(ms) {
    clearTimeout(timer);
    timer = setTimeout(() => (mayRun() ? runNow() : wait(POLL_MS)), ms);
  }

  async function run() {
    clearTimeout(timer);
    hasNews = false;
    onState({ isSyncing: true });
    let error = null;
    try {
      if (await round()) hasNews = true;
    } catch (failure) {
      error = failure;
    }
    running = null;
    if (signal.aborted) return null;
    failures = error ? failures + 1 : 0;
    if (error) wait(retryDelay(failures));
    else wait(hasNews ? AFTER_CHANGE_MS : POLL_MS);
    onState({ isSyncing: false, error });
    return error;
  }

  /** Resolves to the error, or null, of a round that starts no earlier than this call. */
  function runNow() {
    if (signal.aborted) return Promise.resolve(null);
    if (!running) return (running = run());
    return (following ??= running.then(() => {
      following = null;
      return runNow();
    }));
  }

  function noteChange() {
    // A change cuts one wait short; further ones join it.
    if (!running && !hasNews) wait(failures ? FIRST_RETRY_MS : AFTER_CHANGE_MS);
    hasNews = true;
  }

  signal.addEventListener('abort', () => clearTimeout(timer));
  return { runNow, noteChange };
}
