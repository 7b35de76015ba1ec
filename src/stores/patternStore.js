// The open owner's patterns, held packed, and their saving.
import { v4 as uuid } from 'uuid';
import { create } from 'zustand';
import { DEFAULT_BOARD_ID } from '../../core/pattern/boards.js';
import { packCells, unpackCells } from '../../core/pattern/packCells.js';
import { Problem } from '../../core/Problem.js';
import { holdPictures, sparePicture } from '../services/pictures/keptPictures.js';
import { openPatternRecords, storedUnderlayFiles } from '../services/storage/patternRecords.js';
import { onOwnerChange } from './ownerStore.js';

const RETRY_MS = 5000;

export const usePatterns = create(() => ({ patterns: {}, saveFailed: false }));

let records = null;
let retryTimer = null;
let lastFlush = Promise.resolve();
// The newest write for each pattern that has not reached storage yet.
const unwritten = new Map();

onOwnerChange(async (owner) => {
  const opened = openPatternRecords(owner);
  const patterns = Object.fromEntries(await opened.readAll());
  records = opened;
  usePatterns.setState({ patterns });
});

holdPictures(storedUnderlayFiles);
holdPictures(() =>
  Object.values(usePatterns.getState().patterns).flatMap(({ underlay }) => underlay?.file ?? []),
);

async function writeAll() {
  clearTimeout(retryTimer);
  try {
    for (const [id, write] of [...unwritten]) {
      await write();
      if (unwritten.get(id) === write) unwritten.delete(id);
    }
    usePatterns.setState({ saveFailed: false });
    return true;
  } catch {
    usePatterns.setState({ saveFailed: true });
    retryTimer = setTimeout(flushPatterns, RETRY_MS);
    return false;
  }
}

/** Resolves to whether everything reached storage. What did not stays in memory and is retried. */
export function flushPatterns() {
  lastFlush = lastFlush.then(writeAll);
  return lastFlush;
}

function put(pattern) {
  const shelf = records;
  usePatterns.setState(({ patterns }) => ({ patterns: { ...patterns, [pattern.id]: pattern } }));
  unwritten.set(pattern.id, () => shelf.write(pattern.id, pattern));
  return flushPatterns();
}

const packed = ({ cells, ...fields }) =>
  cells ? { ...fields, packedCells: packCells(cells) } : fields;

function storedPattern(id) {
  const pattern = usePatterns.getState().patterns[id];
  if (!pattern) throw new Problem('patterns.missing');
  return pattern;
}

/** The pattern with its own copy of the cells. */
export function openPattern(id) {
  const { packedCells, ...pattern } = storedPattern(id);
  return { ...pattern, cells: unpackCells({ ...pattern, packedCells }) };
}

/** Takes a pattern's fields, with `cells` or `packedCells`, and resolves to its new id. */
export async function createPattern(fields) {
  const id = uuid();
  const now = Date.now();
  await put({
    boardId: DEFAULT_BOARD_ID,
    underlay: null,
    ...packed(fields),
    id,
    createdAt: now,
    updatedAt: now,
  });
  return id;
}

/** Changes some fields, `cells` among them. Resolves to whether the change reached storage. */
export const updatePattern = (id, changes) =>
  put({ ...storedPattern(id), ...packed(changes), updatedAt: Date.now() });

/** Resolves to a function that brings the pattern back. */
export async function deletePattern(id) {
  const shelf = records;
  const { [id]: deleted, ...patterns } = usePatterns.getState().patterns;
  if (deleted.underlay) sparePicture(deleted.underlay.file);
  usePatterns.setState({ patterns });
  unwritten.set(id, () => shelf.remove([id]));
  await flushPatterns();
  return () => shelf === records && put(deleted);
}
