// The underlay by real touches, judged on what the canvas shows.
import {
  button,
  chooseFile,
  openApp,
  patternCard,
  restartApp,
  shownText,
  tap,
} from './support/app.js';
import { findBoard } from './support/canvas.js';
import { asFile } from './support/pictures.js';
import { expect, test } from './support/test.js';
import { HEX, keptFiles, openWithUnderlay, pictureOn, quarters } from './support/underlay.js';

const FITTED = '.... RRYY BBGG ....';
const FILLED = 'RRYY RRYY BBGG BBGG';
const NOTHING = '.... .... .... ....';

const expectPicture = (board, sketch, opacity) =>
  expect.poll(() => pictureOn(board, opacity)).toBe(sketch);

const choose = (page, name) => page.getByRole('radio', { name, exact: true }).last().tap();

const afterSheet = (page) => expect(button(page, 'Close')).toHaveCount(0);

/** Leaves the finger down. */
async function slideToFull(page, board) {
  const track = await page.getByRole('slider', { name: 'Picture opacity' }).boundingBox();
  const along = (share) => ({ x: track.x + track.width * share, y: track.y + track.height / 2 });
  await board.fingers.down(along(0.5));
  await board.fingers.move(along(1.1));
}

test('underlay: it is fitted, fades with the slider, hides, and each of those undoes', async ({
  page,
}) => {
  const board = await openWithUnderlay(page);
  await expectPicture(board, FITTED);

  await slideToFull(page, board);
  await expectPicture(board, FITTED, 1);
  await board.fingers.up();
  await expect(shownText(page, '100%')).toBeVisible();

  await tap(page, 'Hide picture');
  await expectPicture(board, NOTHING);
  await tap(page, 'Undo');
  await expectPicture(board, FITTED, 1);
  await tap(page, 'Undo');
  await expectPicture(board, FITTED);
  await expect(shownText(page, '50%')).toBeVisible();
  await tap(page, 'Undo');
  await expectPicture(board, NOTHING);
  await expect(button(page, 'Undo')).toBeDisabled();
});

test('underlay: fingers and buttons place it, one undo step a gesture, with no bead drawn', async ({
  page,
}) => {
  const board = await openWithUnderlay(page);
  await tap(page, 'Adjust picture');
  await board.locate();
  await board.drag([
    [5, 12],
    [5, 10],
    [5, 7],
  ]);
  await expectPicture(board, 'RRYY BBGG .... ....');
  await tap(page, 'Undo');
  await expectPicture(board, FITTED);

  await board.pinch({ zoom: 2, turn: 88 });
  await expectPicture(board, 'BBRR BBRR GGYY GGYY');
  await expect(shownText(page, 'Angle 90°')).toBeVisible();
  await tap(page, 'Fit');
  await tap(page, 'Flip picture left to right');
  await expectPicture(board, '.RB. .RB. .YG. .YG.');
  await tap(page, 'Turn 90°');
  await tap(page, 'Fill');
  await expectPicture(board, 'YYRR YYRR GGBB GGBB');

  await tap(page, 'Larger');
  await expect(shownText(page, 'Width 40.2')).toBeVisible();
  const { x, y } = await button(page, 'Nudge right').boundingBox();
  await board.fingers.down({ x: x + 20, y: y + 20 });
  await expect.poll(() => pictureOn(board)).not.toBe('YYRR YYRR GGBB GGBB');
  await board.fingers.up();
  await tap(page, 'Undo');
  await expectPicture(board, 'YYRR YYRR GGBB GGBB');
  await expect(shownText(page, 'Width 40.2')).toBeVisible();

  await tap(page, 'Hide picture');
  await board.locate();
  expect(await board.beads()).toEqual([]);
});

test('underlay: the trace brush and the eyedropper give the nearest bead', async ({ page }) => {
  const board = await openWithUnderlay(page);
  await board.longPress(15, 12);
  await board.tap(0, 0);
  await tap(page, 'Trace');
  await tap(page, 'Whole palette');
  await choose(page, 'Colours in use');
  await afterSheet(page);
  await board.tap(4, 5);

  await tap(page, 'Colours in use');
  await choose(page, 'Whole palette');
  await afterSheet(page);
  await board.drag([
    [9, 2],
    [9, 17],
  ]);
  await tap(page, 'Hide picture');
  await expectPicture(board, NOTHING);
  const rows = await board.read();
  const column = (x) => rows.map((row) => row[x]);
  const five = (...colors) => colors.flatMap((hex) => Array(5).fill(hex));
  expect(column(9)).toEqual(five(null, HEX.R, HEX.B, null));
  expect(column(10)).toEqual(five(null, HEX.Y, HEX.G, null));
  expect([rows[0][0], rows[12][15], rows[5][4]]).toEqual([HEX.G, null, HEX.G]);
});

