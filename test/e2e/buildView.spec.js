// The build view by real touches.
import { colorAt, getPalette } from '../../core/palettes/index.js';
import { fromSketch, patternOf } from '../support/sketch.js';
import { button, openApp, patternCard, restartApp, shownText, tap } from './support/app.js';
import { findBoard } from './support/canvas.js';
import { expect, test } from './support/test.js';

// Colors 7 and 4 are A7, an orange, and A4, a yellow.
const FLAG = { ...fromSketch('.7777.44', '........', '447..777', '7......4'), title: 'Flag' };
const [ORANGE, YELLOW] = [7, 4].map((index) => colorAt(getPalette(FLAG.paletteId), index).hex);

async function enterBuildView(page) {
  await tap(page, 'Make and share');
  await tap(page, 'Build view');
  await page.getByRole('progressbar', { name: 'Build progress' }).waitFor();
}

async function openBuild(page, pattern) {
  await openApp(page, { patterns: [pattern] });
  await patternCard(page, pattern.title).tap();
  await enterBuildView(page);
}

/** The sketch of the beads that show at full strength. */
async function litOn(board) {
  const letters = { [ORANGE]: '7', [YELLOW]: '4' };
  return (await board.read()).map((row) => row.map((hex) => letters[hex] ?? '.').join(''));
}

const expectPlaced = (page, text) => expect(shownText(page, `Beads placed: ${text}`)).toBeVisible();

test('build view: one colour is lit, nothing can be drawn, and the screen stays awake', async ({
  page,
}) => {
  const awake = [];
  page.on('console', (line) => awake.push(...(line.text().match(/(?<=keep awake: )\w+/) ?? [])));
  await openBuild(page, FLAG);
  const board = await findBoard(page, FLAG);
  expect(await litOn(board)).toEqual(['.7777...', '........', '..7..777', '7.......']);
  await tap(page, 'A4');
  await expect.poll(() => litOn(board)).toEqual(['......44', '........', '44......', '.......4']);
  expect(awake).toEqual(['true']);

  await board.tap(3, 1);
  await board.drag([
    [1, 1],
    [4, 1],
  ]);
  await tap(page, 'Back');
  await expect(button(page, 'Undo')).toBeDisabled();
  await board.locate();
  expect(await litOn(board)).toEqual(['.7777.44', '........', '447..777', '7......4']);
  expect(awake).toEqual(['true', 'false']);
});

test('build view: runs carry their length, and a row is spelled out', async ({ page }) => {
  await openBuild(page, FLAG);
  const board = await findBoard(page, FLAG);
  const isNumbered = async (x) => {
    const across = Array.from({ length: 13 }, (_, i) => [x + (i - 6) / 25, 0]);
    return (await board.colorsAt(across)).includes('#000000');
  };
  await expect.poll(() => isNumbered(2)).toBe(true);
  expect(await isNumbered(3)).toBe(false);

  const runs = page.getByRole('listitem');
  await tap(page, 'Row by row');
  await expect(runs).toHaveText(['skip 1', '4']);
  await tap(page, 'Next row');
  await expect(shownText(page, 'Row 3')).toBeVisible();
  await expect(runs).toHaveText(['skip 2', '1', 'skip 2', '3']);
  await tap(page, 'Back to the colours');
  await tap(page, 'All colours');
  await board.tap(5, 0);
  await expect(runs).toHaveText(['skip 1', '4 × A7', 'skip 1', '2 × A4']);
});

test('build view: ticks outlive a restart, and an edit unticks only its own colour', async ({
  page,
}) => {
  await openBuild(page, FLAG);
  await tap(page, 'Tick off this colour');
  await expectPlaced(page, '9 of 14');
  await expect(page.getByRole('heading', { name: 'A4' })).toBeVisible();
  await tap(page, 'Row by row');
  await tap(page, 'Next row');
  await findBoard(page, FLAG);

  await restartApp(page);
  await patternCard(page, 'Flag').tap();
  await enterBuildView(page);
  await expectPlaced(page, '9 of 14');
  await expect(shownText(page, 'Row 3')).toBeVisible();
  await tap(page, 'Next row');
  await tap(page, 'Tick off this colour');
  await expect(shownText(page, 'Every bead is placed. Time to iron!')).toBeVisible();
  await tap(page, 'Deduct');
  await expect(button(page, 'New inventory')).toBeVisible();
  await tap(page, 'Back');
  await button(page, 'Row by row').waitFor();

  await tap(page, 'Back');
  await page.getByLabel('Eraser', { exact: true }).tap();
  await (await findBoard(page, FLAG)).tap(7, 3);
  await enterBuildView(page);
  await expectPlaced(page, '9 of 13');
  await tap(page, 'A7, placed');
  await tap(page, 'Mark as not placed');
  await expectPlaced(page, '0 of 13');
});

test('build view: a large pattern goes a board at a time, and can be started over', async ({
  page,
}) => {
  const large = { ...patternOf(37, 33), title: 'Large' };
  large.cells.fill(7, 0, 32).fill(4, 37 * 33 - 2);
  await openBuild(page, large);
  await expect(shownText(page, '29 beads')).toBeVisible();
  await tap(page, 'Tick off this colour');
  await tap(page, 'Go on to board 2');
  await expect(shownText(page, '3 beads')).toBeVisible();

  await tap(page, 'Board 2 of 4');
  await expect(button(page, 'Board 1, done')).toBeVisible();
  await expect(button(page, 'Board 3')).toBeDisabled();
  await tap(page, 'Board 4');
  const board = await findBoard(page, { width: 8, height: 4 });
  expect(await litOn(board)).toEqual(['........', '........', '........', '......44']);

  await tap(page, 'Start over');
  await tap(page, 'Clear ticks');
  await expectPlaced(page, '0 of 34');
  await expect(button(page, 'Board 1 of 4')).toBeVisible();
});
