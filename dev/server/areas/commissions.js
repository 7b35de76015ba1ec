// Stand-ins and sample content for commissions.
export const commissionsDev = {};
