// The Chromium that tests, screenshots and benchmarks drive, and the screens that it plays.
import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function launchOptions(args = []) {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error('Chromium is not on the PATH. Install it, or set CHROMIUM_PATH.');
  return { executablePath, args };
}

const touchScreen = (width, height) => ({
  viewport: { width, height },
  hasTouch: true,
  isMobile: true,
  deviceScaleFactor: 1,
  locale: 'en-GB',
});

export const PHONE = touchScreen(390, 844);
export const SMALL_PHONE = touchScreen(320, 640);
export const TABLET = touchScreen(1180, 820);
export const UPRIGHT_TABLET = touchScreen(820, 1180);
