// Tells a load balancer, and the app's connection check, that the server can work.
import { Router } from 'express';

import { respond } from '../middleware/index.js';
import { Refusal } from '../Refusal.js';

async function checkHealth({ db }) {
  await db.run('SELECT 1').catch((cause) => {
    throw new Refusal(503, 'account.serverFault', {}, { cause });
  });
  return { status: 'ok' };
}

export const healthRoutes = () => Router().get('/health', respond(checkHealth));
