// Getting a picture in: permissions, formats, orientation, size and the crop step.
import sharp from 'sharp';
import { button, chooseFile, openApp, shownText, tap } from './support/app.js';
import { launchOptions } from './support/browser.js';
import { convertFile, facts, previewQuarters } from './support/converter.js';
import { createFingers } from './support/fingers.js';
import { asFile, drawing, stretched } from './support/pictures.js';
import { expect, test } from './support/test.js';

test.use({
  launchOptions: launchOptions(['--deny-permission-prompts', '--use-fake-device-for-media-stream']),
});

// Red and green above, blue below: no turn or flip of it looks the same.
const flag = () =>
  drawing(
    300,
    200,
    '<circle cx="150" cy="100" r="175" fill="#1040E0"/><rect width="150" height="100" fill="#E01010"/><rect x="150" width="150" height="100" fill="#10B030"/><path d="M0 199L300 170" stroke="#102080" stroke-width="5"/>',
  );

// How a camera stores the upright scene under each EXIF orientation: degrees turned, then mirrored or not.
const STORED_AS = [
  [0, false],
  [0, true],
  [180, false],
  [180, true],
  [90, true],
  [270, false],
  [270, true],
  [90, false],
];

async function withOrientation(orientation) {
  const [degrees, mirrored] = STORED_AS[orientation - 1];
  const turned = await flag().rotate(degrees).png().toBuffer();
  return asFile(sharp(turned).flop(mirrored).withMetadata({ orientation }), 'jpeg');
}

async function expectUprightFlag(page, file) {
  await convertFile(page, file);
  await expect(facts(page)).toContainText('58×39');
  await expect.poll(() => previewQuarters(page)).toBe('rgbb');
  await tap(page, 'Back');
}

test('check 11: a denied camera offers settings, and the gallery still works', async ({ page }) => {
  await openApp(page);
  await tap(page, 'From photo');
  await tap(page, 'Take a photo');
  const prompt = page.getByRole('alertdialog');
  await expect(prompt).toContainText("isn't allowed to use the camera");
  const settingsOpened = page.waitForEvent('console', (message) =>
    message.text().includes('open settings'),
  );
  await button(prompt, 'Open settings').tap();
  await settingsOpened;

  await chooseFile(page, 'Choose from gallery', await asFile(flag()));
  await expect(facts(page)).toContainText('58×39');
});

test('a photo comes out upright under all eight EXIF orientations', async ({ page }) => {
  await openApp(page);
  for (let orientation = 1; orientation <= 8; orientation++) {
    await test.step(`orientation ${orientation}`, async () =>
      expectUprightFlag(page, await withOrientation(orientation)));
  }
});

test('WebP, GIF and every kind of PNG open', async ({ page }) => {
  await openApp(page);
  const files = [
    asFile(flag(), 'webp'),
    asFile(flag(), 'gif'),
    asFile(flag(), 'png', { palette: true, colours: 16, progressive: true }),
    asFile(flag().toColourspace('rgb16')),
  ];
  for (const file of await Promise.all(files)) await expectUprightFlag(page, file);
});

test('a 48-megapixel photo opens', async ({ page }) => {
  await openApp(page);
  await expectUprightFlag(page, await asFile(await stretched(flag(), 8490, 5660), 'jpeg'));
});

test('a broken file and a non-picture each get a plain message', async ({ page }) => {
  const { buffer } = await asFile(flag());
  const files = [
    { name: 'cut.png', mimeType: 'image/png', buffer: buffer.subarray(0, 20) },
    { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('Buy more black beads') },
  ];
  for (const file of files) {
    await openApp(page);
    await tap(page, 'From photo');
    await chooseFile(page, 'Choose from gallery', file);
    await expect(
      shownText(page, "This file is damaged or isn't a picture. Try another one."),
    ).toBeVisible();
  }
});

test('the crop step cuts freely or square, and turns by quarters', async ({ page }) => {
  await openApp(page);
  await convertFile(page, await asFile(flag()));
  await tap(page, 'Crop');
  await tap(page, 'Turn right');
  await tap(page, 'Done');
  await expect(facts(page)).toContainText('58×87');
  await expect.poll(() => previewQuarters(page)).toBe('brbg');

  await tap(page, 'Crop');
  await page.getByRole('radio', { name: 'Square' }).tap();
  await tap(page, 'Done');
  await expect(facts(page)).toContainText('58×58');

  await tap(page, 'Crop');
  const { x, y, width, height } = await page.getByLabel('Crop frame').boundingBox();
  const towardsTopRight = (share) => [{ x: x + width * share, y: y + height * (1 - share) }];
  await (await createFingers(page)).sweep([0, 0.02, 0.3, 0.6].map(towardsTopRight));
  await tap(page, 'Done');
  await expect.poll(() => previewQuarters(page)).toBe('rrrr');
});
