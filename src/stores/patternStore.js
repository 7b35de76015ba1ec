// The open owner's patterns, held packed, and their saving.
import { v4 as uuid } from 'uuid';
import { create } from 'zustand';
import { DEFAULT_BOARD_ID } from '../../core/pattern/boards.js';
import { packCells, unpackCells } from '../../core/pattern/packCells.js';
import { Problem } from '../../core/Problem.js';
import { holdPictures, sparePicture } from '../services/pictures/keptPictures.js';
import { storedUnderlayFiles } from '../services/storage/patternRecords.js';
import { openPatternShelf } from '../services/storage/patternShelf.js';
import { LOCAL_OWNER, onOwnerChange } from './ownerStore.js';

export const usePatterns = create(() => ({ patterns: {}, records: {}, saveFailed: false }));

const shelves = new Map();
let shelf = null;
let stopShowing;

async function openShelf(owner) {
  shelves.set(owner, await openPatternShelf({ owner, isSynced: owner !== LOCAL_OWNER }));
  return shelves.get(owner);
}

export const patternShelfOf = async (owner) => shelves.get(owner) ?? openShelf(owner);

onOwnerChange(async (owner) => {
  // Changes that storage has refused live only in their shelf, so that one is not read afresh.
  shelf = shelves.get(owner)?.isBehind() ? shelves.get(owner) : await openShelf(owner);
  stopShowing?.();
  stopShowing = shelf.subscribe((state) => usePatterns.setState(state));
  usePatterns.setState(shelf.getState());
});

holdPictures(storedUnderlayFiles);
holdPictures(() =>
  Object.values(usePatterns.getState().patterns).flatMap(({ underlay }) => underlay?.file ?? []),
);

/** Resolves to whether everything reached storage. What did not stays in memory and is retried. */
export const flushPatterns = () => shelf.flush();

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
  await shelf.save({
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
  shelf.save({ ...storedPattern(id), ...packed(changes), updatedAt: Date.now() });

/** Resolves to a function that brings the pattern back. */
export async function deletePattern(id) {
  const itsShelf = shelf;
  const deleted = storedPattern(id);
  if (deleted.underlay) sparePicture(deleted.underlay.file);
  await shelf.remove(id);
  return () => itsShelf === shelf && shelf.save(deleted);
}

export const hasConflict = (id) => Boolean(usePatterns.getState().records[id]?.sync?.conflict);
