// One owner's inventories: everything that the screens and sync can do with them.
import { v4 as uuid } from 'uuid';
import { Problem } from '../../../core/Problem.js';
import { readField, thresholdField } from '../../../core/stock/fields.js';
import { nextSeq, standingDeductions } from '../../../core/stock/ledger.js';
import { MAX_COUNT } from '../../../core/stock/quantities.js';
import { readEntry } from '../../../core/stock/readEntry.js';
import { createQueue } from '../createQueue.js';
import { confirmSent, countUnsent, readUnsent, receive } from './exchange.js';
import { DamagedLog } from './logPages.js';
import { mendLog } from './mendLog.js';
import { openShelf, withEdits } from './shelf.js';

// Sync may bring an inventory's entries before its name.
const isListed = ({ fields }) => fields.name !== undefined;

export async function openStockroom({
  owner,
  storage,
  now = Date.now,
  newId = uuid,
  onChange = () => {},
}) {
  const shelf = await openShelf({ owner, storage }, onChange);
  const queue = createQueue();

  async function despiteDamage(job) {
    try {
      return await job();
    } catch (error) {
      if (!(error instanceof DamagedLog)) throw error;
      await mendLog(shelf, shelf.get(error.inventoryId), { now: now(), newId });
      return despiteDamage(job);
    }
  }
  const inTurn = (job) => queue(() => despiteDamage(job));

  const list = () =>
    shelf
      .all()
      .filter(isListed)
      .sort((a, b) => a.fields.createdAt - b.fields.createdAt || (a.id < b.id ? -1 : 1));

  function listed(id) {
    const inventory = shelf.get(id);
    if (!isListed(inventory)) throw new Problem('inventory.gone');
    return inventory;
  }

  function saveEdits(inventory, fields) {
    const changedAt = now();
    const checked = Object.entries(fields).map(([name, value]) => [
      name,
      readField({ inventoryId: inventory.id, name, value, changedAt }).value,
    ]);
    return shelf.save(withEdits(inventory, Object.fromEntries(checked), changedAt));
  }

  const edit = (id, fields) => inTurn(() => saveEdits(listed(id), fields));

  const record = (id, action) =>
    inTurn(async () => {
      const inventory = listed(id);
      const at = now();
      const stamp = { id: newId(), inventoryId: id, seq: nextSeq(inventory.lastSeq, at), at };
      const { inventoryId, ...entry } = readEntry({ ...stamp, ...action });
      const overflows = ({ bead, delta }) =>
        delta > 0 && inventory.counts[bead] + delta > MAX_COUNT;
      if (entry.lines.some(overflows)) throw new Problem('inventory.tooMany', { max: MAX_COUNT });
      await shelf.save(await shelf.withEntries(inventory, [entry]));
      return entry.id;
    });

  const readLog = (id) => inTurn(() => shelf.readLog(shelf.get(id)));

  return {
    list,
    readLog,

    async create(name) {
      const id = newId();
      const createdAt = nextSeq(list().at(-1)?.fields.createdAt ?? 0, now());
      await inTurn(() => saveEdits(shelf.get(id), { name, createdAt }));
      return id;
    },
    rename: (id, name) => edit(id, { name }),
    remove: (id) => edit(id, { deleted: true }),
    setDefaultThreshold: (id, lowThreshold) => edit(id, { lowThreshold }),
    setThreshold: (id, bead, threshold) => edit(id, { [thresholdField(bead)]: threshold }),

    // These resolve to the new entry's id, which `undo` takes.
    add: (id, lines) => record(id, { reason: 'add', lines }),
    adjust: (id, line, note) => record(id, { reason: 'adjust', lines: [line], note }),
    deduct: (id, lines, pattern) =>
      record(id, { reason: 'deduct', lines, patternId: pattern.id, patternTitle: pattern.title }),
    undo: (id, entryId) => record(id, { reason: 'undo', lines: [], undoes: entryId }),

    /** `{ inventory, entry }` for the newest deduction for a pattern that still stands, if any. */
    async findDeduction(patternId) {
      let newest;
      for (const inventory of list()) {
        for (const entry of standingDeductions(await readLog(inventory.id), patternId)) {
          if (!newest || entry.seq > newest.entry.seq) newest = { inventory, entry };
        }
      }
      return newest;
    },

    countUnsent: () => countUnsent(shelf),
    readUnsent: (options) => inTurn(() => readUnsent(shelf, now(), options)),
    confirmSent: (receipt) => inTurn(() => confirmSent(shelf, receipt)),
    receive: (changes) => inTurn(() => receive(shelf, changes)),

    /** Hands each inventory to `keep`, and forgets it once that has succeeded. */
    handOver: (keep) =>
      inTurn(async () => {
        for (const inventory of list()) {
          await keep(inventory, await shelf.readLog(inventory));
          await shelf.remove(inventory);
        }
      }),

    /** Moves another owner's inventories here, all unsent. Safe to repeat after a crash. */
    takeOver: (other) =>
      other.handOver(({ id, fields }, entries) =>
        inTurn(async () => {
          const inventory = withEdits(shelf.get(id), fields, now());
          await shelf.save(await shelf.withEntries(inventory, entries));
        }),
      ),
  };
}
