// Where an inventory's log is kept: the newest entries beside its counts, and older ones in pages
// that never change. Android cannot read back a stored value much over 2 MB.
import { Problem } from '../../../core/Problem.js';
import { openRecords } from '../storage/records.js';

const PAGE_LENGTH = 64_000;

export const EMPTY_LOG = { pageSizes: [], recent: [] };

const pageName = (id, number) => `${id}/${number}`;

export function openLogPages({ owner, storage }) {
  const pages = openRecords({ kind: 'stock-log', owner, storage, isValid: Array.isArray });
  const loaded = new Map();

  async function readPage(name) {
    const page = loaded.get(name) ?? (await pages.read(name));
    if (!page) throw new Problem('inventory.unreadable');
    loaded.set(name, page);
    return page;
  }

  return {
    /** The entries from `start` on, in the order that they came to this device. */
    async read({ id, log }, start = 0) {
      let first = 0;
      let skipped = 0;
      while (skipped + log.pageSizes[first] <= start) skipped += log.pageSizes[first++];
      const names = log.pageSizes.map((_, number) => pageName(id, number)).slice(first);
      const older = await Promise.all(names.map(readPage));
      return [].concat(...older, log.recent).slice(start - skipped);
    },

    /** The log with `entries` added. Until that is saved, the pages written here count for nothing. */
    async append({ id, log }, entries) {
      const pageSizes = [...log.pageSizes];
      let recent = [...log.recent];
      let length = JSON.stringify(recent).length;
      for (const entry of entries) {
        if (length > PAGE_LENGTH) {
          await pages.write(pageName(id, pageSizes.length), recent);
          pageSizes.push(recent.length);
          recent = [];
          length = 0;
        }
        recent.push(entry);
        length += JSON.stringify(entry).length;
      }
      return { pageSizes, recent };
    },

    async erase({ id }) {
      const names = await pages.keys(pageName(id, ''));
      for (const name of names) loaded.delete(name);
      await pages.remove(names);
    },
  };
}
