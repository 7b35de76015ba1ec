// Who may call the shop routes.
export const shopAccess = { routes: {} };
