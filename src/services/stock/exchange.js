// What sync needs of the inventories: what is still to send, and taking in what came.
import { setToServerTime } from '../../../core/stock/ledger.js';
import { lengthOf } from './logPages.js';
import { noteReturns } from './mendLog.js';
import { isOwn } from './shelf.js';

// Nobody changes one bead on two devices within this many milliseconds.
const HARMLESS_CLOCK_ERROR = 3000;

export const countUnsent = (shelf) =>
  shelf
    .all()
    .reduce((sum, { unsent }) => sum + unsent.entries + Object.keys(unsent.fields).length, 0);

/** Sets entries' times right once: after they have been offered, the server may have them as they are. */
async function fixTimes(shelf, inventory, clock) {
  const { entries, fresh } = inventory.unsent;
  const end = lengthOf(inventory.log);
  if (!entries || fresh === end) return;
  const isOff = ({ at }) => Math.max(Math.abs(clock.error), at - clock.now) > HARMLESS_CLOCK_ERROR;
  let fixed = inventory;
  if ((await shelf.readLog(inventory, fresh)).filter(isOwn).some(isOff)) {
    const log = await shelf.readLog(inventory);
    const isFresh = (entry, place) => place >= fresh && isOwn(entry);
    fixed = await shelf.withLog(inventory, log, setToServerTime(log, isFresh, clock));
  }
  await shelf.save({ ...fixed, unsent: { ...fixed.unsent, fresh: end } });
}

/**
 * The next changes to send, or null. They come again until their `receipt` is confirmed.
 * `clockError` is how far this device's clock is ahead of the server's.
 */
export async function readUnsent(shelf, now, { maxLines = 2000, clockError = 0 } = {}) {
  for (const inventory of shelf.all()) await fixTimes(shelf, inventory, { now, error: clockError });
  const batch = { fields: [], entries: [], receipt: [] };
  let room = maxLines;
  for (const inventory of shelf.all()) {
    const { id: inventoryId, fields, unsent } = inventory;
    const stamps = Object.entries(unsent.fields).slice(0, Math.max(0, room));
    for (const [name, changedAt] of stamps) {
      batch.fields.push({ inventoryId, name, value: fields[name], changedAt });
    }
    room -= stamps.length;

    const ids = new Set();
    const log = unsent.entries && room > 0 ? await shelf.readLog(inventory, unsent.start) : [];
    for (const entry of log) {
      if (!isOwn(entry)) continue;
      room -= Math.max(1, entry.lines.length);
      if (room < 0 && batch.entries.length + batch.fields.length) break;
      batch.entries.push({ ...entry, inventoryId });
      ids.add(entry.id);
    }
    if (stamps.length || ids.size) batch.receipt.push({ inventoryId, stamps, ids });
  }
  return batch.receipt.length ? batch : null;
}

export async function confirmSent(shelf, receipt) {
  for (const { inventoryId, stamps, ids } of receipt) {
    const inventory = shelf.get(inventoryId);
    const { unsent } = inventory;
    const fields = { ...unsent.fields };
    for (const [name, changedAt] of stamps) if (fields[name] === changedAt) delete fields[name];
    const tail = ids.size ? await shelf.readLog(inventory, unsent.start) : [];
    const next = tail.findIndex((entry) => isOwn(entry) && !ids.has(entry.id));
    const passed = next < 0 ? tail : tail.slice(0, next);
    const entries = unsent.entries - passed.filter(isOwn).length;
    const start = unsent.start + passed.length;
    await shelf.save({ ...inventory, unsent: { ...unsent, fields, entries, start } });
  }
}

/** Takes in changes from the server, each once. A field with an unsent edit keeps that edit. */
export async function receive(shelf, { fields = [], entries = [] }) {
  for (const id of new Set([...fields, ...entries].map((change) => change.inventoryId))) {
    const inventory = shelf.get(id);
    if (inventory.fields.deleted) continue;
    const isHere = (change) => change.inventoryId === id;
    const changed = { ...inventory, fields: { ...inventory.fields } };
    for (const { name, value } of fields.filter(isHere)) {
      if (!(name in inventory.unsent.fields)) changed.fields[name] = value;
    }
    const received = entries
      .filter(isHere)
      .map(({ inventoryId, ...entry }) => ({ ...entry, received: true }));
    const grown = await shelf.withEntries(changed, received);
    await shelf.save(grown.awaited ? await noteReturns(shelf, inventory, grown) : grown);
  }
}
