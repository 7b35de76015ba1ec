// Themes and languages: taken from the system, chosen, and kept over a restart.
import sharp from 'sharp';
import { button, openApp, openTab, restartApp, shownText, tap } from './support/app.js';
import { expect, test } from './support/test.js';

async function brightness(page) {
  const { dominant } = await sharp(await page.screenshot()).stats();
  return Math.max(dominant.r, dominant.g, dominant.b);
}

const tabNames = (page) =>
  page.getByRole('tab').evaluateAll((tabs) => tabs.map((tab) => tab.ariaLabel));

test('check 12: language and the dark theme hold after a restart', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Me');
  await tap(page, 'Settings');
  await page.getByRole('radio', { name: 'Night' }).tap();
  await page.getByRole('button', { name: 'Language' }).tap();
  await page.getByRole('radio', { name: '简体中文' }).tap();
  await expect(shownText(page, '主题')).toBeVisible();

  await page.addInitScript(() => {
    window.textsEverShown = new Set();
    new MutationObserver(() =>
      window.textsEverShown.add(document.getElementById('root')?.textContent),
    ).observe(document, {
      subtree: true,
      childList: true,
      characterData: true,
    });
  });
  await restartApp(page);
  expect(await tabNames(page)).toEqual(['设计', '库存', '社区', '定制', '商城', '我的']);
  expect(await brightness(page)).toBeLessThan(50);
  expect(await page.evaluate(() => [...window.textsEverShown].join())).not.toMatch(
    /Design|Skip|跳过/,
  );
});

test.describe('on a Japanese system in dark mode', () => {
  test.use({ locale: 'ja-JP', colorScheme: 'dark' });

  test('the welcome screen starts that way, and both can be changed there', async ({ page }) => {
    await restartApp(page);
    await expect(page.getByRole('radio', { name: 'ナイト' })).toBeChecked();
    await page.getByRole('radio', { name: 'さくら' }).tap();
    await tap(page, '言語');
    await page.getByRole('radio', { name: 'Español' }).tap();
    await tap(page, 'Omitir');
    await expect(shownText(page, 'Crea tu primer patrón')).toBeVisible();

    await restartApp(page);
    await expect(button(page, 'Desde una foto')).toBeVisible();
    expect(await brightness(page)).toBeGreaterThan(230);
  });
});

test('About credits the palettes and carries their licences', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Me');
  await tap(page, 'Settings');
  await tap(page, 'About Beadlark');
  await expect(page.getByText(/2020 maxcleme\s+Permission is hereby granted/)).toBeVisible();
  await expect(page.getByText(/2026 HansBug\s+Permission is hereby granted/)).toBeVisible();
  await expect(page.getByText(/MakeBead/)).toBeVisible();
});
