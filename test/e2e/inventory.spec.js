// Inventories and Check stock, through the screens.
import { getPalette } from '../../core/palettes/index.js';
import { button, openApp, openTab, restartApp, shownText, tap } from './support/app.js';
import { convertFile, facts } from './support/converter.js';
import { asFile, lakeAtSunset } from './support/pictures.js';
import { answer, choose, inventoryRecords, openFromEditor } from './support/stock.js';
import { expect, test } from './support/test.js';

const RED = 'Hama|5|H05';
const indexOf = (name) => getPalette('hama-midi').colors.find((c) => c.name === name).index;
// With 5% waste, 114 cells need 120 beads.
const heart = {
  title: 'Heart',
  paletteId: 'hama-midi',
  cells: new Uint16Array(29 * 29).fill(indexOf('Red'), 0, 114),
};

const row = (page, name) => page.getByRole('button', { name });
const field = (page, name) => page.getByRole('textbox', { name });

async function openWith(page, inventories, state) {
  const records = await inventoryRecords(inventories);
  return (await openApp(page, { records, patterns: [heart], ...state }))[0];
}

async function leaveForInventoryTab(page) {
  await tap(page, 'Back');
  await button(page, 'Undo').waitFor();
  await tap(page, 'Back');
  await openTab(page, 'Inventory');
}

test('check 3: a shortfall of 20 is shown, deducted to 0 and logged with the pattern', async ({
  page,
}) => {
  const pattern = await openWith(page, { Drawer: { [RED]: 100 } });
  await openFromEditor(page, pattern, 'checkStock');
  await expect(button(page, 'Hama H05 Red, Needed 120, On hand 100, Short 20')).toBeVisible();
  await tap(page, 'Deduct');
  await answer(page, 'Cancel');
  await expect(row(page, 'On hand 100')).toBeVisible();
  await tap(page, 'Deduct');
  await answer(page, 'Deduct');

  await tap(page, 'Deduct again');
  await expect(page.getByRole('alertdialog')).toContainText('Deducted from “Drawer”');
  await answer(page, 'Cancel');

  await leaveForInventoryTab(page);
  await row(page, /^Drawer/).tap();
  await row(page, 'Hama H05 Red, 0 beads').tap();
  await row(page, /Deducted for “Heart”.*−100 20 short/).tap();
  await expect(shownText(page, `Pattern ${pattern.id}`)).toBeVisible();

  await tap(page, 'Take back');
  await answer(page, 'Take back');
  await tap(page, 'Close');
  await expect(row(page, /Returned from “Heart”.*\+100/)).toBeVisible();
  await expect(shownText(page, '100 beads')).toBeVisible();
});

test('check 4: 10 g of a 60 g bead adds 166, offline, and bad amounts are refused', async ({
  page,
  context,
}) => {
  await openApp(page);
  await context.setOffline(true);
  await openTab(page, 'Inventory');
  await tap(page, 'New inventory');
  await answer(page, 'Create');
  await tap(page, 'Add stock');
  await row(page, '1. Beads').tap();
  await choose(page, 'Hama Midi');
  await row(page, 'Choose colours').tap();
  await page.getByRole('dialog').getByRole('textbox').fill('h5');
  await tap(page, 'H05 Red');
  await tap(page, 'Done');
  await choose(page, 'Grams');
  for (const [typed, message] of [
    ['', 'Fill this in.'],
    ['-10', 'Enter a number without a minus sign.'],
    ['1000000000000000000', 'Enter at most 600,000.'],
    ['1.000', '“1.000” could mean 1000 or 1. Type the one you mean.'],
  ]) {
    await field(page, 'Amount').fill(typed);
    await tap(page, 'Add to inventory');
    await expect(shownText(page, message)).toBeVisible();
  }
  await field(page, 'Amount').fill('１０');
  await tap(page, 'Add to inventory');
  await row(page, 'Hama H05 Red, 166 beads, 10.0 g').tap();

  await tap(page, 'Add');
  await choose(page, 'Grams');
  await field(page, 'Amount').fill('10');
  await tap(page, 'Add to inventory');
  await expect(shownText(page, '332 beads')).toBeVisible();
});

test('check 5: deducting from one inventory leaves the other unchanged', async ({ page }) => {
  const pattern = await openWith(page, { Box: { [RED]: 500 }, Attic: { [RED]: 500 } });
  await openFromEditor(page, pattern, 'checkStock');
  await tap(page, 'Inventory: Box');
  await choose(page, 'Attic');
  await field(page, 'Waste').clear();
  await field(page, 'Waste').pressSequentially('150');
  await field(page, 'Waste').blur();
  await expect(field(page, 'Waste')).toHaveValue('5');
  await field(page, 'Waste').fill('0');
  await tap(page, 'Deduct');
  await answer(page, 'Deduct');
  await button(page, 'Deduct again').waitFor();

  await restartApp(page);
  await openTab(page, 'Inventory');
  await expect(button(page, 'Attic, 1 colour · 386 beads · 23.2 g')).toBeVisible();
  await expect(button(page, 'Box, 1 colour · 500 beads · 30.0 g')).toBeVisible();
});

