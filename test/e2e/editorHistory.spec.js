// Undo, redo and saving, by real touches, judged on what the canvas shows.
import { button, openApp, patternCard, restartApp, shownText, tap } from './support/app.js';
import { findBoard } from './support/canvas.js';
import { chooseTool, expectSketch, openSketch, tapThrough } from './support/editor.js';
import { expect, test } from './support/test.js';

test('check 1: ten beads, undone ten times and redone ten times, are back', async ({ page }) => {
  await openApp(page);
  await tapThrough(page, 'Blank', 'Start drawing');
  const board = await findBoard(page, { width: 29, height: 29 });
  const pegs = Array.from({ length: 10 }, (_, i) => ({ x: (i * 7) % 29, y: i * 3 }));
  for (const { x, y } of pegs) await board.tap(x, y);
  await expect.poll(board.beads).toMatchObject(pegs);
  const drawn = await board.beads();

  await tap(page, 'Undo');
  await expect.poll(board.beads).toEqual(drawn.slice(0, 9));
  await tapThrough(page, ...Array(9).fill('Undo'));
  await expect.poll(board.beads).toEqual([]);
  await expect(button(page, 'Undo')).toBeDisabled();

  await tapThrough(page, ...Array(10).fill('Redo'));
  await expect.poll(board.beads).toEqual(drawn);
  await expect(button(page, 'Redo')).toBeDisabled();
});

test('a second finger 80 ms late changes nothing, with any tool, and keeps redo', async ({
  page,
}) => {
  const board = await openSketch(page, 'rr... .b... .....');
  await board.tap(4, 2);
  await tap(page, 'Undo');
  const { fingers } = board;
  const [first, second] = [board.pointOf(1, 1), board.pointOf(3, 1)];
  const lower = ({ x, y }) => ({ x, y: y + 30 });

  async function panLate() {
    // Sent without waiting for the page, so that a slow machine cannot stretch the 80 ms.
    const landed = fingers.down(first);
    await new Promise((resolve) => setTimeout(resolve, 80));
    await Promise.all([landed, fingers.down(first, second)]);
    await fingers.move(lower(first), lower(second));
    await fingers.move(first, second);
    await fingers.up();
  }

  for (const tool of await page.getByRole('toolbar').getByRole('button').all()) {
    await tool.tap();
    await expect(tool).toHaveAttribute('aria-selected', 'true');
    await panLate();
  }
  for (const name of ['Ellipse', 'Select']) {
    await chooseTool(page, name);
    await panLate();
  }
  await expect(button(page, 'Copy')).toHaveCount(0);
  await expect(button(page, 'Undo')).toBeDisabled();
  await tap(page, 'Redo');
  await expectSketch(board, 'rr... .b... ....r');
});

test('a late second finger that lifts at once takes back no bead', async ({ page }) => {
  const board = await openSketch(page, '..... .....');
  await board.tap(0, 0);
  const [first, second] = [board.pointOf(2, 1), board.pointOf(4, 1)];
  await board.fingers.down(first);
  await page.waitForTimeout(80);
  await board.fingers.tap(first, second);
  await board.tap(1, 0);
  await expectSketch(board, 'rr... .....');
});

test('two fingers undo, three redo, and a held button repeats', async ({ page }) => {
  const board = await openSketch(page, '..... .....');
  for (const x of [0, 1, 2, 3]) await board.tap(x, 0);
  await board.tapWithFingers(2);
  await expectSketch(board, 'rrr.. .....');
  await board.tapWithFingers(3);
  await expectSketch(board, 'rrrr. .....');

  const { x, y } = await button(page, 'Undo').boundingBox();
  await board.fingers.down({ x: x + 22, y: y + 22 });
  await expect(button(page, 'Undo')).toBeDisabled();
  await board.fingers.up();
  await tap(page, 'Redo');
  await expectSketch(board, 'r.... .....');
  await tap(page, 'Undo');
  await expectSketch(board, '..... .....');
});

test('beads, undo and redo survive the app being killed', async ({ page }) => {
  const board = await openSketch(page, '.... ....');
  for (const x of [0, 1, 2]) await board.tap(x, 0);
  await tap(page, 'Undo');
  await expectSketch(board, 'rr.. ....');
  await expect(shownText(page, '4×2 · Saved')).toBeVisible();

  await restartApp(page);
  await patternCard(page, 'Sketch').tap();
  await board.locate();
  await tap(page, 'Redo');
  await expectSketch(board, 'rrr. ....');
  await tapThrough(page, 'Undo', 'Undo');
  await expectSketch(board, 'r... ....');
});

test('leaving at once keeps the last bead, its undo and a new name', async ({ page }) => {
  const board = await openSketch(page, '.... ....');
  await tapThrough(page, 'More', 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('Little fox');
  await tap(page, 'Save');
  await board.locate();
  await board.tap(2, 1);
  await tap(page, 'Back');
  await patternCard(page, 'Little fox').tap();
  await board.locate();
  await expectSketch(board, '.... ..r.');
  await expect(button(page, 'Undo')).toBeEnabled();
});
