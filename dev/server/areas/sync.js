// Gives the everyday test login some patterns, which arrive on signing in.
import { inTransaction } from '../../../backend/database/inTransaction.js';
import { push } from '../../../backend/services/sync/push.js';
import { patternPush } from '../../samples/patternPush.js';
import { samplePattern } from '../../samples/patterns.js';

export const syncDev = {
  async seed(context, { ann }) {
    for (const name of ['coaster', 'toadstool', 'whale', 'strawberry']) {
      await inTransaction(context, (ctx) => push(ctx, ann.id, patternPush(samplePattern(name))));
    }
  },
};
