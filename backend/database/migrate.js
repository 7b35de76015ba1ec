// Brings a database's tables up to date. Servers that start together take turns.
import { fileURLToPath } from 'node:url';

import { runner } from 'node-pg-migrate';

import { connectionOptions } from './connectionOptions.js';

export const migrate = (databaseUrl, log) =>
  runner({
    databaseUrl: connectionOptions(databaseUrl),
    dir: fileURLToPath(new URL('../migrations', import.meta.url)),
    migrationsTable: 'migrations',
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    // Each area numbers its own range, so a new file may sort before applied ones.
    checkOrder: false,
    log: (message) => log.debug(message),
  });
