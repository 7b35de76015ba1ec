// Carrying on after a page of a log is lost. The counts are stored apart from it and are still
// right, so `restore` entries set them again at the log's end.
import { MAX_COUNT } from '../../../core/stock/quantities.js';
import { MAX_LINES } from '../../../core/stock/readEntry.js';
import { lengthOf } from './logPages.js';

function linesBetween(found, kept) {
  const beads = Object.keys({ ...found, ...kept }).filter((bead) => found[bead] !== kept[bead]);
  return beads.map((bead) => ({
    bead,
    count: bead in kept ? Math.min(kept[bead], MAX_COUNT) : null,
  }));
}

const withoutStandIns = (log) => log.map((entry) => (entry?.standsIn ? null : entry));

/**
 * If the server has every lost entry, sync brings them back. The restore then only stands in for
 * them on this device, since elsewhere it would override changes that this one has not seen.
 */
export async function mendLog(shelf, inventory, { at, newId }) {
  const salvaged = await shelf.salvageLog(inventory);
  const rest = await shelf.withLog(inventory, salvaged, withoutStandIns(salvaged));
  const seq = inventory.lastSeq + 1;
  const standsIn = rest.unsent.entries === inventory.unsent.entries;
  const marks = standsIn && { standsIn, received: true };
  const lost = salvaged.filter((entry) => !entry).length + (inventory.awaited?.entries ?? 0);

  const lines = linesBetween(rest.counts, inventory.counts);
  const entries = [];
  while (lines.length) {
    const own = lines.splice(0, MAX_LINES);
    entries.push({ id: newId(), seq, at, reason: 'restore', lines: own, ...marks });
  }
  const awaited = standsIn ? { entries: lost, before: seq } : undefined;
  await shelf.save({ ...(await shelf.withEntries(rest, entries)), awaited });
}

/** Counts what sync has added to an inventory. Stand-ins go once all that was lost is back. */
export async function noteReturns(shelf, previous, inventory) {
  const added = await shelf.readLog(inventory, lengthOf(previous.log));
  const { entries, before } = inventory.awaited;
  const left = entries - added.filter(({ seq }) => seq < before).length;
  if (left > 0) return { ...inventory, awaited: { entries: left, before } };
  const log = await shelf.readLog(inventory);
  return { ...(await shelf.withLog(inventory, log, withoutStandIns(log))), awaited: undefined };
}
