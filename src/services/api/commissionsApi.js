// Requests, bids, their chat, and a maker's earnings.
import { api } from './client.js';

export const commissionsApi = {
  board: (cursor) => api.get('/requests', { cursor }),
  mine: (cursor) => api.get('/requests/mine', { cursor }),
  jobs: (cursor) => api.get('/requests/jobs', { cursor }),
  disputes: (cursor) => api.get('/admin/disputes', { cursor }),

  post: (request) => api.post('/requests', request),
  read: (id) => api.get(`/requests/${id}`),
  move: (id, change) => api.patch(`/requests/${id}`, change),
  setTracking: (id, tracking) => api.put(`/requests/${id}/tracking`, { tracking }),
  setAddress: (id, address) => api.put(`/requests/${id}/address`, { address }),
  bid: (requestId, terms) => api.post('/bids', { requestId, ...terms }),
  withdrawBid: (id) => api.delete(`/bids/${id}`),

  unread: () => api.get('/threads/unread'),
  thread: (id) => api.get(`/threads/${id}`),
  messages: (id, cursor) => api.get(`/threads/${id}/messages`, { cursor, limit: 50 }),
  send: (id, message) => api.post(`/threads/${id}/messages`, message),
  markRead: (id, number) => api.put(`/threads/${id}/read`, { number }),

  earnings: () => api.get('/earnings'),
  payouts: (cursor) => api.get('/earnings/payouts', { cursor }),
  setPayoutAccount: (account) => api.put('/earnings/account', account),
};
