// The operator's calls for reports, artist applications and feedback.
import { api } from './client.js';
import { pagesOf } from './communityApi.js';

export const moderationApi = {
  reports: pagesOf('/admin/reports'),
  review: ({ kind, targetId }, outcome) =>
    api.post('/admin/reports/review', { kind, targetId, outcome }),
  applications: pagesOf('/admin/applications'),
  decide: (applicationId, decision) => api.patch(`/admin/applications/${applicationId}`, decision),
  feedback: pagesOf('/admin/feedback'),
};
