// Alipay trades, the ledger, refunds and payouts.
export const paymentsArea = {};
