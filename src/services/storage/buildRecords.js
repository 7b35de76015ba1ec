// How far each pattern has been built. A half-filled board lies beside one device, so this is kept
// by the device and is not synced.
import { openRecords, ownersOf } from './records.js';
import { openPatternRecords } from './patternRecords.js';

/** `board` is a board's number, `color` the lit palette index (null for all) and `row` the one being read. */
export const NOT_STARTED = { ticks: [], board: undefined, color: undefined, row: null };

const openBuildRecords = () =>
  openRecords({ kind: 'build', isValid: (progress) => Array.isArray(progress.ticks) });

export const readProgress = async (patternId) =>
  (await openBuildRecords().read(patternId)) ?? NOT_STARTED;

export const writeProgress = (patternId, progress) => openBuildRecords().write(patternId, progress);

/** Drops the progress of patterns that no account on this device has any more. */
export async function sweepProgress() {
  const owners = await ownersOf('pattern');
  const kept = await Promise.all(owners.map((owner) => openPatternRecords(owner).keys()));
  const patternIds = new Set(kept.flat());
  const records = openBuildRecords();
  await records.remove((await records.keys()).filter((id) => !patternIds.has(id)));
}
