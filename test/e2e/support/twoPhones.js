// A test with a second phone, `otherPage`, which shares nothing with the first.
import { callerHeaders } from '../../support/callerHeaders.js';
import { collectComplaints } from './complaints.js';
import { expect, test as base } from './test.js';

export { expect };

export const test = base.extend({
  async otherPage({ browser }, provide) {
    const context = await browser.newContext({ extraHTTPHeaders: callerHeaders() });
    const page = await context.newPage();
    const complaints = collectComplaints(page);
    await provide(page);
    await context.close();
    expect(complaints).toEqual([]);
  },
});
