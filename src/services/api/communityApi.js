// Calls for works, people and reports. A list is a function from a cursor to its page.
import { api } from './client.js';

export const pagesOf = (path) => (cursor) => api.get(path, { cursor });

export const communityApi = {
  feed: (name) => pagesOf(`/feed/${name}`),
  publish: (work) => api.post('/works', work),
  work: (workId) => api.get(`/works/${workId}`),
  pattern: (workId) => api.get(`/works/${workId}/pattern`),
  editCaption: (workId, caption) => api.patch(`/works/${workId}`, { caption }),
  pin: (workId, pinned) => api.put(`/works/${workId}/pin`, { pinned }),
  deleteWork: (workId) => api.delete(`/works/${workId}`),
  like: (workId, liked, options) => api.post('/like', { workId, liked }, options),

  comments: (workId) => pagesOf(`/works/${workId}/comments`),
  addComment: (workId, text) => api.post(`/works/${workId}/comments`, { text }),
  deleteComment: (commentId) => api.delete(`/comments/${commentId}`),

  profile: (userId) => api.get(`/people/${userId}`),
  listOf: (userId, list) => pagesOf(`/people/${userId}/${list}`),
  follow: (userId, followed, options) => api.put(`/people/${userId}/follow`, { followed }, options),
  block: (userId, blocked) => api.put(`/people/${userId}/block`, { blocked }),
  blocked: pagesOf('/blocks'),

  report: (report) => api.post('/reports', report),
  application: () => api.get('/artist-application'),
  apply: (statement) => api.post('/artist-application', { statement }),
};
