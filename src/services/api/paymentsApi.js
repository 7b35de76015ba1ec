// Payment calls. A payable is `{ kind, id }`.
import { api } from './client.js';

// Both are harmless to repeat, and a replayed answer could be out of date.
const AFRESH = { idempotencyKey: false };

export const paymentsApi = {
  start: (payable) => api.post('/payments', payable, AFRESH),
  check: (payable) => api.post('/payments/check', payable, AFRESH),
  balances: () => api.get('/admin/balances'),
  failedTransfers: (cursor) => api.get('/admin/transfers', { cursor }),
  retryTransfer: (id) => api.post(`/admin/transfers/${id}/retry`),
  settleTransfer: (id) => api.post(`/admin/transfers/${id}/settle`),
};
