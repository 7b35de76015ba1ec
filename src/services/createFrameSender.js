// Keeps an LED screen up to date. A screen takes under two frames a second, so changes only leave a
// note here, and the newest state is read when its turn comes.
import { isSameFrame } from '../../core/led/frame.js';

// Screens have dropped the link when frames came faster than this.
const REST_MS = 600;
const MAX_TRIES = 3;

/**
 * `read()` gives the `{ frame, brightness }` wanted now. `onDelivery(state, error)` hears "sending",
 * "shown" or "failed". Call `refresh()` after any change.
 */
export function createFrameSender(link, { read, onDelivery }) {
  const shown = { frame: null, brightness: null };
  let isStale = false;
  let isBusy = false;
  let isStopped = false;
  let failures = 0;
  let timer;

  const report = (...news) => isStopped || onDelivery(...news);

  async function sendNewest() {
    const { frame, brightness } = read();
    if (brightness !== shown.brightness) await link.setBrightness(brightness);
    shown.brightness = brightness;
    if (isStopped || !frame) return;
    if (!shown.frame || !isSameFrame(frame, shown.frame)) {
      report('sending');
      shown.frame = null;
      await link.show(frame);
      shown.frame = frame;
    }
    report('shown');
  }

  async function takeTurn() {
    isBusy = isStale;
    if (!isStale) return;
    isStale = false;
    const start = performance.now();
    try {
      await sendNewest();
      failures = 0;
    } catch (error) {
      failures = (failures + 1) % MAX_TRIES;
      if (failures > 0) isStale = true;
      else report('failed', error);
    }
    if (!isStopped) timer = setTimeout(takeTurn, Math.max(0, start + REST_MS - performance.now()));
  }

  return {
    refresh() {
      isStale = true;
      if (isBusy || isStopped) return;
      isBusy = true;
      timer = setTimeout(takeTurn);
    },
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
