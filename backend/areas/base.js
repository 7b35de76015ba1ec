// What every server needs: its address, database, log, health route and housekeeping.
import { address, commaList, oneOf, wholeNumber } from '../readSettings.js';
import { healthRoutes } from '../routes/health.js';
import { forgetOldKeys } from '../services/idempotency.js';
import { forgetOldHits } from '../services/rateLimits.js';

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];

function poolSize(text) {
  if (wholeNumber(text) < 2) throw new Error('must be at least 2');
  return Number(text);
}

export const baseArea = {
  routes: [healthRoutes],
  jobs: [
    { name: 'forget-idempotency-keys', cron: '10 * * * *', run: forgetOldKeys },
    { name: 'forget-rate-limits', cron: '20 * * * *', run: forgetOldHits },
  ],
  settings: {
    databaseUrl: { env: 'DATABASE_URL', read: address('postgres', 'postgresql') },
    databasePoolSize: { env: 'DATABASE_POOL_SIZE', fallback: 10, read: poolSize },
    publicUrl: {
      env: 'PUBLIC_URL',
      read: (text) => address('https', 'http')(text).replace(/\/+$/, ''),
    },
    port: { env: 'PORT', fallback: 3000, read: wholeNumber },
    trustedProxies: { env: 'TRUSTED_PROXIES', read: wholeNumber },
    allowedOrigins: { env: 'ALLOWED_ORIGINS', fallback: [], read: commaList },
    logLevel: { env: 'LOG_LEVEL', fallback: 'info', read: oneOf(LOG_LEVELS) },
  },
};
