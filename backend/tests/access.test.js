// Calls every route signed out, as the wrong user and with a dead token.
import { createRouters } from '../app.js';
import { requestOf, TABLES } from './access/index.js';
import { callerOf, setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

test('the tables list every route, and no other', () => {
  const layers = createRouters(server.context).flatMap((router) => router.stack);
  // A nested router would hide its routes from this list.
  expect(layers.filter((layer) => !layer.route)).toEqual([]);
  const served = layers.flatMap(({ route }) =>
    Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`),
  );
  const listed = Object.values(TABLES).flatMap((table) => Object.keys(table.routes));
  expect(listed.sort()).toEqual(served.sort());
});

for (const [area, { arrange, routes }] of Object.entries(TABLES)) {
  let arranged;
  const arrangeOnce = () =>
    (arranged ??= server.makeUser().then((owner) => arrange?.(server, owner)));

  for (const [route, entry] of Object.entries(routes)) {
    const { signedOut, stranger } = entry;
    test(`${area}: ${route}`, async () => {
      const things = await arrangeOnce();
      const { method, address, body } = requestOf(route, entry, things);
      const statusFor = async (caller) => (await caller[method](address, body)).status;

      expect({
        signedOut: await statusFor(server.guest),
        stranger: await statusFor(await server.makeUser()),
        deadToken: await statusFor(callerOf(server.url, 'no-such-token')),
      }).toEqual({ signedOut, stranger, deadToken: 401 });
    });
  }
}
