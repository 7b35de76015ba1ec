// Where undo histories are stored: for each pattern one small index, and a record for each page.
import { v4 as uuid } from 'uuid';
import { fingerprint } from '../../../core/history/fingerprint.js';
import { EMPTY_HISTORY, filesInHistory, historyOf } from '../../../core/history/history.js';
import { changedFields, editedFieldsOf } from '../../../core/history/steps.js';
import { openPatternRecords } from './patternRecords.js';
import { openRecords, ownersOf } from './records.js';

const INDEX = 'history';
const PAGE = 'historyPage';

const isEntry = (entry) =>
  Number.isInteger(entry.position) && Array.isArray(entry.pageKeys) && Array.isArray(entry.files);

const isPage = (page) =>
  Array.isArray(page.files) && page.steps.every((step) => typeof step === 'string');

const indexesOf = (owner) =>
  openRecords({ kind: INDEX, owner, isValid: (entries) => entries.every(isEntry) });

const pagesOf = (owner) => openRecords({ kind: PAGE, owner, isValid: isPage });

function entryFor(pattern, entries) {
  const wanted = entries.length > 0 && fingerprint(pattern);
  const fitting = entries.filter((entry) => entry.fingerprint === wanted);
  // After a step that left the beads alone, both entries of an unfinished save fit.
  const isExact = ({ fields = {} }) => changedFields(fields, pattern).length === 0;
  return fitting.find(isExact) ?? fitting[0];
}

/**
 * A save is `prepare`, then the pattern's own write, then `settle`. In between, the index lists
 * both the new history and the old, so that whichever pattern a kill leaves has its own.
 */
export function openHistoryRecords(owner, patternId) {
  const indexes = indexesOf(owner);
  const pages = pagesOf(owner);
  const keyOfPage = new WeakMap();
  let storedKeys = new Set();
  let settled = null;
  let prepared = null;

  return {
    /** The stored history that leads to this very pattern, or an empty one. */
    async read(pattern) {
      const [entries = [], keys] = await Promise.all([
        indexes.read(patternId),
        pages.keys(`${patternId}/`),
      ]);
      const entry = entryFor(pattern, entries);
      const found = new Map(await pages.readMany(entry?.pageKeys ?? []));
      if (found.size !== entry?.pageKeys.length) {
        await pages.remove(keys);
        if (entries.length > 0) await indexes.remove([patternId]);
        return EMPTY_HISTORY;
      }
      for (const [key, page] of found) keyOfPage.set(page, key);
      storedKeys = new Set(keys);
      settled = entry;
      const inOrder = entry.pageKeys.map((key) => found.get(key));
      return historyOf(inOrder, entry.position);
    },

    async prepare(pattern, history) {
      const fresh = history.pages
        .filter((page) => !keyOfPage.has(page))
        .map((page) => [`${patternId}/${uuid()}`, page]);
      for (const [key] of fresh) storedKeys.add(key);
      await pages.writeMany(fresh);
      for (const [key, page] of fresh) keyOfPage.set(page, key);
      prepared = {
        fingerprint: fingerprint(pattern),
        fields: editedFieldsOf(pattern),
        position: history.position,
        pageKeys: history.pages.map((page) => keyOfPage.get(page)),
        files: filesInHistory(history),
      };
      await indexes.write(patternId, settled ? [prepared, settled] : [prepared]);
    },

    async settle() {
      settled = prepared;
      await indexes.write(patternId, [settled]);
      const needed = new Set(settled.pageKeys);
      await pages.remove([...storedKeys].filter((key) => !needed.has(key)));
      storedKeys = needed;
    },
  };
}

const storedPatternIds = async (owner) => new Set(await openPatternRecords(owner).keys());

/** The underlay pictures that undo could bring back to any stored pattern, of any account. */
export async function filesInStoredHistories() {
  const files = [];
  for (const owner of await ownersOf(INDEX)) {
    const patternIds = await storedPatternIds(owner);
    for (const [id, entries] of await indexesOf(owner).readAll()) {
      if (patternIds.has(id)) files.push(...entries.flatMap((entry) => entry.files));
    }
  }
  return files;
}

/** Lets the histories of patterns that went from one owner to another follow them. */
export async function handOverHistories(from, to) {
  const ids = from === to ? [] : await indexesOf(from).keys();
  if (ids.length === 0) return;
  const [left, arrived] = await Promise.all([from, to].map(storedPatternIds));
  const moved = ids.filter((id) => arrived.has(id) && !left.has(id));
  for (const [id, entries] of await indexesOf(from).readMany(moved)) {
    const pages = await pagesOf(from).readAll(`${id}/`);
    await pagesOf(to).writeMany(pages);
    await indexesOf(to).write(id, entries);
    await pagesOf(from).remove(pages.map(([key]) => key));
    await indexesOf(from).remove([id]);
  }
}

export async function removeHistoriesOfDeletedPatterns() {
  for (const owner of await ownersOf(INDEX)) {
    const patternIds = await storedPatternIds(owner);
    for (const records of [pagesOf(owner), indexesOf(owner)]) {
      const keys = await records.keys();
      await records.remove(keys.filter((key) => !patternIds.has(key.split('/')[0])));
    }
  }
}
