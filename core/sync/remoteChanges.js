// What the server's copy of a pattern does to a device's record. Each gives null for no record.
import { awaitsUpload, NEVER_SYNCED, nextVersion, noteDetails, withSync } from './localChanges.js';
import { haveSameBeads, isSame } from './patternParts.js';

function localUnderlay(remoteUnderlay, knownPicture) {
  if (!remoteUnderlay) return { underlay: null, picture: null };
  const { mediaId, ...placing } = remoteUnderlay;
  const file = knownPicture?.mediaId === mediaId ? knownPicture.file : `picture-${mediaId}`;
  return { underlay: { file, ...placing }, picture: { file, mediaId } };
}

/** Unsent beads are left alone: their push is answered with the server's copy, or with a conflict. */
export function takeRemote(record, remote) {
  const sync = record?.sync ?? NEVER_SYNCED;
  if (sync.conflict) return withSync(record, { conflict: remote.deleted ? null : remote });
  if (sync.version) return record;
  if (remote.deleted) return null;
  // So are the beads beneath an unsent underlay, which may not fit the server's.
  const isUnderlayUnsent = 'underlay' in sync.changedAt;
  if (isUnderlayUnsent && record.underlay && !haveSameBeads(record, remote)) return record;

  const { version, stamp, ...pattern } = remote;
  const unsent = Object.keys(sync.changedAt);
  const { underlay, picture } = localUnderlay(remote.underlay, sync.picture);
  const taken = {
    ...pattern,
    underlay,
    sync: { ...sync, base: version, seen: unsent.length ? sync.seen : stamp },
  };
  for (const name of unsent) taken[name] = record[name];
  return isUnderlayUnsent ? taken : withSync(taken, { picture, underlaySeen: stamp });
}

/** The server has answered the push of `sent`. What was changed here since then stays unsent. */
export function takeAnswer(record, sent, remote) {
  const { base, version, changedAt } = record.sync;
  // A server restored from a backup may never have heard of the pattern; it is sent again, whole.
  if (!remote.version) return withSync(record, { version: version ?? base });
  const stillUnsent = Object.entries(changedAt).filter(([name, at]) => at !== sent.changedAt[name]);
  const confirmed = withSync(record, {
    base: haveSameBeads(sent, remote) ? remote.version : base,
    version: isSame(version, sent.version) ? null : version,
    changedAt: Object.fromEntries(stillUnsent),
  });
  return takeRemote(confirmed, remote);
}

export const takeConflict = (record, remote) =>
  record.deleted ? record : withSync(record, { conflict: remote });

// An underlay is placed on the pegs, so in both choices it goes with the beads that are kept.

export function keepMine(record, moment) {
  const { conflict, picture } = record.sync;
  const theirs = localUnderlay(conflict.underlay, picture).underlay;
  const version = nextVersion(record.sync, moment);
  const rebased = withSync(record, {
    base: conflict.version,
    underlaySeen: conflict.stamp,
    version,
    conflict: null,
  });
  const differs = awaitsUpload(record) || !isSame(record.underlay, theirs);
  return noteDetails(rebased, differs ? ['underlay'] : [], moment);
}

export function keepTheirs(record) {
  const { underlay, ...changedAt } = record.sync.changedAt;
  const yielded = withSync(record, { version: null, changedAt, conflict: null });
  return takeRemote(yielded, record.sync.conflict);
}
