// Moving about the board by real touches, judged on what the canvas shows.
import { samplePattern } from '../../dev/samples/patterns.js';
import { button, openApp, patternCard, tap } from './support/app.js';
import { findBoard } from './support/canvas.js';
import { expect, test } from './support/test.js';

async function openBoard(page, pattern, settings) {
  const [stored] = await openApp(page, { patterns: [pattern], ...settings });
  await patternCard(page, stored.title).tap();
  return findBoard(page, stored);
}

const placesOf = async (board) => (await board.beads()).map(({ x, y }) => [x, y]);

test('canvas: a pinch zooms about the fingers, and Fit brings the board back', async ({ page }) => {
  const board = await openBoard(page, {});
  const fitted = await board.locate();
  await expect(button(page, 'Fit to screen')).toBeHidden();
  await board.pinch({ at: [9, 20], zoom: 2.5, by: [30, -40] });
  await expect(button(page, 'Undo')).toBeDisabled();

  const { x, y } = board.pointOf(9, 20);
  await board.fingers.tap({ x: x + 30, y: y - 40 });
  await board.fingers.tap({ x: x + 30 + 4 * 2.5 * fitted.scale, y: y - 40 });
  await tap(page, 'Fit to screen');
  await expect.poll(board.locate).toEqual(fitted);
  expect(await placesOf(board)).toEqual([
    [9, 20],
    [13, 20],
  ]);
});

test('canvas: the hand pans with a mouse, draws nothing and cannot lose the board', async ({
  page,
}) => {
  const board = await openBoard(page, {});
  const fitted = await board.locate();
  const middle = board.pointOf(14, 14);
  await page.getByRole('button', { name: 'All tools' }).tap();
  await page.getByRole('radio', { name: 'Hand' }).tap();
  await tap(page, 'Zoom out');
  await expect.poll(async () => (await board.locate()).scale).toBeCloseTo(fitted.scale / 2, 0);

  await page.mouse.move(380, 500);
  await page.mouse.down();
  await page.mouse.move(5, 70, { steps: 3 });
  await page.mouse.up();
  await board.locate();
  const corner = board.pointOf(28.5, 28.5);
  expect(Math.hypot(corner.x - middle.x, corner.y - middle.y)).toBeLessThan(3);
  await expect(button(page, 'Undo')).toBeDisabled();
});

test('canvas: turning a tablet refits the board, and touches still land on their pegs', async ({
  page,
}) => {
  await page.setViewportSize({ width: 720, height: 900 });
  const board = await openBoard(page, samplePattern('panda'), { themeId: 'night' });
  const before = await board.beads();
  const { scale } = await board.locate();
  await page.setViewportSize({ width: 900, height: 720 });
  await expect.poll(async () => (await board.locate()).scale).toBeGreaterThan(scale);
  await board.tap(0, 0);
  await expect.poll(board.beads).toEqual([{ x: 0, y: 0, hex: expect.any(String) }, ...before]);
});

test('canvas: a stroke that the system interrupts leaves nothing, and the next one draws', async ({
  page,
}) => {
  const board = await openBoard(page, {});
  await board.fingers.down(board.pointOf(2, 20));
  await board.fingers.move(board.pointOf(12, 20));
  await board.fingers.cancel();
  await board.tap(5, 5);
  await expect.poll(() => placesOf(board)).toEqual([[5, 5]]);
});
