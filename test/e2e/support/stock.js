// Inventories in a known state, and the way to Check stock and Export.
import { readFile } from 'node:fs/promises';
import { openStockroom } from '../../../src/services/stock/createStockroom.js';
import { memoryStorage } from '../../support/memoryDevice.js';
import { button, patternCard, tap } from './app.js';
import { translator } from './translator.js';

/** The `records` for openApp that `fill(stockroom)` leaves in storage. */
export async function stockRecords(fill) {
  const storage = memoryStorage();
  await fill(await openStockroom({ owner: 'local', storage }));
  return [...storage.values].map(([key, text]) => [key, JSON.parse(text).data]);
}

/** Records for inventories given as `{ name: { bead: count } }`. */
export const inventoryRecords = (inventories) =>
  stockRecords(async (stockroom) => {
    for (const [name, counts] of Object.entries(inventories)) {
      const lines = Object.entries(counts).map(([bead, delta]) => ({ bead, delta }));
      await stockroom.add(await stockroom.create(name), lines);
    }
  });

export const choose = (page, name) => page.getByRole('radio', { name }).tap();

export async function answer(page, name) {
  await button(page.getByRole('alertdialog'), name).tap();
  await page.getByRole('alertdialog').waitFor({ state: 'detached' });
}

/** `step` is "checkStock" or "export". */
export async function openFromEditor(page, { title }, step, t = translator('en')) {
  await patternCard(page, title).tap();
  await tap(page, t('editor.makeAndShare'));
  await tap(page.getByRole('dialog'), t(`editor.next.${step}`));
}

/** Taps a button and gives the `{ name, bytes }` of the file that it produces. */
export async function download(page, buttonName) {
  const [file] = await Promise.all([
    page.waitForEvent('download', { timeout: 120_000 }),
    tap(page, buttonName),
  ]);
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}
