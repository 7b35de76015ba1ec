// Runs a generator a few milliseconds at a time, so that touches and drawing get the thread in between.
// A phone fires timers only on a frame, so a slice ends just short of two.
const SLICE_MS = 28;

/** `onProgress` gets the last value yielded in each slice. Gives a function that drops the run. */
export function runInSlices(steps, { sliceMs = SLICE_MS, onProgress, onResult, onError }) {
  let timer = setTimeout(runSlice);

  function runSlice() {
    const deadline = performance.now() + sliceMs;
    let step;
    try {
      do step = steps.next();
      while (!step.done && performance.now() < deadline);
    } catch (error) {
      onError(error);
      return;
    }
    if (step.done) {
      onResult(step.value);
    } else {
      timer = setTimeout(runSlice);
      onProgress?.(step.value);
    }
  }

  return () => clearTimeout(timer);
}
