// How much one sync request carries.

/** The most of each kind that a push may hold. */
export const PUSH_LIMITS = { patterns: 100, fields: 5000, entries: 5000 };

/** A push or a page stops growing here, so that it gets through a weak connection in 15 seconds. */
export const BATCH_BYTES = 256 * 1024;
