// The chat of a commission. A thread's id is its bid's.
import { Router } from 'express';

import { readMessage } from '../../core/commissions/fields.js';
import {
  body,
  field,
  limit,
  pageFields,
  param,
  respond,
  signedIn,
  validate,
  write,
} from '../middleware/index.js';
import {
  countUnread,
  listMessages,
  markRead,
  readThread,
  sendMessage,
} from '../services/commissions/chat.js';

const threadId = field.id(param('threadId'));

export function threadRoutes(context) {
  const router = Router();

  router.get(
    '/threads/unread',
    signedIn,
    respond((ctx, { user }) => countUnread(ctx, user)),
  );

  router.get(
    '/threads/:threadId',
    signedIn,
    validate(threadId),
    respond((ctx, { user, input }) => readThread(ctx, user, input.threadId)),
  );

  router.get(
    '/threads/:threadId/messages',
    signedIn,
    validate(threadId, ...pageFields),
    respond((ctx, { user, input }) => listMessages(ctx, user, input)),
  );

  router.post(
    '/threads/:threadId/messages',
    signedIn,
    validate(
      threadId,
      field.readString(body('text').optional(), readMessage),
      field.id(body('imageId').optional()),
    ),
    limit(context, { name: 'messages', max: 200, minutes: 10 }),
    write((ctx, { user, input }) => sendMessage(ctx, user, input)),
  );

  router.put(
    '/threads/:threadId/read',
    signedIn,
    validate(threadId, field.integer(body('number'))),
    respond((ctx, { user, input }) => markRead(ctx, user, input)),
  );

  return router;
}
