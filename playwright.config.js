// The browser suite. With APP_URL it uses an app that is already running; without, it builds and starts one.
import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './test/e2e/support/browser.js';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/globalSetup.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  workers: process.env.APP_URL ? 1 : 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    baseURL: process.env.APP_URL,
    launchOptions: launchOptions(),
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
  },
});
