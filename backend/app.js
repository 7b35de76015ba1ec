// The HTTP application. It is handed its database, gateways and clock, and keeps no state.
import compression from 'compression';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';

import { identify } from './middleware/access.js';
import { answerError } from './middleware/answerError.js';
import { logRequest } from './middleware/logRequest.js';
import { notFound } from './Refusal.js';

const memberJson = express.json({ limit: '4mb' });
const guestJson = express.json({ limit: '32kb' });

export const createRouters = (context) =>
  context.areas.flatMap((area) => area.routes ?? []).map((routes) => routes(context));

export function createApp(context) {
  const { trustedProxies, allowedOrigins } = context.settings;
  const app = express();
  app.locals.context = context;
  app.set('trust proxy', trustedProxies);
  app.set('etag', false);

  app.use(logRequest);
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  app.use(cors({ origin: allowedOrigins, maxAge: 7200 }));
  app.use(compression());
  app.use((_req, res, next) => {
    res.set('Cache-Control', 'no-store');
    next();
  });
  app.use(identify);
  app.use((req, res, next) => (req.user ? memberJson : guestJson)(req, res, next));
  app.use(createRouters(context));
  app.use((_req, _res, next) => next(notFound()));
  app.use(answerError);
  return app;
}
