// Which bead the tools lay when the user has not just chosen one.
import { createMatcher } from '../color/index.js';
import { colorAt, getPalette, solidColors } from '../palettes/index.js';
import { createSubstituter } from '../pattern/recolor.js';

// Plain to see on the board of every theme.
const FIRST_RED = 0xe0242c;

export const startingColor = (pattern, legend) =>
  legend[0]?.index ?? createMatcher(solidColors(getPalette(pattern.paletteId)))(FIRST_RED).index;

/** An index means another bead in another palette, so the color follows what its beads became. */
export function colorAfterChange(color, before, after) {
  if (before.paletteId === after.paletteId) return color;
  const source = getPalette(before.paletteId);
  return (
    after.cells[before.cells.indexOf(color)] ||
    createSubstituter(source, getPalette(after.paletteId))(colorAt(source, color)).index
  );
}
