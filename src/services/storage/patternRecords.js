// Where an owner's patterns are stored: one record a pattern, cells packed.
import { getPalette } from '../../../core/palettes/index.js';
import { openRecords, ownersOf } from './records.js';

const KIND = 'pattern';

// Cells are checked when a pattern is opened, so that listing decodes none.
const isPattern = (pattern) =>
  typeof pattern.title === 'string' &&
  typeof pattern.packedCells === 'string' &&
  pattern.width > 0 &&
  pattern.height > 0 &&
  getPalette(pattern.paletteId) !== undefined;

// A deleted pattern leaves a bare record until the server has heard of it.
const isValid = (record) => typeof record.id === 'string' && (record.deleted || isPattern(record));

export const openPatternRecords = (owner, storage) =>
  openRecords({ kind: KIND, owner, storage, isValid });

/** The underlay files of every stored pattern, whichever account it belongs to. */
export async function storedUnderlayFiles() {
  const shelves = await Promise.all(
    (await ownersOf(KIND)).map((owner) => openPatternRecords(owner).readAll()),
  );
  return shelves.flat().flatMap(([, pattern]) => pattern.underlay?.file ?? []);
}
