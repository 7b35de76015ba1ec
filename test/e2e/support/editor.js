// Opens a small pattern in the editor, and reads the canvas back as a sketch.
import { expect } from '@playwright/test';
import { getPalette } from '../../../core/palettes/index.js';
import { button, openApp, patternCard, tap } from './app.js';
import { findBoard } from './canvas.js';

const CODES = { r: 'F5', b: 'C8', k: 'H7' };

const colorOf = (letter) =>
  getPalette('mard-221').colors.find(({ code }) => code === CODES[letter]);
const letterOf = (hex) => Object.keys(CODES).find((letter) => colorOf(letter).hex === hex) ?? '?';

/** A sketch is rows with spaces between: "." is an empty peg, and r, b and k are red, blue and black. */
export async function openSketch(page, sketch) {
  const rows = sketch.split(' ');
  const cells = Uint16Array.from(rows.join(''), (letter) => colorOf(letter)?.index ?? 0);
  const pattern = { title: 'Sketch', width: rows[0].length, height: rows.length, cells };
  await openApp(page, { patterns: [pattern] });
  await patternCard(page, pattern.title).tap();
  return findBoard(page, pattern);
}

export async function expectSketch(board, sketch) {
  const toText = (row) => row.map((hex) => (hex ? letterOf(hex) : '.')).join('');
  await expect.poll(async () => (await board.read()).map(toText).join(' ')).toBe(sketch);
}

export const legendOf = (page) => page.getByRole('group', { name: 'Legend' }).getByRole('button');

export const sheetsToClose = (page) => expect(button(page, 'Close')).toHaveCount(0);

export async function tapThrough(page, ...names) {
  for (const name of names) await tap(page, name);
}

export async function chooseOption(page, opener, option) {
  await page.getByRole('button', { name: opener }).tap();
  await page.getByRole('radio', { name: option, exact: true }).tap();
  await sheetsToClose(page);
}

export const chooseTool = (page, name) => chooseOption(page, 'All tools', name);
