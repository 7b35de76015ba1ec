// A clock that runs like any other, and can be put forward.
import { milliseconds } from '../../backend/time.js';

export function createMovableClock() {
  let ahead = 0;
  return {
    now: () => new Date(Date.now() + ahead),
    advance(span) {
      ahead += milliseconds(span);
    },
  };
}
