// `npm run dev`: the app and its server, with stand-ins for mail, SMS and Alipay.
import { once } from 'node:events';
import { apiPortBeside } from './addresses.js';
import { runExpo } from './expo.js';
import { DatabaseUnavailable, startDevServer } from './server/start.js';

const port = process.env.PORT ?? '8081';
// A phone on the same network needs --lan; otherwise the test logins stay on this computer.
const isOnLan = process.argv.includes('--lan');

async function startServer() {
  try {
    return await startDevServer({
      port: apiPortBeside(port),
      host: isOnLan ? '0.0.0.0' : undefined,
    });
  } catch (error) {
    if (!(error instanceof DatabaseUnavailable)) throw error;
    console.warn(`\n${error.message}\nThe app still opens, for signed-out work.`);
    return null;
  }
}

const server = await startServer();
const expo = runExpo(['start', '--web', '--dev-client', '--port', port]);
console.log(`\nOpen Beadlark at http://localhost:${port}\n`);

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill(signal));
const [code] = await once(expo, 'exit');
await server?.stop();
process.exit(code ?? 0);
