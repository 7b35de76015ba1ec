// A production build of the development entry, served beside a server with a database of its own.
import { once } from 'node:events';
import { join } from 'node:path';
import express from 'express';
import { apiPortBeside } from '../../../dev/addresses.js';
import { runExpo } from '../../../dev/expo.js';
import { startDevServer } from '../../../dev/server/start.js';

const BUILD = join(import.meta.dirname, '../../../dev/dist');

async function build() {
  console.log('Building the app for the browser…');
  const [code] = await once(
    runExpo(['export', '--platform', 'web'], { stdio: ['ignore', 'ignore', 'inherit'] }),
    'exit',
  );
  if (code !== 0) throw new Error('The browser build failed.');
}

/** Gives `{ appUrl, stop }`. APP_URL names an app to use in place of a new one. */
export async function startStack() {
  if (process.env.APP_URL) return { appUrl: process.env.APP_URL, stop: async () => {} };
  await build();
  const port = Number(process.env.TEST_PORT ?? 8091);
  const server = await startDevServer({ port: apiPortBeside(port), disposable: true });
  const site = express()
    .use(express.static(BUILD))
    .use((_request, response) => response.sendFile('index.html', { root: BUILD }))
    .listen(port, '127.0.0.1');
  await once(site, 'listening');
  async function stop() {
    site.close();
    site.closeAllConnections();
    await server.stop();
  }
  return { appUrl: `http://127.0.0.1:${port}`, stop };
}
