// Pushing a device's changes, and pulling everyone else's.
import { Router } from 'express';

import { readField } from '../../core/stock/fields.js';
import { readEntry } from '../../core/stock/readEntry.js';
import { PUSH_LIMITS } from '../../core/sync/limits.js';
import { body, field, query, respond, signedIn, validate, write } from '../middleware/index.js';
import { pull } from '../services/sync/pull.js';
import { push } from '../services/sync/push.js';
import { readPatternChange } from '../services/sync/readPatternChange.js';

const changes = (kind, read) =>
  field.read(field.list(body(kind).optional(), { max: PUSH_LIMITS[kind] }).bail(), (list) =>
    list.map((change) => read(change)),
  );

export function syncRoutes() {
  const router = Router();

  router.get(
    '/sync',
    signedIn,
    validate(field.integer(query('since').optional())),
    respond((ctx, { user, input }) => pull(ctx, user.id, input)),
  );

  // Each change carries its own id or version, so a repeated push needs no idempotency key.
  router.post(
    '/sync',
    signedIn,
    validate(
      field.id(body('deviceId')),
      field.integer(body('sentAt')),
      field.integer(body('since')),
      changes('patterns', readPatternChange),
      changes('fields', readField),
      changes('entries', readEntry),
    ),
    write((ctx, { user, input }) => push(ctx, user.id, input)),
  );

  return router;
}
