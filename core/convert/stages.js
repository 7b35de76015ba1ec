// Long work is written as generators that yield their progress, 0 to 1, every few milliseconds.

/** Runs such a generator to its end, and gives its result. */
export function finish(steps) {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** Runs `steps` as the part of a larger job that lies between two marks of its progress. */
export function* between(from, to, steps) {
  for (;;) {
    const { done, value } = steps.next();
    if (done) return value;
    yield from + (to - from) * value;
  }
}

/**
 * A stage that remembers its last result. It starts again only when its `source` is another
 * object or its `options` differ, and work that a dropped run left half done is carried on.
 */
export function createStage(work) {
  let last = null;
  return function* run(source, options) {
    const key = JSON.stringify(options);
    if (!last || last.source !== source || last.key !== key) {
      last = { source, key, steps: work(source, options), step: null };
    }
    const job = last;
    try {
      while (!job.step?.done) {
        job.step = job.steps.next();
        if (!job.step.done) yield job.step.value;
      }
    } catch (error) {
      last = null;
      throw error;
    }
    return job.step.value;
  };
}