test("another brand's bead stands in, and can be changed before deducting", async ({ page }) => {
  const pattern = await openWith(page, {
    Box: { 'Perler|5|80-19005': 50, 'Perler|5|80-19018': 300 },
  });
  await openFromEditor(page, pattern, 'checkStock');
  await row(page, /Short 70, using Perler 80-19005 Red$/).tap();
  await choose(page, 'Perler 80-19018 Black');
  await expect(row(page, 'Short 0, using Perler 80-19018 Black, Poor match')).toBeVisible();
  await tap(page, 'Deduct');
  await answer(page, 'Deduct');
  await expect(row(page, 'On hand 180')).toBeVisible();
});

test('an empty inventory asks for beads, and close colours in a kit cover what is short', async ({
  page,
}) => {
  const { index } = getPalette('mard-221').colors.find(({ code }) => code === 'F4');
  const cherry = { title: 'Cherry', cells: new Uint16Array(29 * 29).fill(index, 0, 50) };
  await openApp(page, { patterns: [cherry] });
  await openFromEditor(page, cherry, 'checkStock');
  await tap(page, 'New inventory');
  await tap(page, 'Create');
  await tap(page, 'Add your first beads');
  await choose(page, /kit/);
  await field(page, /^3\./).fill('500 beads');
  await tap(page, 'Add to inventory');
  await expect(shownText(page, "You're short of 1 colour.")).toBeVisible();
  await tap(page, 'Use close colours I have');
  await expect(shownText(page, 'You have enough of every colour.')).toBeVisible();
});

test('a kit is added in one step, then searched, adjusted, flagged and shown in grams', async ({
  page,
}) => {
  await openWith(page, { Drawer: { [RED]: 1000 } });
  await openTab(page, 'Inventory');
  await row(page, /^Drawer/).tap();
  await tap(page, 'Add stock');
  await choose(page, 'MARD kit');
  await tap(page, 'MARD kit: 24 colours');
  await choose(page, '221 colours');
  await field(page, 'Amount of each').fill('1,000');
  await tap(page, 'Add to inventory');
  await expect(shownText(page, '222 colours · 222,000 beads · 2,270.0 g')).toBeVisible();

  await field(page, 'Code, name or brand').fill('c01');
  await row(page, 'MARD C1, 1,000 beads').tap();
  await tap(page, 'Adjust');
  await field(page, 'Amount').fill('300');
  await tap(page, 'Save');
  await expect(page.getByText('Give a reason')).toBeVisible();
  await choose(page, 'Recounted');
  await tap(page, 'Save');
  await expect(row(page, /Adjusted: Recounted.*−700/)).toBeVisible();
  await row(page, 'Low-stock flag').tap();
  await field(page, 'Flag below').fill('301');
  await answer(page, 'Save');
  await tap(page, 'Back');
  await tap(page, 'Clear');
  await choose(page, 'Low stock · 1');
  await expect(row(page, /beads, /)).toHaveAccessibleName('MARD C1, 300 beads, 3.0 g, Low');

  await openTab(page, 'Me');
  await tap(page, 'Settings');
  await row(page, 'Unit shown first').tap();
  await choose(page, 'Grams');
  await tap(page, 'Back');
  await openTab(page, 'Inventory');
  await expect(button(page, 'MARD C1, 3.0 g, 300 beads, Low')).toBeVisible();
});

test('a colour is removed, and an inventory is renamed and deleted', async ({ page }) => {
  await openWith(page, { Drawer: { [RED]: 5 } });
  await openTab(page, 'Inventory');
  await tap(page, 'Options for Drawer');
  await tap(page, 'Rename');
  await field(page, 'Name').fill(' 书桌 ');
  await answer(page, 'Save');
  await row(page, /^书桌,/).tap();
  await row(page, 'Hama H05 Red').tap();
  await tap(page, 'Remove');
  await answer(page, 'Remove');
  await expect(shownText(page, 'No beads here yet')).toBeVisible();
  await tap(page, 'Options for 书桌');
  await tap(page, 'Delete');
  await answer(page, 'Delete');
  await expect(shownText(page, 'Know which beads you have')).toBeVisible();
});

test('a photo converted with "My inventory only" needs no other bead', async ({ page }) => {
  await openWith(page, { Drawer: { [RED]: 9000, 'Hama|5|H01': 9000, 'Hama|5|H18': 9000 } });
  await convertFile(page, await asFile(lakeAtSunset()));
  await row(page, '2. Beads').tap();
  await choose(page, 'My inventory only · Drawer');
  await expect(facts(page)).toContainText(' 3 colours');
  await tap(page, 'Generate');
  await tap(page, 'Make and share');
  await tap(page, 'Check stock');
  await expect(shownText(page, 'You have enough of every colour.')).toBeVisible();
  await expect(row(page, /On hand 9,000, Short 0$/)).toHaveCount(3);
});
