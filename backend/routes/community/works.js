// Feeds, works, likes and comments.
import { Router } from 'express';

import { PAPERS } from '../../../core/community/framing.js';
import { readCaption, readComment, readWorkSnapshot } from '../../../core/community/rules.js';
import {
  body,
  field,
  limit,
  pageFields,
  param,
  signedIn,
  validate,
} from '../../middleware/index.js';
import { addComment, deleteComment, listComments } from '../../services/community/comments.js';
import { listFollowing, listLatest } from '../../services/community/feeds.js';
import { setLike } from '../../services/community/likes.js';
import * as works from '../../services/community/works.js';
import { reads, readsText, writes } from './call.js';

const workId = field.id(param('workId'));

// Before the transaction, so that no database connection waits for the drawing.
async function drawUnlessPhoto({ app, user, input }, _res, next) {
  input.photoId ??= await works.drawWork(app.locals.context, user, input);
  next();
}

export function workRoutes(context) {
  const router = Router();

  router.get('/feed/latest', validate(...pageFields), readsText(listLatest));
  router.get('/feed/following', signedIn, validate(...pageFields), readsText(listFollowing));

  router.post(
    '/works',
    signedIn,
    limit(context, { name: 'works', max: 60, minutes: 60 }),
    validate(
      field.read(body('snapshot'), readWorkSnapshot),
      field.readString(body('caption').optional(), readCaption),
      field.boolean(body('allowImport')),
      field.id(body('photoId').optional()),
      field.oneOf(body('paper').optional(), Object.keys(PAPERS)),
    ),
    drawUnlessPhoto,
    writes(works.publishWork),
  );
  router.get('/works/:workId', validate(workId), reads(works.getWork));
  router.get('/works/:workId/pattern', signedIn, validate(workId), reads(works.getWorkPattern));
  router.patch(
    '/works/:workId',
    signedIn,
    validate(workId, field.readString(body('caption'), readCaption)),
    writes(works.editCaption),
  );
  router.delete('/works/:workId', signedIn, validate(workId), writes(works.deleteWork));
  router.put(
    '/works/:workId/pin',
    signedIn,
    validate(workId, field.boolean(body('pinned'))),
    writes(works.setPinned),
  );

  router.post(
    '/like',
    signedIn,
    validate(field.id(body('workId')), field.boolean(body('liked').optional())),
    writes(setLike),
  );

  router.get('/works/:workId/comments', validate(workId, ...pageFields), reads(listComments));
  router.post(
    '/works/:workId/comments',
    signedIn,
    limit(context, { name: 'comments', max: 60, minutes: 10 }),
    validate(workId, field.readString(body('text'), readComment)),
    writes(addComment),
  );
  router.delete(
    '/comments/:commentId',
    signedIn,
    validate(field.id(param('commentId'))),
    writes(deleteComment),
  );

  return router;
}
