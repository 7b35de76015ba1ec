// Who may call the community routes.
export const communityAccess = { routes: {} };
