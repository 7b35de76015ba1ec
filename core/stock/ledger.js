// Counts follow from log entries. An entry is one action, with a line for each bead:
//   { bead, delta }  adds or takes beads, stopping at 0
//   { bead, count }  is a recount, which two devices may both make without doubling it;
//                    a count of null takes the bead off the list
// An entry with `undoes` has no lines: it reverses what the named entry really did.

const UNDOABLE_REASONS = ['add', 'deduct'];

/** The order that every device replays in, whatever order the entries arrived in. */
export const inLogOrder = (entries) =>
  [...entries].sort((a, b) => a.seq - b.seq || (a.id < b.id ? -1 : 1));

/** Follows the clock, yet never sorts an entry before one that its device had already seen. */
export const nextSeq = (lastSeq, now) => Math.max(now, lastSeq + 1);

/**
 * A log, in its order of arrival, with the entries that pass `isFresh` moved from this device's
 * clock, which is `error` ahead, to the server's. Each still follows all that came before it.
 */
export function setToServerTime(log, isFresh, { now, error }) {
  let lastSeq = 0;
  return log.map((entry, place) => {
    if (!isFresh(entry, place)) {
      lastSeq = Math.max(lastSeq, entry.seq);
      return entry;
    }
    const at = Math.max(0, Math.min(entry.at, now) - error);
    // After a clock was set back an entry's time is unknown, and a restore tells only of the past.
    // Both go as early as they can, where they override nothing that this device had not seen.
    const isDated = entry.at <= now && entry.reason !== 'restore';
    lastSeq = nextSeq(lastSeq, isDated ? at : 0);
    return { ...entry, at, seq: lastSeq };
  });
}

export const canUndo = (step) => !step.undone && UNDOABLE_REASONS.includes(step.entry.reason);

function applyLine(counts, { bead, delta, count }) {
  const known = counts[bead];
  const before = known ?? 0;
  const wanted = delta === undefined ? (count ?? 0) : before + delta;
  const after = wanted < 0 ? 0 : wanted;
  const isNew = known === undefined;
  if (count === null) delete counts[bead];
  else if (!isNew || wanted >= 0) counts[bead] = after;
  return { bead, delta: after - before, shortfall: after - wanted, count: after, isNew };
}

function linesThatReverse(moves, counts) {
  return moves.flatMap(({ bead, delta, isNew }) => {
    const count = counts[bead];
    if (delta === 0 || (delta > 0 && count === undefined)) return [];
    return isNew && count <= delta ? { bead, count: null } : { bead, delta: -delta };
  });
}

/**
 * The counts after `entries`, and a step for each, oldest first: `{ entry, moves, undone,
 * original }`. A move is what really happened to one bead; `original` is the entry undone.
 */
export function replay(entries, startCounts = {}) {
  const counts = { ...startCounts };
  const steps = [];
  const targets = new Map();
  for (const { undoes } of entries) if (undoes) targets.set(undoes, null);
  const apply = (line) => applyLine(counts, line);

  for (const entry of inLogOrder(entries)) {
    const target = entry.undoes && targets.get(entry.undoes);
    // Two devices may undo the same entry while offline; the beads come back once.
    if (entry.undoes && !(target && canUndo(target))) continue;
    if (target) target.undone = true;
    const lines = target ? linesThatReverse(target.moves, counts) : entry.lines;
    const step = { entry, moves: lines.map(apply), undone: false, original: target?.entry };
    if (targets.has(entry.id)) targets.set(entry.id, step);
    steps.push(step);
  }
  return { counts, steps };
}

/** The least counts from which `entries` lead to `counts`, supposing that no deduction was short. */
export function countsBefore(entries, counts) {
  const before = { ...counts };
  const undone = new Set(entries.map((entry) => entry.undoes));
  for (const { id, lines } of inLogOrder(entries).reverse()) {
    if (undone.has(id)) continue;
    for (const { bead, delta } of lines) {
      before[bead] = delta === undefined ? 0 : Math.max(0, (before[bead] ?? 0) - delta);
    }
  }
  return before;
}

/** The steps of a log, newest first; with `bead`, only what happened to that bead. */
export function history(entries, bead) {
  if (!bead) return replay(entries).steps.reverse();
  const isOwn = (line) => line.bead === bead;
  const own = entries
    .filter((entry) => entry.undoes || entry.lines.some(isOwn))
    .map((entry) => ({ ...entry, lines: entry.lines.filter(isOwn) }));
  return history(own).filter((step) => step.moves.length);
}

/** The deductions for a pattern that have not been taken back. */
export function standingDeductions(entries, patternId) {
  const related = entries.filter((entry) => entry.undoes || entry.patternId === patternId);
  const undone = new Set(related.map((entry) => entry.undoes));
  return related.filter((entry) => entry.reason === 'deduct' && !undone.has(entry.id));
}
