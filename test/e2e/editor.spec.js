// Drawing, by real touches, judged on what the canvas shows.
import { button, shownText, tap } from './support/app.js';
import { findBoard } from './support/canvas.js';
import {
  chooseOption,
  chooseTool,
  expectSketch,
  legendOf,
  openSketch,
  sheetsToClose,
  tapThrough,
} from './support/editor.js';
import { countRenders } from './support/renders.js';
import { expect, test } from './support/test.js';

const path = (text) => text.split(' ').map((peg) => peg.split(',').map(Number));

test('the seven basic tools', async ({ page }) => {
  const board = await openSketch(page, '...... ...... ...... ...brr');
  await expect(page.getByRole('toolbar').getByRole('button')).toHaveCount(7);
  await tap(page, 'Rectangle');
  await board.drag(path('0,0 5,3 3,2'));
  await expectSketch(board, 'rrrr.. r..r.. rrrr.. ...brr');

  await tapThrough(page, 'Fill', 'Eyedropper');
  await board.tap(3, 3);
  await board.tap(1, 1);
  await tap(page, 'Line');
  await board.drag(path('5,0 5,2'));
  await tap(page, 'Eraser');
  await board.tap(0, 0);
  await expectSketch(board, '.rrr.b rbbr.b rrrr.b ...brr');

  await tapThrough(page, 'Replace colour', 'All colours');
  await page.getByRole('textbox', { name: 'Code or name' }).fill('ｈ07');
  await tap(page, 'H7');
  await sheetsToClose(page);
  await board.tap(1, 0);
  await tap(page, 'Pencil');
  await board.longPress(1, 1);
  await board.tap(0, 3);
  await expectSketch(board, '.kkk.b kbbk.b kkkk.b b..bkk');
  await expect(legendOf(page)).toHaveText([/C87$/, /H711$/]);
});

test('a quick mirrored stroke leaves no gap, and renders nothing on its way', async ({ page }) => {
  const renders = await countRenders(page);
  const [empty, full] = ['.', 'r'].map((peg) => peg.repeat(21));
  const board = await openSketch(page, `${empty} ${empty}`);
  await chooseOption(page, 'Symmetry', 'Top and bottom');
  await board.locate();
  const before = await renders();
  await board.fingers.down(board.pointOf(0, 0));
  await board.fingers.move(board.pointOf(20, 0));
  await expect.poll(async () => (await board.beads()).length).toBe(42);
  expect(await renders()).toBe(before);
  await board.fingers.up();
  await expectSketch(board, `${full} ${full}`);
  expect(await renders()).toBeGreaterThan(before);
});

test('a selection is moved, copied and deleted', async ({ page }) => {
  const board = await openSketch(page, 'rb.... ...... ....k.');
  await chooseTool(page, 'Select');
  await board.drag(path('0,0 1,0'));
  await board.drag(path('0,0 4,2'));
  await expectSketch(board, '...... ...... ....rb');
  await board.drag(path('4,2 0,1'));
  await tapThrough(page, 'Copy', 'Flip left to right', 'Copy');
  await expectSketch(board, '...... rbbrbr ....k.');
  await tap(page, 'Delete');
  await expectSketch(board, '...... rbbr.. ....k.');
});

test('the legend merges, removes and replaces colours', async ({ page }) => {
  const board = await openSketch(page, 'rrrbbk');
  await tapThrough(page, 'C8, 2 beads', 'C8, 2 beads', 'Merge colour', 'H7');
  await tapThrough(page, 'F5, 3 beads', 'F5, 3 beads', 'Remove colour');
  await tapThrough(page, 'H7, 3 beads', 'H7, 3 beads');
  await button(page, 'Replace colour').last().tap();
  await page.getByRole('textbox', { name: 'Code or name' }).fill('blue');
  await tap(page, 'C8');
  await expectSketch(board, '...bbb');
  await expect(legendOf(page)).toHaveCount(1);
  await tap(page, 'All colours');
  await expect(shownText(page, 'Recent')).toBeVisible();
  await expect(button(page, 'C8').first()).toBeInViewport();
  await tap(page, 'Greens');
  await expect(shownText(page, 'Greens')).toBeInViewport();
});

test('loose beads are counted until joined up, and the design is trimmed and outlined', async ({
  page,
}) => {
  const board = await openSketch(page, 'rrr... ...r..');
  await tapThrough(page, 'More', 'Loose beads');
  await expect(page.getByRole('alert')).toContainText('1 bead would fall off');
  await sheetsToClose(page);
  await board.locate();
  await board.tap(3, 0);
  await expect(page.getByRole('alert')).toContainText('Every bead will hold');
  await tapThrough(page, 'Done', 'More', 'Trim', 'More', 'Outline', 'H7');
  await sheetsToClose(page);
  await expectSketch(await findBoard(page, { width: 6, height: 4 }), '.kkkk. krrrrk .kkkrk ....k.');
});

test('resizing, rotating and another palette are each one step back', async ({ page }) => {
  await openSketch(page, 'rrb k..');
  await tapThrough(page, 'More', 'Resize');
  await page.getByRole('textbox', { name: 'Width' }).fill('201');
  await tap(page, 'Apply');
  await expect(page.getByRole('alert')).toHaveText('Enter at most 200.');
  await page.getByRole('textbox', { name: 'Width' }).fill('４');
  await page.getByRole('radio', { name: 'Right', exact: true }).tap();
  await tapThrough(page, 'Apply', 'More', 'Flip and rotate', 'Rotate right', 'Done');
  await expectSketch(await findBoard(page, { width: 2, height: 4 }), '.. kr .r .b');

  await tapThrough(page, 'More', 'Change palette');
  await page.getByRole('radio', { name: 'Hama Midi' }).tap();
  await expect(page.getByRole('button', { name: /Black.*For H7 · 1 bead/ })).toBeVisible();
  await tap(page, 'Apply');
  await expect(legendOf(page).first()).toHaveAccessibleName(/Red, 2 beads/);

  await tapThrough(page, 'Undo', 'Undo', 'Undo');
  await expect(button(page, 'Undo')).toBeDisabled();
  await expectSketch(await findBoard(page, { width: 3, height: 2 }), 'rrb k..');
});
