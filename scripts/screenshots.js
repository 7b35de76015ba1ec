// `npm run screenshots -- FOLDER [--tour NAME] [--device NAME] [--theme ID] [--language TAG]`:
// photographs every screen by walking test/tours/, and lists the flaws that a machine can see.
import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { openApp } from '../test/e2e/support/app.js';
import {
  launchOptions,
  PHONE,
  SMALL_PHONE,
  TABLET,
  UPRIGHT_TABLET,
} from '../test/e2e/support/browser.js';
import { collectComplaints } from '../test/e2e/support/complaints.js';
import { findFlaws } from '../test/e2e/support/findFlaws.js';
import { startStack } from '../test/e2e/support/stack.js';
import { translator } from '../test/e2e/support/translator.js';
import { callerHeaders } from '../test/support/callerHeaders.js';

const TOURS = new URL('../test/tours/', import.meta.url);
const DEVICES = { phone: PHONE, small: SMALL_PHONE, tablet: TABLET, upright: UPRIGHT_TABLET };
const USUAL_LOOKS = [{}, { device: 'tablet' }, { theme: 'night' }];
const SETTLE_MS = 600;

const text = { type: 'string' };
const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    tour: { ...text, multiple: true },
    device: text,
    theme: text,
    language: text,
    scale: { ...text, default: '1' },
  },
});
const {
  tour: tours = readdirSync(TOURS).map((file) => basename(file, '.js')),
  scale,
  ...asked
} = values;
const [folder] = positionals;
if (!folder) {
  console.error('Name a folder for the pictures: npm run screenshots -- FOLDER');
  process.exit(2);
}

async function walk(
  browser,
  appUrl,
  tour,
  { device = 'phone', theme = 'daylight', language = 'en' },
) {
  const look = `${device}-${theme}-${language}`;
  const context = await browser.newContext({
    ...DEVICES[device],
    deviceScaleFactor: Number(scale),
    baseURL: appUrl,
    extraHTTPHeaders: callerHeaders(),
  });
  const page = await context.newPage();
  const complaints = collectComplaints(page);
  async function shot(name) {
    await page.waitForTimeout(SETTLE_MS);
    await page.waitForFunction(() =>
      [...document.images].every((image) => image.complete || image.loading === 'lazy'),
    );
    await page.screenshot({ path: join(folder, look, `${tour}-${name}.png`) });
    for (const flaw of new Set(await page.evaluate(findFlaws)))
      console.log(`${look} ${tour}-${name}: ${flaw}`);
  }
  const open = (state) => openApp(page, { language, themeId: theme, ...state });
  try {
    const { default: run } = await import(new URL(`${tour}.js`, TOURS));
    await run({ page, appUrl, language, t: translator(language), open, shot });
  } catch (error) {
    complaints.push(error.stack);
    await shot('failed');
  }
  for (const complaint of new Set(complaints)) console.error(`${look} ${tour}: ${complaint}`);
  if (complaints.length > 0) process.exitCode = 1;
  await context.close();
}

const stack = await startStack();
process.env.APP_URL = stack.appUrl;
const browser = await chromium.launch(launchOptions());
for (const look of Object.keys(asked).length > 0 ? [asked] : USUAL_LOOKS) {
  for (const tour of tours) await walk(browser, stack.appUrl, tour, look);
}
await browser.close();
await stack.stop();
