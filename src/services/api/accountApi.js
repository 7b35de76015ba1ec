// Signing in, one's own account, and feedback.
import { readDeviceKey } from '../storage/deviceKey.js';
import { api } from './client.js';

const postAsDevice = async (url, body) =>
  api.post(url, { ...body, deviceKey: await readDeviceKey() });

export const accountApi = {
  sendCode: (address, language) => postAsDevice('/auth/code', { address, language }),
  verifyCode: (address, code, language) =>
    postAsDevice('/auth/verify', { address, code, language }),
  signOut: (token) => api.post('/auth/signout', undefined, { token }),
  signOutOthers: () => api.post('/auth/signout-others'),
  read: () => api.get('/account'),
  update: (changes) => api.patch('/account', changes),
  remove: () => api.delete('/account'),
  sendFeedback: (feedback, token) => api.post('/feedback', feedback, { token }),
};
