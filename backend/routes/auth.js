// Signing in and out.
import { Router } from 'express';

import { readAddress } from '../../core/account/address.js';
import { readSignInCode } from '../../core/account/signInCode.js';
import { LANGUAGES } from '../../core/text/languages.js';
import { bearerToken } from '../middleware/access.js';
import { body, field, limit, respond, signedIn, validate } from '../middleware/index.js';
import { byAddress } from '../middleware/limit.js';
import { limitCodes } from '../middleware/limitCodes.js';
import { endOtherSessions, endSession } from '../services/accounts/sessions.js';
import { sendCode, verifyCode } from '../services/accounts/signIn.js';

const askerFields = [
  field.readString(body('address'), readAddress),
  field.oneOf(body('language').optional(), LANGUAGES),
  field.id(body('deviceKey').optional()),
];

export function authRoutes(context) {
  const router = Router();

  router.post(
    '/auth/code',
    validate(...askerFields),
    limitCodes(context),
    respond((ctx, { input }) => sendCode(ctx, input)),
  );

  router.post(
    '/auth/verify',
    validate(...askerFields, field.readString(body('code'), readSignInCode)),
    limit(context, { name: 'codes tried', max: 60, minutes: 15, by: byAddress }),
    respond((ctx, { input }) => verifyCode(ctx, input)),
  );

  router.post(
    '/auth/signout',
    signedIn,
    respond((ctx, req) => endSession(ctx, bearerToken(req))),
  );

  router.post(
    '/auth/signout-others',
    signedIn,
    respond((ctx, req) => endOtherSessions(ctx, req.user.id, bearerToken(req))),
  );

  return router;
}
