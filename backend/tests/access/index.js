// Every route, by area, with who may call it and a request that it takes.
// A table's `arrange` makes things that belong to `owner`; they fill the :parameters by name.
import { accountsAccess } from './accounts.js';
import { commissionsAccess } from './commissions.js';
import { communityAccess } from './community.js';
import { paymentsAccess } from './payments.js';
import { shareAccess } from './share.js';
import { shopAccess } from './shop.js';
import { syncAccess } from './sync.js';

export const TABLES = {
  accounts: accountsAccess,
  sync: syncAccess,
  share: shareAccess,
  community: communityAccess,
  commissions: commissionsAccess,
  shop: shopAccess,
  payments: paymentsAccess,
};

export function requestOf(route, { body, query }, things) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_, name) => {
    expect(things).toHaveProperty(name);
    return things[name];
  });
  return {
    method: method.toLowerCase(),
    address: `${path}?${new URLSearchParams(query?.(things))}`,
    body: body?.(things),
  };
}
