// One's own account, and feedback.
import { Router } from 'express';

import { readBio, readDisplayName, readFeedback, THEME_IDS } from '../../core/account/profile.js';
import { LANGUAGES } from '../../core/text/languages.js';
import { body, field, limit, respond, signedIn, validate, write } from '../middleware/index.js';
import { deleteAccount } from '../services/accounts/deleteAccount.js';
import { saveFeedback } from '../services/accounts/feedback.js';
import { readAccount, updateAccount } from '../services/accounts/profile.js';

export function accountRoutes(context) {
  const router = Router();

  router.get(
    '/account',
    signedIn,
    respond((ctx, { user }) => readAccount(ctx, user.id)),
  );

  router.patch(
    '/account',
    signedIn,
    validate(
      field.readString(body('displayName').optional(), readDisplayName),
      field.readString(body('bio').optional(), readBio),
      field.id(body('avatarId').optional({ values: 'null' })),
      field.oneOf(body('locale').optional(), LANGUAGES),
      field.oneOf(body('theme').optional(), THEME_IDS),
    ),
    // A null picture is left out of `input`, and here it means "remove".
    write((ctx, req) =>
      updateAccount(ctx, req.user.id, { avatarId: req.body?.avatarId, ...req.input }),
    ),
  );

  router.delete(
    '/account',
    signedIn,
    respond((ctx, { user }) => deleteAccount(ctx, user.id)),
  );

  router.post(
    '/feedback',
    validate(
      field.id(body('id').optional()),
      field.readString(body('text'), readFeedback),
      field.text(body('appVersion'), { max: 60 }),
    ),
    limit(context, { name: 'feedback', max: 20, minutes: 60 }),
    write((ctx, { user, input }) => saveFeedback(ctx, user, input)),
  );

  return router;
}
