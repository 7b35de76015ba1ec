// Who may call the commissions routes.
export const commissionsAccess = { routes: {} };
