// Sign-in codes and sessions.
import { randomUUID } from 'node:crypto';

import { jest } from '@jest/globals';

import { LANGUAGES } from '../../core/text/languages.js';
import { createLog } from '../createLog.js';
import { WORDING } from '../services/accounts/wording.js';
import { callerOf, setUpTestServer } from './support/testServer.js';

const server = setUpTestServer({ log: createLog('silent') });

async function askForCode(address, language) {
  const { body } = await server.guest.post('/auth/code', { address, language }).expect(200);
  return server.standIns.accounts.sentTo(body.address);
}
const verify = (address, code) => server.guest.post('/auth/verify', { address, code });
const signIn = async (address) =>
  (await verify(address, (await askForCode(address)).code).expect(200)).body;
const otherThan = (code) => (code === '000000' ? '000001' : '000000');
const accountStatus = async (token) => (await callerOf(server.url, token).get('/account')).status;

test.each([
  [' Ann@Example.com ', 'ann@example.com'],
  ['138 0013 8000', '+8613800138000'],
])('%p and %p are one account', async (typed, clean) => {
  const { user } = await signIn(typed);
  expect(user.email ?? user.phone).toBe(clean);
  expect(user.displayName).toMatch(/^Crafter \d{4}$/);
  expect((await signIn(clean)).user.id).toBe(user.id);
});

test.each(LANGUAGES)('the mail is written in %s', async (language) => {
  const { code, text } = await askForCode(`${language}@example.com`, language);
  const { subject, advice } = WORDING[language];
  expect(text.split(/[\r\n]+/)).toEqual([subject, code, advice]);
});

test('neither a code nor a token is stored as it is', async () => {
  const { db } = server.context;
  const { code } = await askForCode('hash@example.com');
  const stored = await db.one("SELECT * FROM sign_in_codes WHERE address = 'hash@example.com'");
  expect(stored.codeHash).toMatch(/^\$2b\$10\$/);
  const { token } = (await verify('hash@example.com', code)).body;
  expect(JSON.stringify(await db.many('SELECT * FROM sessions'))).not.toContain(token);
});

test('a code works once, also when sent twice at the same moment', async () => {
  const { code } = await askForCode('once@example.com');
  const answers = await Promise.all([1, 2, 3].map(() => verify('once@example.com', code)));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
});

test('a code lasts 10 minutes', async () => {
  const early = await askForCode('early@example.com');
  const late = await askForCode('late@example.com');
  server.clock.advance({ minutes: 9 });
  await verify('early@example.com', early.code).expect(200);
  server.clock.advance({ minutes: 1 });
  expect((await verify('late@example.com', late.code)).body.error.code).toBe('account.codeExpired');
});

test('the fifth try may still be right', async () => {
  const { code } = await askForCode('fifth@example.com');
  for (const count of [4, 3, 2, 1]) {
    const { body } = await verify('fifth@example.com', otherThan(code));
    expect(body.error).toMatchObject({ code: 'account.codeWrong', details: { count } });
  }
  await verify('fifth@example.com', code).expect(200);
});

test('30 parallel guesses get five tries between them', async () => {
  const { code } = await askForCode('guess@example.com');
  await Promise.all(Array.from({ length: 30 }, () => verify('guess@example.com', otherThan(code))));
  const { tries } = await server.context.db.one(
    "SELECT tries FROM sign_in_codes WHERE address = 'guess@example.com'",
  );
  expect(tries).toBe(5);
  await verify('guess@example.com', code).expect(400);
});

test('a caller gets five codes for an address in a quarter of an hour, however it is typed', async () => {
  const ask = (address) => server.guest.post('/auth/code', { address });
  for (let sent = 0; sent < 5; sent++) await ask('13900139000').expect(200);
  const refused = await ask('+86 139 0013 9000').expect(429);
  expect(refused.body.error).toMatchObject({ code: 'account.tooOften', details: { minutes: 15 } });
  server.clock.advance({ minutes: 15 });
  await ask('13900139000').expect(200);
});

describe('while strangers ask for codes to the same address', () => {
  function deviceFor(address, caller = callerOf(server.url)) {
    const asker = { address, deviceKey: randomUUID() };
    const ask = () => caller.post('/auth/code', asker);
    const enter = (code) => caller.post('/auth/verify', { ...asker, code });
    const getCode = () =>
      ask()
        .expect(200)
        .then(() => server.standIns.accounts.sentTo(address).code);
    return { ask, enter, getCode, signIn: async () => enter(await getCode()).expect(200) };
  }

  async function countSent(address, { networks, times }) {
    let sent = 0;
    for (let network = 0; network < networks; network++) {
      const caller = callerOf(server.url);
      for (let time = 0; time < times; time++) {
        server.clock.advance({ minutes: 5 });
        if ((await deviceFor(address, caller).ask()).ok) sent++;
      }
    }
    return sent;
  }

  test('they neither replace the owner’s code nor spend its tries', async () => {
    const [owner, stranger] = [deviceFor('+8613500135001'), deviceFor('+8613500135001')];
    const code = await owner.getCode();
    const wrong = otherThan(await stranger.getCode());
    for (let tries = 0; tries < 6; tries++) await stranger.enter(wrong).expect(400);
    await owner.enter(code).expect(200);
  });

  test('asking again and again leaves the owner a code, even on a new device', async () => {
    expect(await countSent('+8613500135002', { networks: 2, times: 16 })).toBe(17);
    await deviceFor('+8613500135002').signIn();
  });

  test('many networks get 30 codes a day, and a device that signed in before has its own', async () => {
    const owner = deviceFor('+8613500135003');
    await owner.signIn();
    server.clock.advance({ days: 1 });
    expect(await countSent('+8613500135003', { networks: 17, times: 2 })).toBe(30);
    await owner.signIn();
  });
});

test('a caller gets 20 codes an hour, whatever the addresses', async () => {
  const answers = await Promise.all(
    Array.from({ length: 22 }, (_, index) =>
      server.guest.post('/auth/code', { address: `137001370${10 + index}` }),
    ),
  );
  expect(answers.filter(({ status }) => status === 429)).toHaveLength(2);
});

test('a code that cannot be sent is reported, and costs neither the last code nor the day’s', async () => {
  const address = '13600136000';
  const { code } = await askForCode(address);
  const send = jest.spyOn(server.context.gateways.sms, 'send').mockRejectedValue(new Error('down'));
  const askInVain = () => server.guest.post('/auth/code', { address }).expect(502);
  expect((await askInVain()).body.error.code).toBe('account.codeNotSent');
  await verify(address, code).expect(200);

  for (let time = 0; time < 16; time++) {
    server.clock.advance({ minutes: 15 });
    await askInVain();
  }
  send.mockRestore();
  await signIn(address);
});

test('signing out ends that session, or all the others', async () => {
  const tokens = [];
  for (let device = 0; device < 3; device++) tokens.push((await signIn('three@example.com')).token);
  const statuses = () => Promise.all(tokens.map(accountStatus));

  await callerOf(server.url, tokens[0]).post('/auth/signout').expect(204);
  expect(await statuses()).toEqual([401, 200, 200]);
  await callerOf(server.url, tokens[1]).post('/auth/signout-others').expect(204);
  expect(await statuses()).toEqual([401, 200, 401]);
});

test('a session lasts while it is used, and ends after 180 idle days', async () => {
  const [busy, idle] = [await server.makeUser(), await server.makeUser()];
  server.clock.advance({ days: 100 });
  await busy.get('/account').expect(200);
  server.clock.advance({ days: 100 });
  await busy.get('/account').expect(200);
  await idle.get('/account').expect(401);
});
