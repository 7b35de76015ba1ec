// Who may call the routes for health, accounts, feedback and media.
export const accountsAccess = {
  arrange: async (_server, owner) => ({ mediaId: (await owner.upload()).id, email: owner.email }),
  routes: {
    'GET /health': { signedOut: 200, stranger: 200 },
    'POST /auth/code': {
      signedOut: 200,
      stranger: 200,
      body: () => ({ address: 'newcomer@example.com' }),
    },
    'POST /auth/verify': {
      signedOut: 400,
      stranger: 400,
      body: ({ email }) => ({ address: email, code: '000000' }),
    },
    'POST /auth/signout': { signedOut: 401, stranger: 204 },
    'POST /auth/signout-others': { signedOut: 401, stranger: 204 },
    'GET /account': { signedOut: 401, stranger: 200 },
    'PATCH /account': {
      signedOut: 401,
      stranger: 400,
      body: ({ mediaId }) => ({ avatarId: mediaId }),
    },
    'DELETE /account': { signedOut: 401, stranger: 204 },
    'POST /feedback': {
      signedOut: 204,
      stranger: 204,
      body: () => ({ text: 'Hello', appVersion: '1.0.0' }),
    },
    'POST /media': { signedOut: 401, stranger: 400 },
    'GET /media/:mediaId': { signedOut: 404, stranger: 404 },
  },
};
