// Works, comments, likes, follows and moderation.
import { moderationRoutes } from '../routes/community/moderation.js';
import { peopleRoutes } from '../routes/community/people.js';
import { workRoutes } from '../routes/community/works.js';
import { leaveCommunity } from '../services/community/leaveCommunity.js';
import { isWorkPicture } from '../services/community/works.js';

export const communityArea = {
  routes: [workRoutes, peopleRoutes, moderationRoutes],
  deleteAccount: leaveCommunity,
  mayViewMedia: isWorkPicture,
};
