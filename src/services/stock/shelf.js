// The stored inventories. Each is one record with its fields, counts, newest log entries and what
// is still to sync, so that a single write makes a change whole or not at all.
import { nextSeq, replay } from '../../../core/stock/ledger.js';
import { openRecords } from '../storage/records.js';
import { EMPTY_LOG, openLogPages } from './logPages.js';

const blank = (id) => ({
  id,
  fields: {},
  counts: {},
  log: EMPTY_LOG,
  lastSeq: 0,
  lastChangedAt: 0,
  // When each unsent field changed, how many entries are unsent, where in the log they start, and
  // where those start that have never been offered to the server.
  unsent: { fields: {}, entries: 0, start: 0, fresh: 0 },
});

/** The inventory with fields that the user changed at `time`. */
export function withEdits(inventory, fields, time) {
  const changedAt = nextSeq(inventory.lastChangedAt, time);
  const stamps = Object.fromEntries(Object.keys(fields).map((name) => [name, changedAt]));
  return {
    ...inventory,
    fields: { ...inventory.fields, ...fields },
    lastChangedAt: changedAt,
    unsent: { ...inventory.unsent, fields: { ...inventory.unsent.fields, ...stamps } },
  };
}

// All that stays of a deleted inventory, so that a late change cannot bring it back.
function tombstoneOf({ id, unsent }) {
  const { deleted } = unsent.fields;
  const fields = { deleted: true };
  return deleted ? withEdits(blank(id), fields, deleted) : { ...blank(id), fields };
}

const isValid = ({ id, fields, counts, log, unsent }) =>
  Boolean(id && fields && counts && log.pages && log.recent && unsent.fields);

const lastSeqOf = (entries, start) => entries.reduce((last, { seq }) => Math.max(last, seq), start);

export const isOwn = (entry) => !entry.received;

export async function openShelf({ owner, storage }, onChange) {
  const inventories = openRecords({ kind: 'inventory', owner, storage, isValid });
  const logPages = openLogPages({ owner, storage });
  const byId = new Map(await inventories.readAll());

  async function settle(inventory, entries) {
    const recentIds = new Set(inventory.log.recent.map((entry) => entry.id));
    const unseen = entries.filter((entry) => !recentIds.has(entry.id));
    // Entries that follow all the others need only the counts, however long the log is.
    if (unseen.every((entry) => entry.seq > inventory.lastSeq && !entry.undoes)) {
      return { added: unseen, counts: replay(unseen, inventory.counts).counts };
    }
    const log = await logPages.read(inventory);
    const knownIds = new Set(log.map((entry) => entry.id));
    const added = unseen.filter((entry) => !knownIds.has(entry.id));
    return { added, counts: added.length ? replay(log.concat(added)).counts : inventory.counts };
  }

  return {
    all: () => [...byId.values()],
    get: (id) => byId.get(id) ?? blank(id),
    readLog: logPages.read,
    salvageLog: logPages.salvage,

    /** The inventory with those of `entries` that it lacks. All but `received` ones are unsent. */
    async withEntries(inventory, entries) {
      const distinct = [...new Map(entries.map((entry) => [entry.id, entry])).values()];
      const { added, counts } = await settle(inventory, distinct);
      const { unsent } = inventory;
      const own = added.filter(isOwn);
      return {
        ...inventory,
        counts,
        log: await logPages.append(inventory, added),
        lastSeq: lastSeqOf(added, inventory.lastSeq),
        unsent: { ...unsent, entries: unsent.entries + own.length },
      };
    },

    /** The inventory with each entry of its `log` as it is in `edited`, where null drops it. */
    async withLog(inventory, log, edited) {
      const entries = edited.filter(Boolean);
      const moved = (place) => edited.slice(0, place).filter(Boolean).length;
      const firstEdit = edited.findIndex((entry, place) => !entry || entry !== log[place]);
      if (firstEdit < 0) return inventory;
      const { fields, start, fresh } = inventory.unsent;
      const own = entries.slice(moved(start)).filter(isOwn);
      return {
        ...inventory,
        counts: replay(entries).counts,
        log: await logPages.rewrite(inventory, entries, firstEdit),
        lastSeq: lastSeqOf(entries, 0),
        unsent: { fields, entries: own.length, start: moved(start), fresh: moved(fresh) },
      };
    },

    async save(inventory) {
      const kept = inventory.fields.deleted ? tombstoneOf(inventory) : inventory;
      const lastPage = byId.get(kept.id)?.log.pages.at(-1);
      await inventories.write(kept.id, kept);
      byId.set(kept.id, kept);
      onChange();
      if (lastPage && !kept.log.pages.includes(lastPage)) await logPages.sweep(kept.id, kept.log);
    },

    async remove(inventory) {
      await inventories.remove([inventory.id]);
      byId.delete(inventory.id);
      onChange();
      await logPages.sweep(inventory.id, EMPTY_LOG);
    },
  };
}
