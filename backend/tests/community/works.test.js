// Publishing, importing, editing, deleting and pinning works.
import sharp from 'sharp';

import { PAPERS } from '../../../core/community/framing.js';
import { MAX_PINNED_WORKS } from '../../../core/community/rules.js';
import { colorAt, getPalette } from '../../../core/palettes/index.js';
import { toSnapshot } from '../../../core/share/snapshot.js';
import { setUpTestServer } from '../support/testServer.js';
import { comment, errorOf, idsAt, makeUsers, ok, publish, SNAPSHOT } from './support.js';

const server = setUpTestServer();

test('a work tells its size and colours, and anyone can see it', async () => {
  const ann = await server.makeUser({ displayName: 'Ann' });
  const { id } = await publish(ann, { caption: '  <b>First</b> piece ' });
  expect(await ok(server.guest.get(`/works/${id}`))).toMatchObject({
    title: 'Tiny tile',
    caption: '<b>First</b> piece',
    author: { id: ann.id, displayName: 'Ann' },
    facts: {
      width: 3,
      height: 2,
      beadCount: 5,
      colorCount: 2,
      legend: [
        { index: 5, count: 3 },
        { index: 9, count: 2 },
      ],
    },
    liked: false,
  });
});

test('the drawn picture shows each bead in its colour, on the chosen paper', async () => {
  const { picture } = await publish(await server.makeUser(), { paper: 'sky' });
  const pixels = await sharp(await ok(server.guest.get(picture.url)))
    .raw()
    .toBuffer();
  // Three beads and a margin of two pegs on each side.
  const pitch = picture.width / 7;
  const distance = (pegX, pegY, hex) => {
    const at =
      (Math.round((pegY + 0.5) * pitch) * picture.width + Math.round((pegX + 0.2) * pitch)) * 3;
    return Math.max(
      ...[...Buffer.from(hex.slice(1), 'hex')].map((value, i) => Math.abs(value - pixels[at + i])),
    );
  };
  const palette = getPalette('mard-221');
  expect(distance(0, 0, PAPERS.sky)).toBeLessThan(4);
  expect(distance(2, 2, colorAt(palette, 5).hex)).toBeLessThan(16);
  expect(distance(4, 3, colorAt(palette, 9).hex)).toBeLessThan(16);
});

test("a photo turns public with its work, and another person's photo is refused", async () => {
  const [ann, ben] = await makeUsers(server, 2);
  const photo = await ann.upload();
  const fields = { snapshot: SNAPSHOT, allowImport: true, photoId: photo.id };
  expect(await errorOf(ben.post('/works', fields))).toEqual([400, 'account.pictureMissing']);
  await server.guest.get(photo.url).expect(404);
  expect((await publish(ann, fields)).picture).toEqual({ url: photo.url, width: 12, height: 8 });
  await server.guest.get(photo.url).expect(200);
});

test('import gives the published pattern, and only where the author allows it', async () => {
  const [ann, ben] = await makeUsers(server, 2);
  const open = await publish(ann);
  expect(await ok(ben.get(`/works/${open.id}/pattern`))).toEqual(SNAPSHOT);

  const closed = await publish(ann, { allowImport: false });
  expect(closed.allowImport).toBe(false);
  expect(await errorOf(ben.get(`/works/${closed.id}/pattern`))).toEqual([
    403,
    'community.importNotAllowed',
  ]);
  for (const path of ['/feed/latest', `/works/${closed.id}`, `/people/${ann.id}/works`]) {
    expect((await ben.get(path)).text).not.toContain(SNAPSHOT.packedCells);
  }
});

test.each([
  [{ snapshot: toSnapshot({ ...SNAPSHOT, cells: new Uint16Array(6) }) }, 'community.emptyPattern'],
  [{ snapshot: { ...SNAPSHOT, width: 4 } }, 'patterns.unreadable'],
  [{ snapshot: undefined }, 'patterns.unreadable'],
  [{ caption: 'x'.repeat(501) }, 'common.tooLong'],
  [{ allowImport: undefined }, 'account.invalidField'],
  [{ paper: 'constructor' }, 'account.invalidField'],
])('bad input %# is refused with its cause', async (fields, code) => {
  const ann = await server.makeUser();
  const request = ann.post('/works', { snapshot: SNAPSHOT, allowImport: true, ...fields });
  expect(await errorOf(request)).toEqual([400, code]);
});

test('a retried publish makes one work', async () => {
  const ann = await server.makeUser();
  const send = () =>
    ok(
      ann.post('/works', { snapshot: SNAPSHOT, allowImport: true }).set('Idempotency-Key', ann.id),
    );
  const [{ id }] = await Promise.all([send(), send()]);
  expect(await idsAt(ann, `/people/${ann.id}/works`)).toEqual([id]);
});

test('the author edits the caption and deletes the work with its picture', async () => {
  const [ann, ben] = await makeUsers(server, 2);
  const work = await publish(ann);
  await comment(ben, work);
  await ok(ben.post('/like', { workId: work.id }));
  await ok(ann.patch(`/works/${work.id}`, { caption: 'Ironed' }));
  expect((await ok(ben.get(`/works/${work.id}`))).caption).toBe('Ironed');

  await ann.delete(`/works/${work.id}`).expect(204);
  await ben.get(`/works/${work.id}`).expect(404);
  await ben.get(work.picture.url).expect(404);
});

test("an artist's portfolio holds a limited number of their own works", async () => {
  const mei = await server.makeUser({ isArtist: true });
  const works = await Promise.all(Array.from({ length: MAX_PINNED_WORKS + 2 }, () => publish(mei)));
  const pin = ({ id }, pinned) => mei.put(`/works/${id}/pin`, { pinned });
  const portfolio = async () => (await ok(server.guest.get(`/people/${mei.id}`))).portfolio;

  await pin(await publish(await server.makeUser()), true).expect(404);
  const answers = await Promise.all(works.map((work) => errorOf(pin(work, true))));
  expect(answers.filter(([, code]) => code === 'community.portfolioFull')).toHaveLength(2);

  const [first, ...others] = await portfolio();
  await ok(pin(first, false));
  expect(await portfolio()).toEqual(others);
  expect(others).toHaveLength(MAX_PINNED_WORKS - 1);
});
