// What one device's change does to the stored pattern.
//
// A version of the beads is `{ run, step }`: a run is one launch of the app, and its steps rise.
// A pattern's lineage holds the last step of each run that went into it, which is how a repeated
// push is told from a concurrent edit even after other devices have built on it.
import { beadsOf, haveSameBeads, isSame } from '../../../core/sync/patternParts.js';
import { winningWrite } from './lastWrite.js';
import { leavesUnderlayBehind, movesBeads, placesOnMovedBeads } from './underlayFit.js';

const RUNS_REMEMBERED = 200;

export const CONFLICT = Symbol('conflict');

export const neverStored = (id) => ({
  body: { id, deleted: true, version: null },
  lineage: [],
  writes: {},
});

const includes = (lineage, { run, step }) =>
  lineage.some((known) => known.run === run && known.step >= step);

const extend = (lineage, version) =>
  [...lineage.filter(({ run }) => run !== version.run), version].slice(-RUNS_REMEMBERED);

function mergeBeads(stored, change, sender) {
  const { base, seen, underlaySeen, changedAt, ...pattern } = change;
  const { body } = stored;
  const { version } = pattern;
  if (!version || includes(stored.lineage, version)) return stored;
  const lineage = extend(stored.lineage, version);
  // Drawing wins over deleting, whichever arrives first.
  if (body.deleted) return { body: pattern, lineage, writes: {} };
  if (!isSame(base, body.version) && version.run !== body.version.run) {
    return pattern.deleted || haveSameBeads(pattern, body) ? stored : CONFLICT;
  }
  if (pattern.deleted) return { body: pattern, lineage, writes: {} };
  if (leavesUnderlayBehind(stored, change, sender)) return CONFLICT;
  const move = movesBeads(change, body) && { beadsMoved: { deviceId: sender.deviceId } };
  return {
    lineage,
    body: { ...body, ...beadsOf(pattern), version },
    writes: { ...stored.writes, ...move },
  };
}

function mergeDetails(stored, change, sender) {
  // The lineage also holds each device's last change to the underlay, to know a repeat of it.
  const placing = { run: `underlay ${sender.deviceId}`, step: change.changedAt.underlay };
  const isRepeat = stored.lineage.some((known) => isSame(known, placing));
  if (!isRepeat && placesOnMovedBeads(stored, change, sender)) return CONFLICT;

  let merged = stored;
  for (const [name, changedAt] of Object.entries(change.changedAt)) {
    const write = winningWrite(sender, { changedAt, seen: change.seen }, stored.writes[name]);
    if (!write || (name === 'underlay' && isRepeat)) continue;
    const body = { ...merged.body, [name]: change[name] };
    merged = { ...merged, body, writes: { ...merged.writes, [name]: write } };
    if (name === 'underlay') merged.lineage = extend(merged.lineage, placing);
  }
  return merged;
}

/** The row to store, `stored` itself if the change does nothing, or CONFLICT. */
export function mergePattern(stored, change, sender, stamps) {
  const withBeads = mergeBeads(stored, change, sender);
  if (withBeads === CONFLICT) return CONFLICT;
  const merged = withBeads.body.deleted ? withBeads : mergeDetails(withBeads, change, sender);
  if (merged === stored || merged === CONFLICT) return merged;

  const stamp = stamps.next();
  const writes = Object.entries(merged.writes).map(([name, write]) => [name, { stamp, ...write }]);
  const editedAt = Math.min(change.updatedAt ?? Infinity, sender.receivedAt);
  const body = { ...merged.body, stamp, updatedAt: Math.max(editedAt, stored.body.updatedAt ?? 0) };
  return { ...merged, body, writes: Object.fromEntries(writes) };
}
