// Rate limits, counted in the database so that they hold across servers and restarts.
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';

import { Refusal } from '../Refusal.js';
import { createHitStore } from '../services/rateLimits.js';
import { MINUTE } from '../time.js';

export const byAddress = (req) => ipKeyGenerator(req.ip);
const byCaller = (req) => req.user?.id ?? byAddress(req);

/** At most `max` calls in `minutes` for each `by(req)`. Other options go to express-rate-limit. */
export const limit = (context, { name, max, minutes, by = byCaller, ...options }) =>
  rateLimit({
    windowMs: minutes * MINUTE,
    limit: max,
    keyGenerator: by,
    store: createHitStore(context, name, minutes),
    standardHeaders: false,
    legacyHeaders: false,
    handler(req, res, next) {
      const wait = req.rateLimit.resetTime - context.clock.now();
      res.set('Retry-After', String(Math.ceil(wait / 1000)));
      next(new Refusal(429, 'account.tooOften', { minutes: Math.ceil(wait / MINUTE) }));
    },
    ...options,
  });
