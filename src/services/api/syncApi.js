// The calls that sync makes. `options` binds them to one account's token and one abort signal.
import { api } from './client.js';
import { mediaApi } from './mediaApi.js';

export const syncApiFor = (options) => ({
  push: (changes) => api.post('/sync', changes, { ...options, idempotencyKey: false }),
  pull: (since) => api.get('/sync', { since }, options),
  upload: (uri) => mediaApi.upload(uri, options),
  download: (mediaId) => mediaApi.download(mediaId, options),
});
