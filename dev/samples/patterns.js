// The sample bead art as patterns. Plain logic, so the browser's dev entry can load it too.
import { getPalette } from '../../core/palettes/index.js';
import { DEFAULT_BOARD_ID } from '../../core/pattern/boards.js';
import { EMPTY } from '../../core/pattern/limits.js';
import * as pieces from './pieces/index.js';

const palette = getPalette('mard-221');
const indexByCode = new Map(palette.colors.map(({ code, index }) => [code, index]));

export const SAMPLE_NAMES = Object.keys(pieces);

/** A pale color that suits the piece as a background. */
export const sampleBackdrop = (name) => pieces[name].backdrop;

export function samplePattern(name) {
  const { title, beads, rows } = pieces[name];
  return {
    title,
    width: rows[0].length,
    height: rows.length,
    paletteId: palette.id,
    boardId: DEFAULT_BOARD_ID,
    cells: Uint16Array.from(rows.join(''), (letter) =>
      letter === '.' ? EMPTY : indexByCode.get(beads[letter]),
    ),
    source: 'draw',
  };
}
