// The server's entry: reads the environment, serves, and stops cleanly on a signal.
import { once } from 'node:events';
import { promisify } from 'node:util';

import dotenv from 'dotenv';

import { settingDefinitions } from './areas/index.js';
import { createLog } from './createLog.js';
import { createGateways, openBackend } from './openBackend.js';
import { readSettings, SettingsError } from './readSettings.js';
import { systemClock as clock } from './time.js';

const GRACE_MS = 20_000;

async function serve() {
  dotenv.config({ quiet: true });
  const settings = readSettings(settingDefinitions, process.env);
  const log = createLog(settings.logLevel);
  const gateways = createGateways(settings, clock);
  const backend = await openBackend({ settings, gateways, clock, log });
  await backend.startJobs();

  const server = backend.app.listen(settings.port);
  await once(server, 'listening');
  const signal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  log.info({ port: server.address().port }, 'Listening');

  await signal;
  log.info('Finishing open requests');
  setTimeout(() => server.closeAllConnections(), GRACE_MS).unref();
  await promisify(server.close).call(server);
  await backend.close();
  log.info('Stopped');
}

serve().catch((error) => {
  const reason = error instanceof SettingsError ? error.message : error.stack;
  console.error(`Beadlark's server cannot run. ${reason}`);
  process.exit(1);
});
