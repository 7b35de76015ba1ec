// Profiles, follows and blocks.
import { Router } from 'express';

import { body, field, pageFields, param, signedIn, validate } from '../../middleware/index.js';
import { listWorksBy } from '../../services/community/feeds.js';
import * as profiles from '../../services/community/profiles.js';
import { setBlocked, setFollowed } from '../../services/community/relations.js';
import { reads, readsText, writes } from './call.js';

const userId = field.id(param('userId'));
const personPage = validate(userId, ...pageFields);

export function peopleRoutes() {
  const router = Router();

  router.get('/people/:userId', validate(userId), reads(profiles.getProfile));
  router.get('/people/:userId/works', personPage, readsText(listWorksBy));
  router.get('/people/:userId/followers', personPage, reads(profiles.listFollowers));
  router.get('/people/:userId/following', personPage, reads(profiles.listFollowed));

  router.put(
    '/people/:userId/follow',
    signedIn,
    validate(userId, field.boolean(body('followed'))),
    writes(setFollowed),
  );
  router.put(
    '/people/:userId/block',
    signedIn,
    validate(userId, field.boolean(body('blocked'))),
    writes(setBlocked),
  );
  router.get('/blocks', signedIn, validate(...pageFields), reads(profiles.listBlocked));

  return router;
}
