// Who may call the community routes.
import { comment, ok, publish, SNAPSHOT } from '../community/support.js';

const anyone = { signedOut: 200, stranger: 200 };
const members = (stranger, body) => ({ signedOut: 401, stranger, body });
const operators = { signedOut: 401, stranger: 403 };

export const communityAccess = {
  async arrange(_server, owner) {
    const work = await publish(owner, { allowImport: false });
    const { application } = await ok(owner.post('/artist-application', { statement: 'Hello' }));
    return {
      userId: owner.id,
      workId: work.id,
      commentId: (await comment(owner, work)).id,
      applicationId: application.id,
    };
  },
  routes: {
    'GET /feed/latest': anyone,
    'GET /feed/following': members(200),
    'POST /works': members(200, () => ({ snapshot: SNAPSHOT, allowImport: true })),
    'GET /works/:workId': anyone,
    'GET /works/:workId/pattern': members(403),
    'PATCH /works/:workId': members(404, () => ({ caption: 'Mine now' })),
    'DELETE /works/:workId': members(404),
    'PUT /works/:workId/pin': members(403, () => ({ pinned: true })),
    'POST /like': members(200, ({ workId }) => ({ workId })),
    'GET /works/:workId/comments': anyone,
    'POST /works/:workId/comments': members(200, () => ({ text: 'Hi' })),
    'DELETE /comments/:commentId': members(404),
    'GET /people/:userId': anyone,
    'GET /people/:userId/works': anyone,
    'GET /people/:userId/followers': anyone,
    'GET /people/:userId/following': anyone,
    'PUT /people/:userId/follow': members(200, () => ({ followed: true })),
    'PUT /people/:userId/block': members(204, () => ({ blocked: true })),
    'GET /blocks': members(200),
    'POST /reports': members(204, ({ workId }) => ({
      kind: 'work',
      targetId: workId,
      reason: 'spam',
    })),
    'GET /artist-application': members(200),
    'POST /artist-application': members(200, () => ({ statement: 'Hello' })),
    'GET /admin/reports': operators,
    'POST /admin/reports/review': operators,
    'GET /admin/applications': operators,
    'PATCH /admin/applications/:applicationId': operators,
    'GET /admin/feedback': operators,
  },
};
