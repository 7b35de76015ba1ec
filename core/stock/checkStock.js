// What a pattern needs, set against what an inventory has.
import { colorAt, getPalette } from '../palettes/index.js';
import { countColors } from '../pattern/countColors.js';
import { beadOf, getBead } from './beads.js';
import { neededCount } from './quantities.js';
import { chooseBeads, isPoorMatch } from './substitutes.js';

const sum = (rows, name) => rows.reduce((total, row) => total + row[name], 0);

/**
 * A row for each color, most used first, the totals, and the log `lines` that deduct it.
 * `choices` maps a color's index to the key of the bead that the user picked for it.
 * Colors that land on one bead share it: `onHand` is what the rows before have left.
 */
export function checkStock({ paletteId, cells }, counts, { wastePercent, choices = {} }) {
  const palette = getPalette(paletteId);
  const legend = countColors(cells);
  const wantedBeads = legend.map(({ index }) => beadOf(palette, colorAt(palette, index)));
  const matches = chooseBeads(wantedBeads, counts);
  const rowsByBead = new Map();

  const rows = legend.map(({ index, count }, place) => {
    const wanted = wantedBeads[place];
    const bead = getBead(choices[index]) ?? matches[place];
    const sharers = rowsByBead.get(bead.key) ?? [];
    const needed = neededCount(count, wastePercent);
    const onHand = Math.max(0, (counts[bead.key] ?? 0) - sum(sharers, 'needed'));
    const shortfall = Math.max(0, needed - onHand);
    const isPoor = bead !== wanted && isPoorMatch(wanted, bead);
    const row = { index, wanted, bead, isPoor, needed, onHand, shortfall };
    rowsByBead.set(bead.key, [...sharers, row]);
    return row;
  });

  return {
    rows: rows.map((row) => ({
      ...row,
      sharedWith: rowsByBead
        .get(row.bead.key)
        .filter((other) => other !== row)
        .map((other) => other.wanted),
    })),
    needed: sum(rows, 'needed'),
    shortfall: sum(rows, 'shortfall'),
    lines: [...rowsByBead].map(([bead, sharers]) => ({ bead, delta: -sum(sharers, 'needed') })),
  };
}
