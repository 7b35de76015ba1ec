// The pattern list: new blank, rename, duplicate, delete with undo, search.
import { samplePattern } from '../../dev/samples/patterns.js';
import { openApp, patternCard, restartApp, shownText, tap } from './support/app.js';
import { expect, test } from './support/test.js';

test('a blank pattern takes any size within the limits, however it is typed', async ({ page }) => {
  await openApp(page);
  await expect(shownText(page, 'Create your first pattern')).toBeVisible();
  await tap(page, 'Blank');
  await page.getByLabel('Width').fill('201');
  await page.getByLabel('Height').fill(' １２ ');
  await tap(page, 'Start drawing');
  await expect(shownText(page, 'Enter at most 200.')).toBeVisible();
  await page.getByLabel('Width').fill('40');
  await tap(page, 'Start drawing');
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();

  await restartApp(page);
  await expect(patternCard(page, 'Pattern 1')).toContainText('40×12');
});

test('patterns are renamed, duplicated, found, deleted and brought back', async ({ page }) => {
  await openApp(page, {
    patterns: [{ ...samplePattern('whale'), title: 'Whale' }, { title: 'Empty' }],
  });
  await tap(page, 'Options for Whale');
  await tap(page, 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('  Blue 鲸鱼 ');
  await tap(page, 'Save');
  await tap(page, 'Options for Blue 鲸鱼');
  await tap(page, 'Duplicate');
  await expect(shownText(page, '3 patterns')).toBeVisible();

  await tap(page, 'Search');
  await page.getByRole('textbox', { name: 'Search by name' }).fill('ＢＬＵＥ');
  await expect(page.getByRole('button', { name: /^Options for/ })).toHaveCount(2);
  await tap(page, 'Close search');

  await tap(page, 'Options for Blue 鲸鱼');
  await tap(page, 'Delete');
  await expect(shownText(page, '2 patterns')).toBeVisible();
  await tap(page, 'Undo');
  await tap(page, 'Options for Empty');
  await tap(page, 'Delete');
  await expect(shownText(page, 'Deleted “Empty”')).toBeVisible();

  await restartApp(page);
  await expect(shownText(page, '2 patterns')).toBeVisible();
  await expect(patternCard(page, 'Blue 鲸鱼 copy').locator('img')).toBeVisible();
  await expect(patternCard(page, 'Blue 鲸鱼')).toBeVisible();
});
