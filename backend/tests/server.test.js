// The shipped entry point, run as a process of its own.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { settingDefinitions } from '../areas/index.js';
import { callerOf, setUpTestServer } from './support/testServer.js';

const ENTRY = fileURLToPath(new URL('../server.js', import.meta.url));

const server = setUpTestServer();
let folder;
let child;
beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'beadlark-'));
});
afterEach(() => child?.kill('SIGKILL'));
afterAll(() => rm(folder, { recursive: true }));

function run(settings) {
  const postgres = Object.entries(process.env).filter(([name]) => name.startsWith('PG'));
  const env = { ...Object.fromEntries(postgres), ...settings };
  child = spawn(process.execPath, [ENTRY], { cwd: folder, env });
  const running = { output: '', ended: once(child, 'close') };
  running.port = new Promise((resolve) => {
    const read = (chunk) => {
      running.output += chunk;
      const listening = running.output.match(/"port":(\d+),/);
      if (listening) resolve(listening[1]);
    };
    child.stdout.on('data', read);
    child.stderr.on('data', read);
  });
  return running;
}

test('it names each setting that is missing or wrong, and never its value', async () => {
  const running = run({ PORT: 'eighty', SMTP_URL: 'user:hunter2@mail' });
  expect(await running.ended).toEqual([1, null]);
  for (const line of [
    'DATABASE_URL is not set',
    'SMS_TOKEN is not set',
    'PORT must be a whole number',
    'SMTP_URL must be an address',
  ]) {
    expect(running.output).toContain(line);
  }
  expect(running.output).not.toContain('hunter2');
});

test('it signs a user in, logs no secret, has no dev routes and stops cleanly', async () => {
  const { accounts, payments } = server.standIns;
  const running = run({
    DATABASE_URL: server.databaseUrl,
    DATABASE_POOL_SIZE: '2',
    PUBLIC_URL: 'https://api.example.com',
    PORT: '0',
    TRUSTED_PROXIES: '0',
    MEDIA_FOLDER: folder,
    SMTP_URL: accounts.settings.smtpUrl,
    MAIL_FROM: accounts.settings.mailFrom,
    SMS_URL: `${server.url}/sms`,
    SMS_TOKEN: 'sms-secret',
    ...(await payments.environment(folder)),
  });
  const url = `http://127.0.0.1:${await running.port}`;
  const guest = callerOf(url);

  const address = 'real@example.com';
  await guest.post('/auth/code', { address }).expect(200);
  const { code } = accounts.sentTo(address);
  const { token } = (await guest.post('/auth/verify', { address, code }).expect(200)).body;
  await callerOf(url, token).get('/account').expect(200);
  await guest.post('/dev/users').expect(404);

  child.kill('SIGTERM');
  expect(await running.ended).toEqual([0, null]);
  expect(running.output).toContain('"route":"/auth/verify"');
  for (const secret of [address, `"${code}"`, token, 'sms-secret']) {
    expect(running.output).not.toContain(secret);
  }
});

test.each(['../../docs/deploying.md', '../.env.example'])(
  '%s lists every setting',
  async (path) => {
    const text = await readFile(new URL(path, import.meta.url), 'utf8');
    const names = Object.values(settingDefinitions).map(({ env }) => env);
    expect(names.filter((name) => !text.includes(name))).toEqual([]);
  },
);
