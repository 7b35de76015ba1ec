// The LED preview, checked by the frames that the fake screens decode from its bytes.
import { SILENT, SQUARE, STRIP } from '../led/fakeLedScreen.js';
import { beadFor, palette } from '../support/conversions.js';
import { button, openApp, restartApp, shownText, tap } from './support/app.js';
import { findBoard } from './support/canvas.js';
import { fakePanel, openLedPreview, setRadio } from './support/led.js';
import { expect, test } from './support/test.js';

const RED = palette.colors[beadFor('#E00020') - 1];

const connectButton = (page, { name }) => button(page, `Connect to ${name}`);
const expectLit = (panel, places) =>
  expect.poll(panel.litLeds).toEqual(places.map((place) => `${place} ${RED.hex}`));

async function openWithBeads(page, side, beads) {
  const cells = new Uint16Array(side * side);
  for (const [x, y] of beads) cells[y * side + x] = RED.index;
  await openApp(page, { patterns: [{ title: 'Dots', width: side, height: side, cells }] });
  await openLedPreview(page, 'Dots');
}

async function slideToEnd(page, name) {
  const slider = page.getByRole('slider', { name });
  await slider.scrollIntoViewIfNeeded();
  const { width, height } = await slider.boundingBox();
  await slider.tap({ position: { x: width - 1, y: height / 2 } });
}

test('LED: the screen shows the pattern and follows drawing, undo and a reconnection', async ({
  page,
}) => {
  const panel = fakePanel(page, SQUARE);
  await openWithBeads(page, 20, [[0, 0]]);
  await expect(page.getByRole('button', { name: /^Connect to/ })).toHaveCount(3);
  await connectButton(page, SQUARE).tap();
  await expect(shownText(page, 'iDotMatrix · 32×32')).toBeVisible();
  await expectLit(panel, ['6,6']);
  await slideToEnd(page, 'Brightness');
  await expect.poll(() => panel.get('brightness')).toBe(100);

  await tap(page, 'Draw and watch it live');
  await expect(button(page, 'LED: Connected')).toBeVisible();
  const board = await findBoard(page, { width: 20, height: 20 });
  await board.fingers.down(board.pointOf(10, 12));
  await expectLit(panel, ['6,6', '16,18']);
  await board.fingers.up();
  await tap(page, 'Undo');
  await expectLit(panel, ['6,6']);

  await panel.set({ dropsAfterWrites: 3 });
  await board.tap(8, 9);
  await tap(page, 'LED: Disconnected');
  await tap(page, 'Reconnect');
  await expectLit(panel, ['6,6', '14,15']);
  await tap(page, 'Disconnect');
  await expect.poll(() => panel.get('isConnected')).toBe(false);
});

test('LED: a large pattern is fitted or cropped on an iPixel screen', async ({ page }) => {
  const panel = fakePanel(page, STRIP);
  await openWithBeads(page, 64, [
    [32, 32],
    [63, 63],
  ]);
  await connectButton(page, STRIP).tap();
  const places = async () => (await panel.litLeds()).map((led) => led.split(' ')[0]);
  await expect.poll(places).toEqual(['32,8', '39,15']);
  await page.getByRole('radio', { name: 'Crop' }).tap();
  await expectLit(panel, ['32,8']);
  await slideToEnd(page, 'Rows');
  await expect(shownText(page, '49–64')).toBeVisible();
  await expectLit(panel, ['63,15']);
});

test('LED: a screen that does not say its size is asked about once', async ({ page }) => {
  const panel = fakePanel(page, SILENT);
  await openWithBeads(page, 8, [[1, 0]]);
  await connectButton(page, SILENT).tap();
  await expect(shownText(page, 'Size needed')).toBeVisible();
  expect(await panel.frameCount()).toBe(0);
  await page.getByRole('radio', { name: '16×16' }).tap();
  await expectLit(panel, ['2,0', '3,0', '2,1', '3,1']);

  await restartApp(page);
  await openLedPreview(page, 'Dots');
  await connectButton(page, SILENT).tap();
  await expectLit(panel, ['2,0', '3,0', '2,1', '3,1']);
});

test('LED: Bluetooth off, denied or unsupported hides sending and says why', async ({ page }) => {
  await openWithBeads(page, 8, []);
  for (const [state, reason] of [
    ['PoweredOff', 'Bluetooth is off'],
    ['Unsupported', 'No Bluetooth on this device'],
    ['Unauthorized', "Bluetooth isn't allowed"],
  ]) {
    await setRadio(page, state);
    await expect(shownText(page, reason)).toBeVisible();
    await expect(connectButton(page, SQUARE)).toBeHidden();
  }
  await expect(button(page, 'Open settings')).toBeVisible();

  await setRadio(page, 'PoweredOn');
  await expect(connectButton(page, SQUARE)).toBeVisible();
  await fakePanel(page, SQUARE).set({ isInRange: false });
  await connectButton(page, SQUARE).tap();
  await expect(page.getByText(/^Couldn't connect/)).toBeVisible();
});
