// Requests, bids, chat and earnings.
import { earningsRoutes } from '../routes/earnings.js';
import { requestRoutes } from '../routes/requests.js';
import { threadRoutes } from '../routes/threads.js';
import { mayViewChatPicture } from '../services/commissions/chat.js';
import { commissionPayable } from '../services/commissions/commissionPayable.js';
import { mayViewRequestPicture } from '../services/commissions/detail.js';
import { leaveCommissions } from '../services/commissions/leaveCommissions.js';
import { completeOverdue } from '../services/commissions/moves.js';

export const commissionsArea = {
  routes: [requestRoutes, threadRoutes, earningsRoutes],
  jobs: [{ name: 'complete-commissions', cron: '*/5 * * * *', run: completeOverdue }],
  payables: { commission: commissionPayable },
  deleteAccount: leaveCommissions,
  mayViewMedia: async (...question) =>
    (await mayViewRequestPicture(...question)) || mayViewChatPicture(...question),
};
