// The commissions' rows on the Admin screen.
export const commissionsSections = [];
