// Alipay trades, the ledger, refunds and payouts.
import { createAlipay } from '../gateways/alipay/index.js';
import { alipaySettings } from '../gateways/alipay/settings.js';
import { paymentRoutes } from '../routes/payments.js';
import { closePaymentsAccount } from '../services/payments/closeAccount.js';
import { foldTotals } from '../services/payments/ledger.js';
import { queryOverdueTrades } from '../services/payments/queryTrades.js';
import { sendTransfers } from '../services/payments/sendTransfers.js';
import { SEND_TRANSFERS } from '../services/payments/transferQueue.js';

export const paymentsArea = {
  routes: [paymentRoutes],
  jobs: [
    { name: 'query-overdue-trades', cron: '* * * * *', run: queryOverdueTrades },
    { name: SEND_TRANSFERS, cron: '* * * * *', run: sendTransfers },
    { name: 'fold-ledger-totals', cron: '*/10 * * * *', run: foldTotals },
  ],
  settings: alipaySettings,
  gateways: (settings) => ({ alipay: createAlipay(settings) }),
  deleteAccount: closePaymentsAccount,
};
