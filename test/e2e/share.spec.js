// Share codes and link import through the screens.
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { SAMPLE_SHARE_TEXT } from '../../dev/server/standIns/xiaohongshu.js';
import { makeUser, signIn, signInByCode } from '../support/accounts.js';
import { pushPattern, shareFrom, smallPattern } from '../support/otherDevice.js';
import {
  button,
  chooseFile,
  openApp,
  openTab,
  patternCard,
  shownText,
  tap,
} from './support/app.js';
import { launchOptions, PHONE } from './support/browser.js';
import { findBoard } from './support/canvas.js';
import { asFile, redDiscOnShadedWhite } from './support/pictures.js';
import { expect, test } from './support/twoPhones.js';

const PRINTED_CODE = /^[2-9A-HJ-NP-Z]{4}-[2-9A-HJ-NP-Z]{4}$/;
const fox = smallPattern('Fox', [0, 13, 26, 99]);

async function openShareCode(page) {
  await tap(page, 'Make and share');
  await tap(page, 'Share code');
}

async function enterCode(page, typed) {
  await tap(page, 'Import code');
  await page.getByRole('textbox', { name: 'Share code' }).fill(typed);
  await tap(page, 'Find pattern');
}

/** Opens Import code in a browser of its own, since the camera is set up at launch. */
async function withCamera(flags, baseURL, work) {
  const browser = await chromium.launch(launchOptions(flags));
  try {
    const page = await browser.newPage({ ...PHONE, baseURL });
    await openApp(page);
    await tap(page, 'Import code');
    await tap(page, 'Scan a QR code');
    await work(page);
  } finally {
    await browser.close();
  }
}

test('check 6: a code gives another user an identical copy, until it is revoked', async ({
  page,
  otherPage,
}) => {
  const ann = await makeUser({ displayName: 'Ann' });
  await pushPattern(ann, fox);
  await signIn(page, ann);
  await patternCard(page, 'Fox').tap();
  const original = await (await findBoard(page, fox)).beads();
  expect(original).toHaveLength(4);
  await openShareCode(page);
  const code = await shownText(page, PRINTED_CODE).textContent();

  await signIn(otherPage, await makeUser());
  await enterCode(otherPage, ` ${code.toLowerCase().replace('-', ' - ')}`);
  await expect(shownText(otherPage, 'Shared by Ann')).toBeVisible();
  await tap(otherPage, 'Save a copy');
  await expect.poll((await findBoard(otherPage, fox)).beads).toEqual(original);

  await tap(page, 'Revoke this code');
  await tap(page, 'Revoke');
  await expect(shownText(page, 'Code revoked')).toBeVisible();
  await tap(otherPage, 'Back');
  await expect(patternCard(otherPage, 'Fox')).toBeVisible();
  await enterCode(otherPage, code);
  await expect(shownText(otherPage, 'Code no longer valid')).toBeVisible();
});

test('share: signing in on the way gives the code, and the pattern is still open', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page, { patterns: [fox] });
  await patternCard(page, 'Fox').tap();
  await openShareCode(page);
  await tap(page, 'Sign in');
  await signInByCode(page, (await makeUser()).email);
  await tap(page, 'Upload to my account');
  await tap(page, 'Copy');
  await tap(page, 'Back');
  await (await findBoard(page, fox)).tap(5, 5);
  await tap(page, 'Back');
  await patternCard(page, 'Fox').tap();
  await expect.poll((await findBoard(page, fox)).beads).toHaveLength(5);

  await tap(page, 'Back');
  await tap(page, 'Import code');
  await tap(page, 'Paste');
  await expect(shownText(page, '10×10 · 4 beads · 4 colours')).toBeVisible();
});

test('share: the camera reads a code from the list, where it is then revoked', async ({
  page,
  baseURL,
}, testInfo) => {
  const ann = await makeUser({ displayName: 'Ann' });
  await shareFrom(ann, fox);
  await signIn(page, ann);
  await openTab(page, 'Me');
  await tap(page, 'My share codes');
  await shownText(page, 'Fox').tap();
  const video = testInfo.outputPath('code.mjpeg');
  await sharp(await page.getByLabel('QR image of the code').screenshot())
    .resize(640, 480, { fit: 'contain', background: 'grey' })
    .jpeg()
    .toFile(video);

  const flags = [
    '--use-fake-ui-for-media-stream',
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${video}`,
  ];
  await withCamera(flags, baseURL, (friend) =>
    expect(shownText(friend, 'Shared by Ann')).toBeVisible(),
  );

  await tap(page, 'Revoke this code');
  await tap(page, 'Revoke');
  await expect(shownText(page, 'No share codes')).toBeVisible();
});

test('share: a denied camera leaves typing', async ({ baseURL }) => {
  await withCamera(['--deny-permission-prompts'], baseURL, async (page) => {
    await expect(button(page, 'Open settings')).toBeVisible();
    await page.getByRole('textbox').fill('2222 2222');
    await tap(page, 'Find pattern');
    await expect(shownText(page, /^No pattern has this code/)).toBeVisible();
  });
});

test('share: a deep link opens the preview, and saves signed out', async ({ page }) => {
  const { code } = await shareFrom(await makeUser(), fox);
  await openApp(page);
  await page.goto(`/code/${code}`);
  await tap(page, 'Save a copy');
  await expect(button(page, 'Undo')).toBeVisible();
  await tap(page, 'Back');
  await expect(patternCard(page, 'Fox')).toBeVisible();
});

test('link: the share text opens New from photo, and a refusal offers the gallery', async ({
  page,
}) => {
  const importLink = async (text) => {
    await tap(page, 'From link');
    await page.getByRole('textbox').fill(text);
    await tap(page, 'Get the picture');
  };
  const ann = await makeUser();
  await signIn(page, ann);
  await importLink(SAMPLE_SHARE_TEXT);
  await tap(page, 'Generate');
  await expect
    .poll(async () => (await ann.api.get('/sync')).patterns)
    .toMatchObject([{ source: 'link', underlay: { mediaId: expect.any(String) } }]);

  await tap(page, 'Back');
  await importLink('看看 http://xhslink.com/o/Private1，复制后打开');
  await expect(
    shownText(page, "Couldn't read this link; save the image and upload it instead."),
  ).toBeVisible();
  await chooseFile(page, 'Choose from gallery', await asFile(redDiscOnShadedWhite()));
  await expect(button(page, 'Generate')).toBeVisible();
});
