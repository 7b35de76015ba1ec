// Runs async work from a button: never twice at once, and a failure is shown.
import { useRef, useState } from 'react';
import { showError } from '../stores/toastStore.js';

/** Gives `[run, busy]`. */
export function useAction(work) {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);
  async function run(...args) {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      await work(...args);
    } catch (error) {
      showError(error);
    } finally {
      running.current = false;
      setBusy(false);
    }
  }
  return [run, busy];
}
