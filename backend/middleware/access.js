// Who is calling, and whether they may.
import { forbidden, signedOut } from '../Refusal.js';
import { findSessionUser } from '../services/accounts/sessions.js';

export const bearerToken = (req) => req.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];

/** Sets `req.user`. A dead token is refused on public routes too, so that the app learns of it. */
export async function identify(req, _res, next) {
  const token = bearerToken(req);
  req.user = token ? await findSessionUser(req.app.locals.context, token) : null;
  if (token && !req.user) throw signedOut();
  next();
}

export function signedIn(req, _res, next) {
  if (!req.user) throw signedOut();
  next();
}

export function operatorOnly(req, _res, next) {
  if (!req.user) throw signedOut();
  if (!req.user.isOperator) throw forbidden();
  next();
}
