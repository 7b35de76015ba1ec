// Who may call the routes for requests, bids, chat and earnings.
import { requestFor } from '../../../test/support/commissionSteps.js';
import { makeCommission } from '../support/commissions.js';
import { ADDRESS, TRACKING } from '../support/shopping.js';

const members = (stranger, body) => ({ signedOut: 401, stranger, body });

export const commissionsAccess = {
  async arrange(server, client) {
    const { id, bid } = await makeCommission(server, 'shipped', { client });
    return { requestId: id, bidId: bid.id, threadId: bid.id };
  },
  routes: {
    'GET /requests': { signedOut: 200, stranger: 200 },
    'GET /requests/mine': members(200),
    'GET /requests/jobs': members(200),
    'POST /requests': members(200, () => requestFor()),
    'GET /requests/:requestId': { signedOut: 404, stranger: 404 },
    'PATCH /requests/:requestId': members(403, () => ({
      status: 'disputed',
      note: 'Broken',
      tracking: TRACKING,
    })),
    'PUT /requests/:requestId/tracking': members(403, () => ({ tracking: TRACKING })),
    'PUT /requests/:requestId/address': members(403, () => ({ address: ADDRESS })),
    'POST /bids': members(409, ({ requestId }) => ({ requestId, priceFen: 100, days: 1 })),
    'DELETE /bids/:bidId': members(404),
    'GET /threads/unread': members(200),
    'GET /threads/:threadId': members(404),
    'GET /threads/:threadId/messages': members(404),
    'POST /threads/:threadId/messages': members(404, () => ({ text: 'Hello' })),
    'PUT /threads/:threadId/read': members(404, () => ({ number: 1 })),
    'GET /earnings': members(200),
    'GET /earnings/payouts': members(200),
    'PUT /earnings/account': members(200, () => ({ login: 'me@example.com', name: 'Me' })),
    'GET /admin/disputes': members(403),
  },
};
