// A server in a process of its own, on the database and the local Alipay of the test that forks it.
import { once } from 'node:events';

import { createLog } from '../../createLog.js';
import { createAlipay } from '../../gateways/alipay/index.js';
import { openBackend } from '../../openBackend.js';

process.on('disconnect', () => process.exit());
process.send('ready');
const [{ settings, clockAhead, withJobs }] = await once(process, 'message');

const backend = await openBackend({
  settings,
  gateways: { alipay: createAlipay(settings) },
  clock: { now: () => new Date(Date.now() + clockAhead) },
  log: createLog('error'),
});
if (withJobs) await backend.startJobs();
const listener = backend.app.listen(0, '127.0.0.1');
await once(listener, 'listening');
process.send(`http://127.0.0.1:${listener.address().port}`);
