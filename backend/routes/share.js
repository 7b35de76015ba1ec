// Share codes and link import.
import { Router } from 'express';

import { readShareCode } from '../../core/share/shareCode.js';
import { readSnapshot } from '../../core/share/snapshot.js';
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
import { byAddress } from '../middleware/limit.js';
import { importLink } from '../services/share/importLink.js';
import { createCode, listCodes, openCode, revokeCode } from '../services/share/shareCodes.js';

const validCode = validate(field.readString(param('code'), readShareCode));

export function shareRoutes(context) {
  const router = Router();

  router.post(
    '/share',
    signedIn,
    limit(context, { name: 'shareCodes', max: 200, minutes: 60 }),
    validate(
      field.id(body('patternId')),
      field.read(body('snapshot').isObject().bail(), readSnapshot),
    ),
    write((ctx, { user, input }) => createCode(ctx, user.id, input)),
  );

  router.get(
    '/share',
    signedIn,
    validate(...pageFields),
    respond((ctx, { user, input }) => listCodes(ctx, user.id, input)),
  );

  // Only misses count, so a whole class can scan one code. By address, since accounts are free.
  router.get(
    '/share/:code',
    limit(context, {
      name: 'codeGuesses',
      max: 30,
      minutes: 15,
      by: byAddress,
      skipSuccessfulRequests: true,
    }),
    validCode,
    respond((ctx, { input }) => openCode(ctx, input.code)),
  );

  router.delete(
    '/share/:code',
    signedIn,
    validCode,
    write((ctx, { user, input }) => revokeCode(ctx, user.id, input.code)),
  );

  router.post(
    '/import/link',
    limit(context, { name: 'linkImports', max: 30, minutes: 10 }),
    validate(field.readString(body('text'), String)),
    respond((ctx, { input }) => importLink(ctx, input.text)),
  );

  return router;
}
