// The parts of a pattern, by how two devices' changes to them are reconciled.

/** These change together, and two concurrent changes are a conflict. */
const BEAD_FIELDS = ['width', 'height', 'paletteId', 'packedCells'];

/** For each of these, the last write wins. */
export const DETAIL_FIELDS = ['title', 'boardId', 'underlay'];

export const beadsOf = (pattern) =>
  Object.fromEntries(BEAD_FIELDS.map((field) => [field, pattern[field]]));

export const haveSameBeads = (a, b) => BEAD_FIELDS.every((field) => a[field] === b[field]);

/** Compares plain values, and flat objects such as an underlay or a version. */
export function isSame(a, b) {
  if (!a || !b || typeof a !== 'object') return a === b;
  return Object.keys({ ...a, ...b }).every((key) => a[key] === b[key]);
}

export const changedDetails = (before, after) =>
  DETAIL_FIELDS.filter((field) => !isSame(before[field], after[field]));
