// Signing in and out.
import { Router } from 'express';

import { readAddress } from '../../core/account/address.js';
import { readSignInCode } from '../../core/account/signInCode.js';
import { LANGUAGES } from '../../core/text/languages.js';
import { bearerToken } from '../middleware/access.js';
import { body, field, limit, respond, signedIn, validate } from '../middleware/index.js';
import { byAddress } from '../middleware/limit.js';
import { endOtherSessions, endSession } from '../services/accounts/sessions.js';
import { sendCode, verifyCode } from '../services/accounts/signIn.js';

const addressAndLanguage = [
  field.readString(body('address'), readAddress),
  field.oneOf(body('language').optional(), LANGUAGES),
];

const byRecipient = ({ input }) => input.address.value;

export function authRoutes(context) {
  const router = Router();

  router.post(
    '/auth/code',
    validate(...addressAndLanguage),
    limit(context, { name: 'codes asked', max: 20, minutes: 60, by: byAddress }),
    limit(context, { name: 'codes sent', max: 5, minutes: 15, by: byRecipient }),
    limit(context, { name: 'codes sent a day', max: 15, minutes: 24 * 60, by: byRecipient }),
    respond((ctx, { input }) => sendCode(ctx, input)),
  );

  router.post(
    '/auth/verify',
    validate(...addressAndLanguage, field.readString(body('code'), readSignInCode)),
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
