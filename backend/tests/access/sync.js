// Who may call the sync routes. Each caller reaches only their own records.
import { randomUUID } from 'node:crypto';

const emptyPush = () => ({ deviceId: randomUUID(), sentAt: Date.now(), since: 0 });

export const syncAccess = {
  routes: {
    'GET /sync': { signedOut: 401, stranger: 200 },
    'POST /sync': { signedOut: 401, stranger: 200, body: emptyPush },
  },
};
