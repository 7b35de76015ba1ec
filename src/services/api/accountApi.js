// Signing in, one's own account, and feedback.
import { api } from './client.js';

export const accountApi = {
  sendCode: (address, language) => api.post('/auth/code', { address, language }),
  verifyCode: (address, code, language) => api.post('/auth/verify', { address, code, language }),
  signOut: (token) => api.post('/auth/signout', undefined, { token }),
  signOutOthers: () => api.post('/auth/signout-others'),
  read: () => api.get('/account'),
  update: (changes) => api.patch('/account', changes),
  remove: () => api.delete('/account'),
  sendFeedback: (feedback, token) => api.post('/feedback', feedback, { token }),
};
