// Every failure is answered as { error: { code, message, details } }.
import { STATUS_CODES } from 'node:http';

import { Problem } from '../../core/Problem.js';
import { notFound, Refusal } from '../Refusal.js';

function asProblem(error) {
  if (error instanceof Problem) return error;
  // Express's own refusals: a missing file, too large a body, broken JSON or a broken address.
  if (error.status === 404) return notFound();
  if (error.status === 413) return new Refusal(413, 'account.tooLarge');
  if (error.status < 500) return new Refusal(400, 'account.unreadable');
  return new Refusal(500, 'account.serverFault', {}, { cause: error });
}

export function answerError(error, req, res, next) {
  if (res.headersSent) return next(error);
  const { status = 400, code, details, cause } = asProblem(error);
  if (status >= 500) req.app.locals.context.log.error({ err: cause ?? error }, code);
  const message = [STATUS_CODES[status], code, details.field].filter(Boolean).join(': ');
  res.status(status).json({ error: { code, message, details } });
}
