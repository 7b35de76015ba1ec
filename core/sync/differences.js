// Where two versions of a pattern differ.

/** Each version's beads on just those pegs, and their number; null if the pegs do not line up. */
export function differences(mine, theirs) {
  if (['width', 'height', 'paletteId'].some((field) => mine[field] !== theirs[field])) return null;
  const { length } = mine.cells;
  const found = { mine: new Uint16Array(length), theirs: new Uint16Array(length), count: 0 };
  for (let i = 0; i < length; i++) {
    if (mine.cells[i] === theirs.cells[i]) continue;
    found.mine[i] = mine.cells[i];
    found.theirs[i] = theirs.cells[i];
    found.count++;
  }
  return found;
}
