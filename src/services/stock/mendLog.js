// Carrying on after a page of a log is lost. The counts are stored apart from it and are still
// right, so `restore` entries set them again: an estimate in the gap, and exactly at the log's end.
import { countsBefore, replay } from '../../../core/stock/ledger.js';
import { MAX_COUNT } from '../../../core/stock/quantities.js';
import { MAX_LINES } from '../../../core/stock/readEntry.js';
import { lengthOf } from './logPages.js';
import { isOwn } from './shelf.js';

const withoutStandIns = (log) => log.map((entry) => (entry?.standsIn ? null : entry));

const beadsThatDiffer = (one, other) =>
  Object.keys({ ...one, ...other }).filter((bead) => one[bead] !== other[bead]);

export async function mendLog(shelf, inventory, { now, newId }) {
  const { counts, lastSeq, unsent } = inventory;
  const salvaged = await shelf.salvageLog(inventory);
  const log = withoutStandIns(salvaged);
  const beads = beadsThatDiffer(replay(log.filter(Boolean)).counts, counts);
  // If the server has every lost entry, sync brings them back. The restores then only stand in for
  // them on this device, since elsewhere they would override changes that this one has not seen.
  const standsIn = log.slice(unsent.start).filter(Boolean).filter(isOwn).length === unsent.entries;

  const restores = (wanted, stamp) =>
    Array.from({ length: Math.ceil(beads.length / MAX_LINES) }, (_, part) => ({
      id: newId(),
      ...stamp,
      reason: 'restore',
      lines: beads.slice(part * MAX_LINES, (part + 1) * MAX_LINES).map((bead) => ({
        bead,
        count: bead in wanted ? Math.min(wanted[bead], MAX_COUNT) : null,
      })),
      ...(standsIn && { standsIn, received: true }),
    }));

  // Without the estimate, later deductions would read as short, and return nothing if taken back.
  const gapEnd = salvaged.lastIndexOf(null) + 1;
  const { seq, at } = salvaged[gapEnd] ?? { seq: lastSeq, at: now };
  const estimate = countsBefore(log.slice(gapEnd).filter(Boolean), counts);
  const opening = restores(estimate, { seq: Math.max(0, seq - 1), at });
  const first = standsIn ? 0 : unsent.start;
  for (let place = gapEnd - 1; opening.length && place >= first && !log[place]; place--) {
    log[place] = opening.pop();
  }

  const closing = restores(counts, { seq: lastSeq + 1, at: now });
  const mended = await shelf.withEntries(await shelf.withLog(inventory, salvaged, log), closing);
  const lost = salvaged.filter((entry) => !entry).length + (inventory.awaited?.entries ?? 0);
  await shelf.save({ ...mended, awaited: standsIn ? { entries: lost, lastSeq } : undefined });
}

/** Counts what sync has added to an inventory. Stand-ins go once all that was lost is back. */
export async function noteReturns(shelf, previous, inventory) {
  const added = await shelf.readLog(inventory, lengthOf(previous.log));
  const { entries, lastSeq } = inventory.awaited;
  const left = entries - added.filter(({ seq }) => seq <= lastSeq).length;
  if (left > 0) return { ...inventory, awaited: { entries: left, lastSeq } };
  const log = await shelf.readLog(inventory);
  return { ...(await shelf.withLog(inventory, log, withoutStandIns(log))), awaited: undefined };
}
