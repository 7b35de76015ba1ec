// A commission as the payments service sees it.
import { mayMove } from '../../../core/commissions/states.js';
import { lockRequest, setStatus } from './requests.js';

export const commissionPayable = {
  subject: '豆雀定制 Beadlark commission',

  async lock(ctx, id) {
    const request = await lockRequest(ctx, id);
    return (
      request && {
        payerId: request.clientId,
        amountFen: request.priceFen,
        isDue: mayMove(request.status, 'paid', 'system'),
      }
    );
  },

  markPaid: (ctx, id) => setStatus(ctx, id, 'paid', { role: 'system' }),
};
