// What a device notes on a stored pattern, so that the record is its own place in the sync queue.
//
// record.sync = {
//   base          the server's version of the beads that these were drawn on
//   version       set while the beads, or the deletion, are unsent
//   changedAt     when each unsent detail was changed
//   seen          the stamp of the server's copy that those details were changed on
//   underlaySeen  the stamp of the last copy whose underlay this device took, or chose against
//   picture       { file, mediaId } once the underlay's picture is on the server
//   conflict      the other device's pattern, until the user chooses
// }
import { changedDetails, haveSameBeads } from './patternParts.js';

export const NEVER_SYNCED = {
  base: null,
  version: null,
  changedAt: {},
  seen: 0,
  underlaySeen: 0,
  picture: null,
  conflict: null,
};

export const withSync = (record, changes) => ({ ...record, sync: { ...record.sync, ...changes } });

// Unsent work keeps its run over a restart: the server may hold some of it already.
export const nextVersion = ({ version }, { run, now }) => ({
  run: version?.run ?? run,
  step: Math.max(now, (version?.step ?? 0) + 1),
});

/** `moment` is `{ run, now }`: this launch of the app, and a time that rises within it. */
export function noteDetails(record, names, moment) {
  const changedAt = { ...record.sync.changedAt };
  for (const name of names) changedAt[name] = Math.max(moment.now, (changedAt[name] ?? 0) + 1);
  return withSync(record, { changedAt });
}

/** The record for `pattern`, saved over the record `before` if there was one. */
export function noteEdit(before, pattern, moment) {
  const { sync = NEVER_SYNCED, ...previous } = before ?? {};
  const version = haveSameBeads(previous, pattern) ? sync.version : nextVersion(sync, moment);
  const record = { ...pattern, sync: { ...sync, version } };
  return noteDetails(record, changedDetails(previous, pattern), moment);
}

export const noteDeletion = ({ id, sync }, moment) => ({
  id,
  deleted: true,
  sync: { ...NEVER_SYNCED, base: sync.base, version: nextVersion(sync, moment) },
});

/** The server has dropped the underlay's picture, so both are to be sent again. */
export const noteLostPicture = (record) =>
  withSync(record, {
    picture: null,
    changedAt: { underlay: record.updatedAt, ...record.sync.changedAt },
  });

export const awaitsUpload = ({ underlay, sync }) =>
  Boolean(underlay) && underlay.file !== sync.picture?.file;

const isUnsent = ({ sync }) => Boolean(sync.version) || Object.keys(sync.changedAt).length > 0;

// The beads go ahead without an underlay whose picture is still to be uploaded.
function sendableDetails(record) {
  const { underlay, ...others } = record.sync.changedAt;
  return awaitsUpload(record) ? others : record.sync.changedAt;
}

export const isSendable = (record) =>
  !record.sync.conflict &&
  isUnsent(record) &&
  isUnsent(withSync(record, { changedAt: sendableDetails(record) }));

function sendableUnderlay(record) {
  if (!record.underlay || awaitsUpload(record)) return null;
  const { file, ...placing } = record.underlay;
  return { ...placing, mediaId: record.sync.picture.mediaId };
}

/** The record as a push carries it. */
export function toChange(record) {
  const { sync, packedCells, ...pattern } = record;
  return {
    ...pattern,
    ...(sync.version && { version: sync.version, packedCells }),
    base: sync.base,
    seen: sync.seen,
    underlaySeen: sync.underlaySeen,
    changedAt: sendableDetails(record),
    underlay: sendableUnderlay(record),
  };
}

/** A signed-out pattern has no sync notes, and is always local. */
export function syncStateOf(record) {
  if (record.sync?.conflict) return 'conflict';
  return !record.sync || isUnsent(record) ? 'local' : 'synced';
}
