// Fresh accounts for browser tests, tours and benchmarks, made through the dev server's controls.
import { TOKEN_KEY } from '../../dev/browser/token.js';
import { apiUrl, openApp, storeRecords } from '../e2e/support/app.js';
import { callerHeaders } from './callerHeaders.js';

const METHODS = ['get', 'post', 'put', 'patch', 'delete'];

/** Calls that give the answer's body, and throw on a refusal. */
export function apiOf(token, url = apiUrl()) {
  const headers = { ...callerHeaders(), ...(token && { Authorization: `Bearer ${token}` }) };
  async function send(path, request) {
    const answer = await fetch(url + path, request);
    const text = await answer.text();
    if (!answer.ok) throw new Error(`${request.method} ${path} answered ${answer.status} ${text}`);
    return text ? JSON.parse(text) : null;
  }
  const withJson = (method) => (path, body) =>
    send(path, {
      method: method.toUpperCase(),
      headers: { ...headers, 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
  return {
    ...Object.fromEntries(METHODS.map((method) => [method, withJson(method)])),
    upload(bytes) {
      const body = new FormData();
      body.append('file', new Blob([bytes]));
      return send('/media', { method: 'POST', headers, body });
    },
  };
}

/** Traits are `displayName`, `bio`, `email`, `isArtist` and `isOperator`. */
export async function makeUser(traits = {}, url = apiUrl()) {
  const { token } = await apiOf(null, url).post('/dev/users', traits);
  const api = apiOf(token, url);
  return { ...(await api.get('/account')), token, api };
}

/** Opens the app signed in as this user. `state` goes to `openApp`, or to a tour's `open`. */
export async function signIn(
  page,
  { token, api, ...account },
  { open, records = [], ...state } = {},
) {
  await storeRecords(page, [['device/session/account', account], ...records]);
  await page.evaluate((entry) => localStorage.setItem(...entry), [TOKEN_KEY, token]);
  return open ? open(state) : openApp(page, state);
}

export const sentCode = async (address, url) =>
  (await apiOf(null, url).get(`/dev/codes/${encodeURIComponent(address)}`)).code;

/** Goes through the sign-in screen, which must be open, in English. */
export async function signInByCode(page, email, url) {
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send code' }).tap();
  const field = page.getByLabel('Sign-in code');
  await field.waitFor();
  await field.fill(await sentCode(email, url));
}

/** An empty server with a clock of its own, for a test that needs time to pass. */
export async function startPrivateServer() {
  const { startLocalServer } = await import('../../dev/server/localServer.js');
  const server = await startLocalServer({ disposable: true });
  await server.startJobs();
  return {
    ...server,
    makeUser: (traits) => makeUser(traits, server.url),
    /** Sends this browser context's calls here, in place of the shared server. */
    serve: (context) =>
      context.route(`${apiUrl()}/**`, (route) =>
        route.continue({ url: route.request().url().replace(apiUrl(), server.url) }),
      ),
    async passTime(span) {
      server.clock.advance(span);
      await server.runJobs();
    },
  };
}
