// The server of `npm run dev` and of the browser tests: seeded, with its jobs running.
import { startLocalServer } from './localServer.js';
import { PEOPLE, seed } from './seed.js';

export { DatabaseUnavailable } from './databases.js';

/** With `disposable`, it makes a database of its own beside `databaseUrl` and drops it on stop. */
export async function startDevServer({ disposable = false, ...options } = {}) {
  const print = disposable ? () => {} : console.log;
  const server = await startLocalServer({ ...options, disposable, print });
  try {
    await seed(server);
    await server.startJobs();
  } catch (error) {
    await server.stop();
    throw error;
  }
  print(`Server: ${server.url}. Sign-in codes are printed here.`);
  print(`Test logins, each @example.com: ${Object.keys(PEOPLE).join(', ')}`);
  return server;
}
