// Opening the app in a known state, and the taps that every flow needs.
import { randomUUID } from 'node:crypto';
import { DEFAULT_PALETTE_ID } from '../../../core/palettes/index.js';
import { DEFAULT_BOARD_ID } from '../../../core/pattern/boards.js';
import { packCells } from '../../../core/pattern/packCells.js';
import { apiUrlBeside } from '../../../dev/addresses.js';

export const apiUrl = () => apiUrlBeside(new URL(process.env.APP_URL).host);

/** Writes `[key, data]` records into the browser's stand-in storage, with the app closed. */
export async function storeRecords(page, records) {
  await page.route('/closed', (route) => route.fulfill({ contentType: 'text/html', body: '' }), {
    times: 1,
  });
  await page.goto('/closed');
  const entries = records.map(([key, data]) => [key, JSON.stringify({ version: 1, data })]);
  await page.evaluate(
    (rows) =>
      new Promise((resolve) => {
        const opening = indexedDB.open('beadlark-storage');
        opening.onupgradeneeded = () => opening.result.createObjectStore('values');
        opening.onsuccess = () => {
          const writing = opening.result.transaction('values', 'readwrite');
          for (const [key, text] of rows) writing.objectStore('values').put(text, key);
          writing.oncomplete = () => resolve();
        };
      }),
    entries,
  );
}

function storedPattern(
  { width = 29, height = 29, cells = new Uint16Array(width * height), ...fields },
  position,
) {
  const time = Date.now() - position * 60_000;
  return {
    id: randomUUID(),
    title: `Pattern ${position + 1}`,
    paletteId: DEFAULT_PALETTE_ID,
    boardId: DEFAULT_BOARD_ID,
    source: 'draw',
    underlay: null,
    createdAt: time,
    updatedAt: time,
    ...fields,
    width,
    height,
    packedCells: packCells(cells),
  };
}

/** Opens the Design tab, signed out and past the welcome screen, with these patterns stored. */
export async function openApp(
  page,
  { language = 'en', themeId = 'daylight', welcomed = true, patterns = [], records = [] } = {},
) {
  const stored = patterns.map(storedPattern);
  await storeRecords(page, [
    ['device/state/settings', { language, themeId, welcomed }],
    ...stored.map((pattern) => [`local/pattern/${pattern.id}`, pattern]),
    ...records,
  ]);
  await restartApp(page);
  return stored;
}

export async function restartApp(page) {
  await page.goto('/', { waitUntil: 'commit' });
  await page.getByRole('heading').first().waitFor({ timeout: 150_000 });
}

export const button = (page, name) => page.getByRole('button', { name, exact: true });

export const tap = (page, name) => button(page, name).tap();

export const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).tap();

/** Text on the screen in view; screens lower in the stack stay in the page. */
export const shownText = (page, text) =>
  page
    .getByText(text, { exact: true })
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });

export const patternCard = (page, title) =>
  page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });

/** Taps the button that opens the gallery and chooses a path, or `{ name, mimeType, buffer }`. */
export async function chooseFile(page, buttonName, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, buttonName)]);
  await chooser.setFiles(file);
}
