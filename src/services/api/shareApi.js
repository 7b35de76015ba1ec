// Share codes and link import.
import { api } from './client.js';

export const shareApi = {
  create: (patternId, snapshot) => api.post('/share', { patternId, snapshot }),
  // Each code comes with its beads, so a page is kept short.
  list: (cursor) => api.get('/share', { cursor, limit: 10 }),
  open: (code) => api.get(`/share/${code}`),
  revoke: (code) => api.delete(`/share/${code}`),
  importLink: (text) => api.post('/import/link', { text }),
};
