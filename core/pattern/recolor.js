// Swapping colors throughout a pattern: one for another, or all for those of another palette.
import { colorDifference, createMatcher, hexToLab, hexToRgb } from '../color/index.js';
import { colorAt, getPalette, solidColors } from '../palettes/index.js';
import { boardsFor, DEFAULT_BOARD_ID } from './boards.js';
import { countColors } from './countColors.js';

// CIEDE2000 differences: below the first few can tell two beads apart, above the second anyone can.
const SAME_BELOW = 2;
const CLOSE_BELOW = 10;

/** Replacing with a color in use merges the two; replacing with EMPTY takes the beads off. */
export function replaceColor(pattern, from, to) {
  const cells = pattern.cells.slice();
  for (let i = 0, length = cells.length; i < length; i++) if (cells[i] === from) cells[i] = to;
  return { ...pattern, cells };
}

export const differenceOf = (from, to) => colorDifference(hexToLab(from.hex), hexToLab(to.hex));

export function rateMatch(from, to) {
  const difference = differenceOf(from, to);
  if (difference >= CLOSE_BELOW || from.finish !== to.finish) return 'different';
  return difference < SAME_BELOW ? 'same' : 'close';
}

/** Gives, for a color of the `source` palette, its best stand-in in the `target`. */
export function createSubstituter(source, target) {
  const nearestSolid = createMatcher(solidColors(target));
  return (color) => {
    const rgb = hexToRgb(color.hex);
    const sameFinish = target.colors.filter(({ finish }) => finish === color.finish);
    const candidates = [
      source.brand === target.brand && sameFinish.find(({ code }) => code === color.code),
      color.finish !== 'solid' && sameFinish.length > 0 && createMatcher(sameFinish)(rgb),
    ];
    const isFit = (candidate) => candidate && rateMatch(color, candidate) !== 'different';
    return candidates.find(isFit) ?? nearestSolid(rgb);
  };
}

/** `{from, to, count}` for each color in use, most used first. */
export function planSubstitutions(pattern, paletteId) {
  const source = getPalette(pattern.paletteId);
  const substitute = createSubstituter(source, getPalette(paletteId));
  return countColors(pattern.cells).map(({ index, count }) => {
    const from = colorAt(source, index);
    return { from, to: substitute(from), count };
  });
}

export function changePalette(pattern, paletteId, substitutions) {
  const newIndexes = new Uint16Array(getPalette(pattern.paletteId).colors.length + 1);
  for (const { from, to } of substitutions) newIndexes[from.index] = to.index;
  const boardFits = boardsFor(getPalette(paletteId)).some(({ id }) => id === pattern.boardId);
  return {
    ...pattern,
    paletteId,
    boardId: boardFits ? pattern.boardId : DEFAULT_BOARD_ID,
    cells: pattern.cells.map((index) => newIndexes[index]),
  };
}
