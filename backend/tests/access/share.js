// Who may call the share routes.
import { randomUUID } from 'node:crypto';

import { toSnapshot } from '../../../core/share/snapshot.js';
import { samplePattern } from '../../../dev/samples/patterns.js';
import { SAMPLE_SHARE_TEXT } from '../../../dev/server/standIns/xiaohongshu.js';

const newShare = () => ({ patternId: randomUUID(), snapshot: toSnapshot(samplePattern('frog')) });

export const shareAccess = {
  arrange: async (_server, owner) => (await owner.post('/share', newShare()).expect(200)).body,
  routes: {
    'POST /share': { signedOut: 401, stranger: 200, body: newShare },
    'GET /share': { signedOut: 401, stranger: 200 },
    'DELETE /share/:code': { signedOut: 401, stranger: 404 },
    'GET /share/:code': { signedOut: 200, stranger: 200 },
    'POST /import/link': {
      signedOut: 200,
      stranger: 200,
      body: () => ({ text: SAMPLE_SHARE_TEXT }),
    },
  },
};