test('underlay: it stays on its pegs through zoom, pan, rotate and trim', async ({ page }) => {
  const board = await openWithUnderlay(page);
  await board.pinch({ zoom: 0.7, by: [25, 30] });
  await board.locate();
  await expectPicture(board, FITTED);

  await tap(page, 'More');
  await tap(page, 'Flip and rotate');
  await tap(page, 'Rotate right');
  await tap(page, 'Done');
  await board.locate();
  await expectPicture(board, '.BR. .BR. .GY. .GY.');

  await board.tap(8, 7);
  await board.tap(18, 12);
  await tap(page, 'More');
  await tap(page, 'Trim');
  await afterSheet(page);
  await tap(page, 'Trace');
  const trimmed = await findBoard(page, { width: 11, height: 6 });
  await trimmed.drag([
    [0, 2],
    [9, 2],
  ]);
  await tap(page, 'Hide picture');
  const row = (left, right) => [left, left, ...Array(5).fill(right), ...Array(4).fill(null)];
  await expect
    .poll(async () => (await trimmed.read()).slice(2, 4))
    .toEqual([row(HEX.B, HEX.R), row(HEX.G, HEX.Y)]);
});

test('underlay: it outlives a restart, a removal can be undone, and its file goes with the pattern', async ({
  page,
}) => {
  // Stored on its side, as a phone's camera does.
  const sideways = quarters().rotate(-90).withMetadata({ orientation: 6 });
  const board = await openWithUnderlay(page, await asFile(sideways, 'jpeg', { quality: 100 }));
  await expectPicture(board, FITTED);
  await tap(page, 'Picture options');
  await chooseFile(page, 'Replace from gallery', await asFile(quarters().flip()));
  await expectPicture(board, '.... BBGG RRYY ....');
  await tap(page, 'Picture options');
  await tap(page, 'Remove picture');
  await expectPicture(board, NOTHING);
  await tap(page, 'Undo');
  await expect(shownText(page, '20×20 · Saved')).toBeVisible();

  await restartApp(page);
  await patternCard(page, 'Quarters').tap();
  await expectPicture(board, '.... BBGG RRYY ....');
  await tap(page, 'Undo');
  await expectPicture(board, FITTED);
  expect(await keptFiles(page)).toHaveLength(2);

  await tap(page, 'Back');
  await tap(page, 'Options for Quarters');
  await tap(page, 'Delete');
  await expect(patternCard(page, 'Quarters')).toHaveCount(0);
  await restartApp(page);
  await expect.poll(() => keptFiles(page)).toEqual([]);
});

test('underlay: a file that is no picture is refused, and the old picture stays', async ({
  page,
}) => {
  const board = await openWithUnderlay(page);
  await tap(page, 'Picture options');
  const damaged = { name: 'a.png', mimeType: 'image/png', buffer: Buffer.from('not a picture') };
  await chooseFile(page, 'Replace from gallery', damaged);
  await expect(page.getByText("This file is damaged or isn't a picture")).toBeVisible();
  await expectPicture(board, FITTED);
});

test('underlay: a pattern from a photo has that photo ready, aligned and hidden', async ({
  page,
}) => {
  await openApp(page);
  await tap(page, 'From photo');
  await chooseFile(
    page,
    'Choose from gallery',
    await asFile(quarters().resize(400, 400, { fit: 'fill' })),
  );
  await tap(page, 'Generate');
  await button(page, 'Show picture').waitFor();
  // Any square board can be read as 20 × 20.
  const board = await findBoard(page, { width: 20, height: 20 });
  expect(await pictureOn(board, 1)).not.toBe(FILLED);
  await tap(page, 'Show picture');
  await slideToFull(page, board);
  await expectPicture(board, FILLED, 1);
  await board.fingers.up();
  await expect(button(page, 'Trace')).toBeVisible();
  await tap(page, 'Undo');
  await tap(page, 'Undo');
  await expect(button(page, 'Show picture')).toBeVisible();
  await expect(button(page, 'Redo')).toBeEnabled();
});
