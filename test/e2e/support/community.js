// An empty server with three people, sample works, and ways to find things on screen.
import { toSnapshot } from '../../../core/share/snapshot.js';
import { samplePattern } from '../../../dev/samples/patterns.js';
import { startPrivateServer } from '../../support/accounts.js';
import { test as base } from './test.js';

export { expect } from './test.js';

const person =
  (traits) =>
  async ({ server }, provide) =>
    provide(await server.makeUser(traits));

export const test = base.extend({
  async server({ context }, provide) {
    const server = await startPrivateServer();
    await server.serve(context);
    await provide(server);
    await context.close();
    await server.stop();
  },
  ann: person({ displayName: 'Ann' }),
  mei: person({ displayName: 'Mei' }),
  operator: person({ displayName: 'Olga', isOperator: true }),
});

export function publishSample(author, name, { title, ...fields } = {}) {
  const pattern = samplePattern(name);
  const snapshot = toSnapshot({ ...pattern, title: title ?? pattern.title });
  return author.api.post('/works', { snapshot, allowImport: true, ...fields });
}

export const follow = (user, { id }) => user.api.put(`/people/${id}/follow`, { followed: true });

/** The first control of this role whose name holds the words. */
export const named = (page, role, words) => page.getByRole(role, { name: words }).first();

export const field = (page, label) => named(page, 'textbox', label);

export const heart = (page) => named(page, 'checkbox', 'Like');

export const agree = (page, name) =>
  page.getByRole('alertdialog').getByRole('button', { name, exact: true }).tap();

/** One record of the browser's stand-in storage, as it would be found after a restart. */
export const storedText = (page, key) =>
  page.evaluate(async (name) => {
    const result = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const storage = await result(indexedDB.open('beadlark-storage'));
    return (await result(storage.transaction('values').objectStore('values').get(name))) ?? '';
  }, key);
