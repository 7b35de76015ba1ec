// Who may call the share routes.
export const shareAccess = { routes: {} };
