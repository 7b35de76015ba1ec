// Playwright's test, which here also fails on any uncaught error or console warning.
import { test as base, expect } from '@playwright/test';
import { callerHeaders } from '../../support/callerHeaders.js';
import { collectComplaints } from './complaints.js';

export { expect };

export const test = base.extend({
  async context({ context }, provide) {
    await context.setExtraHTTPHeaders(callerHeaders());
    await provide(context);
  },
  async page({ page }, provide) {
    const complaints = collectComplaints(page);
    await provide(page);
    expect(complaints).toEqual([]);
  },
});
