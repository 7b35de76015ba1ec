// Payment calls. A payable is `{ kind, id }`.
import { api } from './client.js';

export const paymentsApi = {
  start: (payable) => api.post('/payments', payable),
  check: (payable) => api.post('/payments/check', payable),
  balances: () => api.get('/admin/balances'),
  failedTransfers: (cursor) => api.get('/admin/transfers', { cursor }),
  retryTransfer: (id) => api.post(`/admin/transfers/${id}/retry`),
};
