// Who may call the routes for health, accounts, feedback and media.
export const accountsAccess = {
  arrange: async (_server, owner) => ({ mediaId: (await owner.upload()).id }),
  routes: {
    'GET /health': { signedOut: 200, stranger: 200 },
    'POST /media': { signedOut: 401, stranger: 400 },
    'GET /media/:mediaId': { signedOut: 404, stranger: 404 },
  },
};
