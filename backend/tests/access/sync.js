// Who may call the sync routes.
export const syncAccess = { routes: {} };
