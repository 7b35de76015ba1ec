// The test with a second device: `tablet` is a page in a browser context of its own.
import { callerHeaders } from '../../support/callerHeaders.js';
import { UPRIGHT_TABLET } from './browser.js';
import { collectComplaints } from './complaints.js';
import { test as base, expect } from './test.js';

export { expect };

export const test = base.extend({
  async tablet({ browser, baseURL }, provide) {
    const context = await browser.newContext({
      ...UPRIGHT_TABLET,
      baseURL,
      extraHTTPHeaders: callerHeaders(),
    });
    const page = await context.newPage();
    const complaints = collectComplaints(page);
    await provide(page);
    await context.close();
    expect(complaints).toEqual([]);
  },
});
