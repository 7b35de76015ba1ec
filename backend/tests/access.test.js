// Calls every route signed out, as the wrong user and with a dead token.
// A table's `arrange` makes things that belong to `owner`; they fill the :parameters by name.
import { createRouters } from '../app.js';
import { accountsAccess } from './access/accounts.js';
import { commissionsAccess } from './access/commissions.js';
import { communityAccess } from './access/community.js';
import { paymentsAccess } from './access/payments.js';
import { shareAccess } from './access/share.js';
import { shopAccess } from './access/shop.js';
import { syncAccess } from './access/sync.js';
import { callerOf, setUpTestServer } from './support/testServer.js';

const TABLES = {
  accounts: accountsAccess,
  sync: syncAccess,
  share: shareAccess,
  community: communityAccess,
  commissions: commissionsAccess,
  shop: shopAccess,
  payments: paymentsAccess,
};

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

  for (const [route, { signedOut, stranger, body, query }] of Object.entries(routes)) {
    test(`${area}: ${route}`, async () => {
      const things = await arrangeOnce();
      const [method, pattern] = route.split(' ');
      const path = pattern.replace(/:(\w+)/g, (_, name) => {
        expect(things).toHaveProperty(name);
        return things[name];
      });
      const address = `${path}?${new URLSearchParams(query?.(things))}`;
      const statusFor = async (caller) =>
        (await caller[method.toLowerCase()](address, body?.(things))).status;

      expect({
        signedOut: await statusFor(server.guest),
        stranger: await statusFor(await server.makeUser()),
        deadToken: await statusFor(callerOf(server.url, 'no-such-token')),
      }).toEqual({ signedOut, stranger, deadToken: 401 });
    });
  }
}
