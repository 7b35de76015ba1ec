// Where an owner's patterns are stored: one record a pattern, cells packed.
import { getPalette } from '../../../core/palettes/index.js';
import { openRecords, ownersOf } from './records.js';

const KIND = 'pattern';

// Cells are checked when a pattern is opened, so that listing decodes none.
const isValid = (pattern) =>
  typeof pattern.id === 'string' &&
  typeof pattern.title === 'string' &&
  typeof pattern.packedCells === 'string' &&
  pattern.width > 0 &&
  pattern.height > 0 &&
  getPalette(pattern.paletteId) !== undefined;

export const openPatternRecords = (owner) => openRecords({ kind: KIND, owner, isValid });

/** The underlay files of every stored pattern, whichever account it belongs to. */
export async function storedUnderlayFiles() {
  const shelves = await Promise.all(
    (await ownersOf(KIND)).map((owner) => openPatternRecords(owner).readAll()),
  );
  return shelves.flat().flatMap(([, pattern]) => pattern.underlay?.file ?? []);
}
