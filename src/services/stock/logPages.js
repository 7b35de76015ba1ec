// Where an inventory's log is kept: the newest entries beside its counts, and older ones in pages
// that never change. Android cannot read back a stored value much over 2 MB.
import { openRecords } from '../storage/records.js';

const PAGE_LENGTH = 64_000;

/** A page is `{ number, size }`, and no number is used twice. */
export const EMPTY_LOG = { pages: [], nextPage: 0, recent: [] };

export const lengthOf = ({ pages, recent }) =>
  pages.reduce((sum, { size }) => sum + size, recent.length);

export class DamagedLog extends Error {
  constructor(inventoryId) {
    super(`A page of the log of ${inventoryId} cannot be read`);
    this.inventoryId = inventoryId;
  }
}

const pageName = (id, number) => `${id}/${number}`;
const isPage = (entries) => entries.every(({ id, seq, lines }) => id && seq >= 0 && lines.map);

/** The pages that lie wholly before entry `start`, how many entries they hold, and the others. */
function splitAt({ pages }, start) {
  let first = 0;
  let skipped = 0;
  while (skipped + pages[first]?.size <= start) skipped += pages[first++].size;
  return { before: pages.slice(0, first), skipped, after: pages.slice(first) };
}

export function openLogPages({ owner, storage }) {
  const records = openRecords({ kind: 'stock-log', owner, storage, isValid: isPage });
  const loaded = new Map();

  async function readPage(id, { number, size }) {
    const name = pageName(id, number);
    const page = loaded.get(name) ?? (await records.read(name));
    if (page?.length !== size) return Array(size).fill(null);
    loaded.set(name, page);
    return page;
  }

  async function salvage({ id, log }, start = 0) {
    const { skipped, after } = splitAt(log, start);
    const older = await Promise.all(after.map((page) => readPage(id, page)));
    return [].concat(...older, log.recent).slice(start - skipped);
  }

  async function append({ id, log }, entries) {
    const pages = [...log.pages];
    let { nextPage } = log;
    let recent = [...log.recent];
    let length = JSON.stringify(recent).length;
    for (const entry of entries) {
      if (length > PAGE_LENGTH) {
        loaded.delete(pageName(id, nextPage));
        await records.write(pageName(id, nextPage), recent);
        pages.push({ number: nextPage++, size: recent.length });
        recent = [];
        length = 0;
      }
      recent.push(entry);
      length += JSON.stringify(entry).length;
    }
    return { pages, nextPage, recent };
  }

  return {
    /** Like `read`, with null for each entry that is lost. */
    salvage,

    /** The log with `entries` added. Until that is saved, the pages written here count for nothing. */
    append,

    /** The entries from `start` on, in the order that they came to this device. */
    async read(inventory, start) {
      const entries = await salvage(inventory, start);
      if (entries.includes(null)) throw new DamagedLog(inventory.id);
      return entries;
    },

    /** A log of `entries`, of which those before `start` are as they were. */
    rewrite({ id, log }, entries, start) {
      const { before, skipped } = splitAt(log, start);
      return append({ id, log: { ...log, pages: before, recent: [] } }, entries.slice(skipped));
    },

    /** Erases the inventory's pages that this log of it does not name. */
    async sweep(id, { pages }) {
      const used = new Set(pages.map(({ number }) => pageName(id, number)));
      const unused = (await records.keys(pageName(id, ''))).filter((name) => !used.has(name));
      for (const name of unused) loaded.delete(name);
      await records.remove(unused);
    },
  };
}
