// Who may call the sync routes. Each caller reaches only their own records.
import { randomUUID } from 'node:crypto';

import { addition, deviceOf } from '../sync/changes.js';

function arrange(server, owner) {
  const device = deviceOf(server, owner);
  const inventoryId = randomUUID();
  return {
    patterns: [device.create({ changedAt: { title: 1 } })],
    fields: [device.field(inventoryId, 'name', 'Box')],
    entries: [addition(inventoryId)],
  };
}

const pushOf = (changes) => ({ deviceId: randomUUID(), sentAt: Date.now(), since: 0, ...changes });

export const syncAccess = {
  arrange,
  routes: {
    'GET /sync': { signedOut: 401, stranger: 200 },
    'POST /sync': { signedOut: 401, stranger: 200, body: pushOf },
  },
};
