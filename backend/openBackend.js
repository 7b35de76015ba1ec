// Puts a server's parts together: the migrated database, the gateways, the jobs and the app.
import { createApp } from './app.js';
import { areas } from './areas/index.js';
import { migrate } from './database/migrate.js';
import { openDatabase } from './database/openDatabase.js';
import { openJobs } from './jobs.js';

export function createGateways(settings, clock) {
  return Object.assign({}, ...areas.map((area) => area.gateways?.(settings, clock)));
}

export async function openBackend({ settings, gateways, clock, log }) {
  await migrate(settings.databaseUrl, log);
  const db = openDatabase(settings.databaseUrl, { poolSize: settings.databasePoolSize, log });
  const definitions = areas.flatMap((area) => area.jobs ?? []);
  const jobs = await openJobs(db, definitions, log);
  const context = { areas, db, clock, gateways, jobs, log, settings };

  return {
    app: createApp(context),
    context,
    startJobs: () => jobs.work(context),
    async close() {
      await jobs.stop();
      await db.close();
    },
  };
}
