// New from photo: its settings, and the pattern that comes out.
import { hexToLab } from '../../core/color/index.js';
import { KITS } from '../../core/palettes/index.js';
import { countColors, totalBeads } from '../../core/pattern/countColors.js';
import { samplePattern } from '../../dev/samples/patterns.js';
import { button, openApp, patternCard, restartApp, shownText, tap } from './support/app.js';
import { findBoard } from './support/canvas.js';
import { colorsField, convertFile, facts, preview, widthField } from './support/converter.js';
import { createFingers } from './support/fingers.js';
import {
  asFile,
  drawing,
  lakeAtSunset,
  redDiscOnShadedWhite,
  spriteOf,
  stretched,
} from './support/pictures.js';
import { expect, test } from './support/test.js';

const beadButtons = (page) => page.getByRole('button', { name: /^[A-Z]\d+(,|$)/ });
const legendOf = (page) => beadButtons(page).allInnerTexts();
const codesOf = async (page) => (await legendOf(page)).map((text) => text.match(/[A-Z]\d+/)[0]);
const flip = (page, name) => page.getByRole('switch', { name }).tap();

test('check 2: a red-and-white photo at width 40 with 2 colours', async ({ page }) => {
  await openApp(page);
  await convertFile(page, await asFile(redDiscOnShadedWhite(), 'jpeg'));
  await widthField(page).fill('40');
  await colorsField(page).fill('2');
  await tap(page, 'Generate');
  await expect(button(page, 'Undo')).toBeVisible();

  await restartApp(page);
  await expect(patternCard(page, 'Pattern 1')).toContainText('40×30');
  await patternCard(page, 'Pattern 1').tap();
  await expect(beadButtons(page)).toHaveCount(2);
  const rows = await (await findBoard(page, { width: 40, height: 30 })).read();
  expect(hexToLab(rows[15][20]).a).toBeGreaterThan(40);
  expect(hexToLab(rows[2][2]).l).toBeGreaterThan(85);
});

test('a typed width is not clamped half way, and is remembered with the palette', async ({
  page,
}) => {
  const photo = await asFile(lakeAtSunset());
  await openApp(page);
  await convertFile(page, photo);
  await widthField(page).clear();
  await widthField(page).pressSequentially('52');
  await page.getByRole('button', { name: '2. Beads' }).tap();
  await page.getByRole('radio', { name: 'Hama Midi' }).tap();
  await expect(facts(page)).toHaveText(/^52×35 · 1,820 beads · \d+ colours · 26×18 cm · 4 boards$/);
  await widthField(page).fill('520');
  await expect(shownText(page, 'Enter at most 200.')).toBeVisible();
  await tap(page, 'Generate');
  await expect(button(page, 'Undo')).toBeVisible();

  await restartApp(page);
  await convertFile(page, photo);
  await expect(facts(page)).toContainText(/^52×35 .* 26×18 cm/);
});

test('a tall picture’s width is held down, and the screen says why', async ({ page }) => {
  await openApp(page);
  await convertFile(page, await asFile(await stretched(lakeAtSunset(), 100, 4000)));
  await expect(facts(page)).toContainText('10×400');
  await expect(page.getByText(/width stops at 10: a pattern has at most 400 rows/)).toBeVisible();
});

test('a sprite is recognised, gets a bead for each pixel, and loses its background', async ({
  page,
}) => {
  const { width, height, cells } = samplePattern('toadstool');
  await openApp(page);
  await convertFile(page, await asFile(spriteOf('toadstool', 13), 'jpeg'));
  await expect(page.getByRole('radio', { name: 'Pixel art' })).toBeChecked();
  await expect(facts(page)).toContainText(`${width}×${height}`);
  await tap(page, 'Across: more');
  await expect(facts(page)).toContainText(`${width + 1}×${height}`);
  await tap(page, 'Find the grid again');
  await tap(page, 'Remove the background');
  await expect(facts(page)).toContainText(
    `${width}×${height} · ${totalBeads(countColors(cells))} beads`,
  );
});

test('an enclosed area stays until it is tapped', async ({ page }) => {
  const ring = drawing(
    400,
    400,
    '<rect width="400" height="400" fill="#FFF"/><circle cx="200" cy="200" r="120" fill="none" stroke="#1040E0" stroke-width="50"/>',
  );
  await openApp(page);
  await convertFile(page, await asFile(ring));
  await tap(page, 'More options');
  await flip(page, 'Remove the background');
  await expect(facts(page)).toContainText(/· 2,\d+ beads · 2 colours/);
  await preview(page).tap();
  await expect(facts(page)).toContainText('1 colour ');
  await tap(page, 'Undo');
  await expect(facts(page)).toContainText('2 colours');
});

test('leaving out and swapping colours can be taken back, to the same beads', async ({ page }) => {
  await openApp(page);
  await convertFile(page, await asFile(lakeAtSunset()));
  await colorsField(page).fill('5');
  await expect(facts(page)).toContainText('5 colours');
  await tap(page, 'More options');
  await expect(beadButtons(page)).toHaveCount(5);
  const before = await legendOf(page);
  const [first] = await codesOf(page);

  await tap(page, first);
  await tap(page, 'Leave out');
  await expect.poll(() => codesOf(page)).not.toContain(first);
  await tap(page, `${first} left out`);
  await expect.poll(() => legendOf(page)).toEqual(before);

  await tap(page, first);
  await tap(page, 'Swap');
  await page.getByRole('textbox', { name: 'Code or name' }).fill('b05');
  await tap(page, 'B5');
  await expect
    .poll(() => legendOf(page))
    .toEqual([before[0].replace(first, 'B5'), ...before.slice(1)]);
  await tap(page, `${first} → B5`);
  await expect.poll(() => legendOf(page)).toEqual(before);
});

test('a kit, a saved choice and a number of boards limit the pattern', async ({ page }) => {
  await openApp(page);
  await convertFile(page, await asFile(lakeAtSunset()));
  await colorsField(page).fill('6');
  await tap(page, 'More options');
  await page.getByRole('button', { name: 'Choose from' }).tap();
  await page.getByRole('radio', { name: '24-colour kit' }).tap();
  await expect
    .poll(async () => (await codesOf(page)).filter((code) => KITS[0].codes.includes(code)))
    .toHaveLength(6);

  await page.getByRole('button', { name: 'Choose from' }).tap();
  await tap(page, 'Pick my own colours');
  for (const code of ['H2', 'H7']) {
    await page.getByRole('textbox', { name: 'Code or name' }).fill(code);
    await button(page.getByRole('dialog'), code).tap();
  }
  await tap(page, 'Use these colours');
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Ink');
  await tap(page, 'Save');
  await expect.poll(async () => (await codesOf(page)).sort()).toEqual(['H2', 'H7']);

  await page.getByRole('radio', { name: '1', exact: true }).tap();
  await expect(facts(page)).toHaveText(/^29×19 .* 1 board$/);
});

test('holding Compare shows the original until the finger lifts', async ({ page }) => {
  await openApp(page);
  await convertFile(page, await asFile(lakeAtSunset()));
  const fingers = await createFingers(page);
  const { x, y } = await button(page, 'Hold to compare').boundingBox();
  await fingers.down({ x: x + 20, y: y + 20 });
  await expect(page.getByLabel('The original picture')).toBeVisible();
  await fingers.up();
  await expect(page.getByLabel('The original picture')).toBeHidden();
});
