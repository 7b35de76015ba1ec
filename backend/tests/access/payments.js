// Who may call the payments routes.
export const paymentsAccess = { routes: {} };
