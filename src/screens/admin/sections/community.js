// The community's rows on the Admin screen.
import { operatorQuery } from '../../../services/community/queries.js';

export const communitySections = [
  {
    title: 'admin.reports.title',
    hint: 'admin.reports.hint',
    icon: 'flag-outline',
    route: 'AdminReports',
    waiting: operatorQuery('reports'),
  },
  {
    title: 'admin.applications.title',
    hint: 'admin.applications.hint',
    icon: 'ribbon-outline',
    route: 'AdminApplications',
    waiting: operatorQuery('applications'),
  },
  {
    title: 'admin.feedback.title',
    hint: 'admin.feedback.hint',
    icon: 'chatbox-ellipses-outline',
    route: 'AdminFeedback',
  },
];
