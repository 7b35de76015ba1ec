// A server and a database of the test file's own, and callers to try it with.
import sharp from 'sharp';
import request from 'supertest';

import { startLocalServer } from '../../../dev/server/localServer.js';
import { callerHeaders } from '../../../test/support/callerHeaders.js';

const METHODS = ['get', 'post', 'put', 'patch', 'delete'];

export const plainPicture = (width = 12, height = 8) =>
  sharp({ create: { width, height, channels: 3, background: '#d9382b' } });

/** Supertest requests from one network address, with this session token if there is one. */
export function callerOf(url, token) {
  const headers = { ...callerHeaders(), ...(token && { Authorization: `Bearer ${token}` }) };
  const send = (method) => (path, body) => request(url)[method](path).set(headers).send(body);
  return {
    ...Object.fromEntries(METHODS.map((method) => [method, send(method)])),
    async upload(bytes) {
      const file = bytes ?? (await plainPicture().png().toBuffer());
      const upload = request(url).post('/media').set(headers).attach('file', file, 'picture');
      return (await upload.expect(200)).body;
    },
  };
}

/** The returned object is filled in before the first test. Options go to `startLocalServer`. */
export function setUpTestServer(options) {
  const server = {};
  beforeAll(async () => {
    const local = await startLocalServer({ disposable: true, ...options });
    Object.assign(server, local, {
      guest: callerOf(local.url),
      async makeUser(traits) {
        const user = await local.makeUser(traits);
        return { ...user, ...callerOf(local.url, user.token) };
      },
    });
  });
  beforeEach(() => {
    server.guest = callerOf(server.url);
  });
  afterAll(() => server.stop?.());
  return server;
}
