// Making, opening, listing and revoking share codes.
import { randomUUID } from 'node:crypto';

import { toSnapshot } from '../../core/share/snapshot.js';
import { samplePattern } from '../../dev/samples/patterns.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();
const frog = toSnapshot(samplePattern('frog'));
const whale = toSnapshot(samplePattern('whale'));
let ann;

const share = async (snapshot, patternId = randomUUID()) =>
  (await ann.post('/share', { patternId, snapshot }).expect(200)).body;

const codesOf = async (user) =>
  (await user.get('/share').expect(200)).body.items.map(({ code }) => code);

beforeEach(async () => {
  ann = await server.makeUser({ displayName: 'Ann' });
});

test('anyone opens a code however it is typed, and gets no underlay', async () => {
  const { code } = await share({ ...frog, underlay: { mediaId: randomUUID() } });
  expect(code).toMatch(/^[2-9A-HJ-NP-Z]{8}$/);
  const typed = encodeURIComponent(` ${code.slice(0, 4)} - ${code.slice(4)}`.toLowerCase());
  const { body } = await server.guest.get(`/share/${typed}`).expect(200);
  expect(body).toEqual({ code, snapshot: frog, sharedBy: 'Ann' });
});

test('an unchanged pattern keeps its code, and an edit leaves the old code as it was', async () => {
  const first = await share(frog);
  expect((await share(frog, first.patternId)).code).toBe(first.code);
  expect((await share(whale, first.patternId)).code).not.toBe(first.code);
  expect((await server.guest.get(`/share/${first.code}`)).body.snapshot).toEqual(frog);
});

test('the list holds one’s own live codes, newest first', async () => {
  const [first, revoked, last] = [await share(frog), await share(frog), await share(whale)];
  await ann.delete(`/share/${revoked.code}`).expect(204);
  expect(await codesOf(ann)).toEqual([last.code, first.code]);
  expect(await codesOf(await server.makeUser())).toEqual([]);
});

test('a revoked code is told from an unknown one, and revoking again is harmless', async () => {
  const { code } = await share(frog);
  await ann.delete(`/share/${code}`).expect(204);
  await ann.delete(`/share/${code}`).expect(204);
  const revoked = await server.guest.get(`/share/${code}`).expect(410);
  const unknown = await server.guest.get('/share/22222222').expect(404);
  expect(revoked.body.error.code).toBe('share.revoked');
  expect(unknown.body.error.code).toBe('share.unknownCode');
});

test('deleting the account revokes its codes', async () => {
  const { code } = await share(frog);
  await ann.delete('/account').expect(204);
  await server.guest.get(`/share/${code}`).expect(410);
});

test('after 30 wrong guesses even a right one waits a quarter of an hour', async () => {
  const { code } = await share(frog);
  const guesses = Array.from({ length: 35 }, () => server.guest.get('/share/22222222'));
  const statuses = (await Promise.all(guesses)).map(({ status }) => status);
  expect(statuses.filter((status) => status === 404)).toHaveLength(30);
  await server.guest.get(`/share/${code}`).expect(429);
  server.clock.advance({ minutes: 15 });
  await server.guest.get(`/share/${code}`).expect(200);
});

test('right codes are not counted as guesses', async () => {
  const { code } = await share(frog);
  for (let pupil = 0; pupil < 40; pupil++) await server.guest.get(`/share/${code}`).expect(200);
});

test.each([[undefined], [[frog]], [{ ...frog, width: 201 }], [{ ...frog, packedCells: 'AAAA' }]])(
  'a broken snapshot is refused (%#)',
  async (snapshot) => {
    const { body } = await ann.post('/share', { patternId: randomUUID(), snapshot }).expect(400);
    expect(body.error.details.field).toBe('snapshot');
  },
);
