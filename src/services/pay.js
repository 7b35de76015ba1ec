// One try at paying: to the Alipay app and back, and then to the server, whose word alone counts.
import { paymentsApi } from './api/paymentsApi.js';
import { device } from './device.js';

/** Gives `paid`, `returned` (too late, so refunded), `confirming`, `cancelled` or `failed`. */
export async function pay(payable) {
  const { orderString } = await paymentsApi.start(payable);
  const answer = await device.payProvider.pay(orderString);
  // Unheard by us, the server still hears from Alipay.
  const { state } = await paymentsApi.check(payable).catch(() => ({ state: 'unknown' }));
  if (state === 'paid' || state === 'returned') return state;
  return answer === 'paid' ? 'confirming' : answer;
}
