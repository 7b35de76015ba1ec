// Cleaning up lone beads.
import { beadFor, palette } from '../../test/support/conversions.js';
import { finish } from '../convert/index.js';
import { removeStrays, removeStraysInSteps } from './removeStrays.js';

const BEADS = { '.': 0, w: beadFor('#FFFFFF'), g: beadFor('#D0D0D0'), k: beadFor('#000000') };
const cellsOf = (rows) => Uint16Array.from(rows.join(''), (letter) => BEADS[letter]);
const patternOf = (...rows) => ({
  width: rows[0].length,
  height: rows.length,
  paletteId: palette.id,
  cells: cellsOf(rows),
});

test('a stray joins the neighbor that it is most like, and a bead touching nothing goes', () => {
  const pattern = patternOf('kkww..', 'kgkw.k', 'kkkw..');
  expect(removeStrays(pattern)).toEqual(cellsOf(['kkww..', 'kwkw..', 'kkkw..']));
  expect(pattern.cells).toContain(BEADS.g);
});

test('diagonal lines and holes stay', () => {
  const pattern = patternOf('kwww', 'wk.w', 'wwkw');
  expect(removeStrays(pattern)).toEqual(pattern.cells);
});

test('the end of one row does not touch the start of the next', () => {
  expect(removeStrays(patternOf('wwwk', 'kwww'))).toEqual(cellsOf(['wwww', 'wwww']));
});

test('accents can be spared', () => {
  const steps = removeStraysInSteps(patternOf('wwwww', 'wkwgw', 'wwwww'), { keepAccents: true });
  expect(finish(steps)).toEqual(cellsOf(['wwwww', 'wkwww', 'wwwww']));
});
