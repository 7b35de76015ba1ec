// The real backend on the local PostgreSQL, with every area's stand-ins handed in.
// Development, the tests and the benchmarks all start from here.
import { once } from 'node:events';
import { mkdir, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import cors from 'cors';
import express from 'express';

import { settingDefinitions } from '../../backend/areas/index.js';
import { createLog } from '../../backend/createLog.js';
import { createGateways, openBackend } from '../../backend/openBackend.js';
import { devAreas } from './areas/index.js';
import { controlRoutes } from './controls.js';
import { configuredDatabaseUrl, databaseName, dropDatabase, prepareDatabase } from './databases.js';
import { makeUser } from './makeUser.js';
import { createMovableClock } from './movableClock.js';

const KEPT_DATA = fileURLToPath(new URL('../.data', import.meta.url));
const LOCAL_PAGES = [/^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/];

const defaultSettings = Object.fromEntries(
  Object.entries(settingDefinitions).map(([key, { fallback }]) => [key, fallback]),
);

async function startStandIns(surroundings) {
  const started = Object.entries(devAreas).map(async ([name, area]) => [
    name,
    (await area.startStandIns?.(surroundings)) ?? {},
  ]);
  return Object.fromEntries(await Promise.all(started));
}

/** Jobs run only through `runJobs()` until `startJobs()` is called. */
export async function startLocalServer({
  port = 0,
  host = '127.0.0.1',
  databaseUrl: givenUrl = configuredDatabaseUrl(),
  disposable = false,
  print = () => {},
  log = createLog('error'),
  ...overrides
} = {}) {
  const databaseUrl = await prepareDatabase(givenUrl, disposable);
  const front = express();
  const listener = createServer(front).listen(port, host);
  // Under load, Node's 5 s would close connections just as a test reuses them.
  listener.keepAliveTimeout = 120_000;
  await once(listener, 'listening');
  const url = `http://127.0.0.1:${listener.address().port}`;

  const clock = createMovableClock();
  const folder = join(disposable ? tmpdir() : KEPT_DATA, databaseName(databaseUrl));
  await mkdir(folder, { recursive: true });
  const dataFolder = disposable ? undefined : folder;
  const standIns = await startStandIns({ clock, publicUrl: url, print, dataFolder });
  const handedIn = (part) => Object.values(standIns).flatMap((standIn) => standIn[part] ?? []);
  const settings = Object.assign(
    { ...defaultSettings, databaseUrl, publicUrl: url, allowedOrigins: LOCAL_PAGES },
    // Trusting X-Forwarded-For lets each test be a caller of its own.
    { trustedProxies: 1 },
    { mediaFolder: join(folder, 'media') },
    ...handedIn('settings'),
    overrides.settings,
  );
  const gateways = Object.assign(
    createGateways(settings, clock),
    ...handedIn('gateways'),
    overrides.gateways,
  );
  const { app, context, startJobs, close } = await openBackend({ settings, gateways, clock, log });

  const server = {
    url,
    databaseUrl,
    context,
    clock,
    standIns,
    startJobs,
    makeUser: (traits) => makeUser(context, traits),
    async runJobs() {
      for (const job of context.areas.flatMap((area) => area.jobs ?? [])) await job.run(context);
    },
    async stop() {
      listener.close().closeAllConnections();
      await close();
      await Promise.all(Object.values(standIns).map((standIn) => standIn.stop?.()));
      if (!disposable) return;
      await dropDatabase(databaseUrl);
      await rm(folder, { recursive: true, force: true });
    },
  };

  const controls = [controlRoutes(server), ...handedIn('controls')];
  front.use('/dev', cors({ origin: LOCAL_PAGES }), express.json(), controls);
  front.use(app);
  return server;
}
