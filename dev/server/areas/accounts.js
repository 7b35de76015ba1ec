// Stand-ins and sample content for accounts.
export const accountsDev = {};
