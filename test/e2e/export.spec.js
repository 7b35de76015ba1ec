// Export through the screens, judged by opening the files that it produces.
import { unzipSync } from 'fflate';
import sharp from 'sharp';
import { INKS } from '../../core/export/inks.js';
import { getPalette } from '../../core/palettes/index.js';
import { button, openApp, tap } from './support/app.js';
import { openPdf, openPicture } from './support/exportedFiles.js';
import { choose, download, inventoryRecords, openFromEditor } from './support/stock.js';
import { expect, test } from './support/test.js';

const named = (name) => getPalette('perler-midi').colors.find((color) => color.name === name);
const [RED, YELLOW, WHITE] = ['Red', 'Yellow', 'White'].map(named);

/** White beads, but a red first column, a yellow 29th and an empty last row. */
function striped(title, width = 40, height = 31) {
  const colorAt = (x) => ({ 0: RED, 28: YELLOW })[x] ?? WHITE;
  const cells = new Uint16Array(width * height).map((_, peg) => colorAt(peg % width).index);
  return { title, width, height, paletteId: 'perler-midi', cells: cells.fill(0, -width) };
}

async function openExport(page, pattern, { offline = false } = {}) {
  await openApp(page, { patterns: [pattern] });
  await page.context().setOffline(offline);
  await openFromEditor(page, pattern, 'export');
  await expect(page.getByRole('img', { name: 'Preview' })).toBeVisible();
}

const TITLE_GLYPH = { top: 44, width: 48, height: 56 };

test('export: a picture has its cells, seams and a Chinese title, and mirrors all but the text', async ({
  page,
}) => {
  await openExport(page, striped('小猫'));
  const file = await download(page, 'Save to files');
  expect(file.name).toBe('小猫.png');
  const plain = await openPicture(file.bytes);
  const red = plain.extentOf(RED.hex);
  const cell = Math.round((plain.extentOf(YELLOW.hex).left - red.left) / 28);
  expect(Math.round((red.bottom - red.top) / cell)).toBe(30);
  const seams = plain.extentOf(INKS.seam);
  expect(Math.round((seams.right - seams.left) / cell)).toBe(40);
  // A font without Chinese would draw the same box twice.
  const glyphs = await Promise.all([48, 96].map((left) => plain.cut({ ...TITLE_GLYPH, left })));
  const [small, cat] = glyphs.map((pixels) => pixels.filter((grey) => grey < 128).length);
  expect(cat).toBeGreaterThan(small * 1.5);

  await page.getByRole('switch', { name: 'Mirror' }).tap();
  const flippedFile = await download(page, 'Share');
  expect(flippedFile.name).toBe('小猫 (mirrored).png');
  const flipped = await openPicture(flippedFile.bytes);
  const inside = { top: red.top + 4, width: cell - 6, height: cell - 8 };
  const firstCell = await plain.cut({ ...inside, left: red.left + 2 });
  expect(Math.max(...firstCell)).toBeGreaterThan(240);
  expect(firstCell.equals(await flipped.cut({ ...inside, left: red.left + 2 + 39 * cell }))).toBe(
    true,
  );
  expect(glyphs[0].equals(await flipped.cut({ ...TITLE_GLYPH, left: 48 }))).toBe(true);
});

test('export: a long pattern is split by board into pictures that a phone can show', async ({
  page,
}) => {
  await openExport(page, striped('Scarf', 30, 400));
  const file = await download(page, 'Share');
  const pictures = unzipSync(file.bytes);
  expect(Object.keys(pictures)).toEqual(
    ['', ' 1', ' 2', ' 3', ' 4'].map((part) => `Scarf${part}.png`),
  );
  for (const bytes of Object.values(pictures)) {
    expect((await sharp(bytes).metadata()).height).toBeLessThanOrEqual(4096);
  }
});

for (const [paper, size] of Object.entries({ A4: [210, 297], Letter: [216, 279] })) {
  test(`export: a print on ${paper} has the true peg pitch, and its boards add up`, async ({
    page,
    context,
  }) => {
    await openExport(page, striped('Stripes'), { offline: true });
    await choose(page, 'PDF');
    await choose(page, paper);
    const file = await download(page, 'Share');
    await context.setOffline(false);
    const { pages, picture } = await openPdf(context, file.bytes, { drawn: 2, pixelsPerMm: 10 });

    expect(pages.map((one) => one.size)).toEqual(Array(5).fill(size));
    const [total, ...boards] = pages.map(({ text }) =>
      Number(text.match(/([\d,]+) beads/)[1].replace(',', '')),
    );
    expect([total, ...boards]).toEqual([1200, 841, 319, 29, 11]);
    const pitchMm = (picture.extentOf(YELLOW.hex).left - picture.extentOf(RED.hex).left) / 28 / 10;
    expect(Math.abs(pitchMm - 4.991)).toBeLessThan(0.006);

    // The ruler's line is the longest dark run at the foot of the page: 4 inches.
    const foot = await picture.cut({
      left: 0,
      top: picture.height - 250,
      width: picture.width,
      height: 250,
    });
    const runs = Array.from(foot, (grey) => (grey < 160 ? '#' : ' '))
      .join('')
      .match(/#{100,}/g);
    expect(Math.abs(Math.max(...runs.map((run) => run.length)) - 1016)).toBeLessThanOrEqual(3);
  });
}

test('export: a shopping list has what an inventory lacks, or everything, and no formula', async ({
  page,
}) => {
  const pattern = striped('=cmd|"/c calc"!A1');
  const records = await inventoryRecords({
    '@Box': { [`Perler|5|${WHITE.code}`]: 5000, [`Perler|5|${RED.code}`]: 12 },
  });
  await openApp(page, { patterns: [pattern], records });
  await openFromEditor(page, pattern, 'checkStock');
  await tap(page, 'Shopping list');
  const header = '\ufeffBrand,Code,Name,Beads with waste,Grams,Bead size (mm)';
  const yellow = 'Perler,80-19003,Yellow,32,1.9,5';

  const lacking = await download(page, 'Share');
  expect(lacking.name).toBe('cmd c calc !A1.csv');
  expect(String(lacking.bytes).split('\r\n')).toEqual([
    header,
    yellow,
    'Perler,80-19005,Red,20,1.2,5',
    '',
  ]);

  await page.getByRole('button', { name: 'What to list' }).tap();
  await choose(page, 'Every bead');
  const { bytes } = await download(page, 'Share');
  expect(String(bytes).split('\r\n')).toEqual([
    header,
    'Perler,80-19001,White,1197,71.8,5',
    yellow,
    'Perler,80-19005,Red,32,1.9,5',
    '',
  ]);
});

test('export: a failed write says so, and can be tried again', async ({ page }) => {
  await openExport(page, striped('Stripes', 10, 10));
  await page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error('No space left on device');
    };
  });
  await tap(page, 'Save to files');
  await expect(page.getByText("The file couldn't be written")).toBeVisible();
  await expect(button(page, 'Save to files')).toBeEnabled();
});
