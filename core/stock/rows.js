// An inventory as its screens show it: a row for each bead, and the totals.
import { PALETTES } from '../palettes/index.js';
import { beadKey, getBead } from './beads.js';
import { defaultThreshold, thresholdField } from './fields.js';
import { milligramsOf, roundToGrams } from './quantities.js';

/** A bead is low below its threshold, so a threshold of 0 switches the flag off. */
export function stockRow({ counts, fields }, bead) {
  const count = counts[bead.key] ?? 0;
  const ownThreshold = fields[thresholdField(bead.key)] ?? null;
  const threshold = ownThreshold ?? defaultThreshold(fields);
  return { bead, count, threshold, ownThreshold, isLow: count < threshold };
}

/** The rows in catalogue order. Beads that only a newer version of the app knows are left out. */
export const stockRows = (inventory) =>
  Object.keys(inventory.counts)
    .map(getBead)
    .filter(Boolean)
    .sort((a, b) => a.order - b.order)
    .map((bead) => stockRow(inventory, bead));

export function summarize(rows) {
  let beads = 0;
  let milligrams = 0;
  let low = 0;
  for (const { bead, count, isLow } of rows) {
    beads += count;
    milligrams += milligramsOf(count, bead.palette);
    if (isLow) low++;
  }
  return { colors: rows.length, beads, grams: roundToGrams(milligrams), low };
}

/** `{ range, palette, rows }` for each brand and size. */
export function groupByRange(rows) {
  const groups = new Map();
  for (const row of rows) {
    const { range, palette } = row.bead;
    if (!groups.has(range)) groups.set(range, { range, palette, rows: [] });
    groups.get(range).rows.push(row);
  }
  return [...groups.values()];
}

/** `{ paletteId, indexes }` for each palette with beads in stock, the best stocked first. */
export function stockedPalettes({ counts }) {
  const offered = new Set();
  const stocked = [];
  for (const palette of PALETTES) {
    const colors = palette.colors.filter((color) => counts[beadKey(palette, color)] > 0);
    const offeredBefore = offered.size;
    for (const color of colors) offered.add(beadKey(palette, color));
    // MARD 291 is worth offering only when it adds beads to MARD 221.
    if (offered.size > offeredBefore) {
      stocked.push({ paletteId: palette.id, indexes: colors.map((color) => color.index) });
    }
  }
  return stocked.sort((a, b) => b.indexes.length - a.indexes.length);
}
