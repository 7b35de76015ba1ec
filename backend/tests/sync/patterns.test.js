// How the server reconciles two devices' changes to one pattern.
import { alignedUnderlay } from '../../../core/underlay/place.js';
import { setUpTestServer } from '../support/testServer.js';
import { deviceOf } from './changes.js';

const YEAR = 365 * 24 * 3600_000;
const server = setUpTestServer();
let ann, phone, tablet, fox;

const send = (device, ...patterns) => device.push({ patterns });
const stored = async () => (await tablet.pull()).patterns.find(({ id }) => id === fox.id);
const underlayOf = ({ id }) => ({ ...alignedUnderlay(undefined, fox), mediaId: id });

beforeEach(async () => {
  ann = await server.makeUser();
  phone = deviceOf(server, ann, -YEAR);
  tablet = deviceOf(server, ann, YEAR);
  fox = phone.create();
  await send(phone, fox).expect(200);
});

test('a pattern reaches the account’s other devices, and nobody else', async () => {
  const stranger = deviceOf(server, await server.makeUser());
  expect((await stranger.pull()).patterns).toEqual([]);
  await send(stranger, stranger.draw(fox, 9)).expect(200);
  const { seen, ...pattern } = fox;
  expect(await stored()).toEqual({ ...pattern, stamp: expect.any(Number) });
});

test('a concurrent edit gets 409 with the other version, and nothing of that push is kept', async () => {
  await send(phone, phone.draw(fox, 2)).expect(200);
  const { body } = await send(tablet, tablet.create(), tablet.draw(fox, 3)).expect(409);
  expect(body.error.code).toBe('sync.conflict');
  expect((await tablet.pull()).patterns).toEqual(body.error.details.patterns);
});

test('the same edit made on two devices is no conflict', async () => {
  await send(phone, phone.draw(fox, 2)).expect(200);
  await send(tablet, tablet.draw(fox, 2)).expect(200);
});

test('after a lost reply, drawing on is no conflict', async () => {
  await send(phone, phone.draw(fox, 2)).expect(200);
  const further = phone.draw(fox, 3);
  await send(phone, further).expect(200);
  expect((await stored()).packedCells).toBe(further.packedCells);
});

test('a repeated push is no conflict and undoes nothing, even once built on', async () => {
  const first = phone.draw(fox, 2);
  await send(phone, first).expect(200);
  const second = tablet.draw(await stored(), 3);
  await send(tablet, second).expect(200);
  const { body } = await send(phone, first).expect(200);
  expect(body.patterns[0].packedCells).toBe(second.packedCells);
});

test('drawing, renaming and changing the board on different devices all hold', async () => {
  const drawn = phone.draw(fox, 2);
  await send(tablet, tablet.set(fox, 'title', 'Vixen')).expect(200);
  await send(phone, drawn).expect(200);
  await send(tablet, tablet.set(fox, 'boardId', 'mini-52')).expect(200);
  expect(await stored()).toMatchObject({
    title: 'Vixen',
    boardId: 'mini-52',
    packedCells: drawn.packedCells,
  });
});

test('the later rename wins though it arrives first, from a clock two years behind', async () => {
  const earlier = tablet.set(fox, 'title', 'Earlier');
  server.clock.advance({ minutes: 5 });
  await send(phone, phone.set(fox, 'title', 'Later')).expect(200);
  const { body } = await send(tablet, earlier).expect(200);
  expect(body.patterns[0].title).toBe('Later');
});

test('a rename wins over one that its device had seen, even if its clock was reset since', async () => {
  await send(phone, phone.set(fox, 'title', 'Seen')).expect(200);
  const { stamp: seen } = await stored();
  const renamed = { ...tablet.set(fox, 'title', 'After'), changedAt: { title: 1 }, seen };
  await send(tablet, renamed).expect(200);
  expect((await stored()).title).toBe('After');
});

test('a deletion travels and erases, and neither a rename nor a repeat brings it back', async () => {
  await send(tablet, tablet.remove(fox)).expect(200);
  await send(phone, fox).expect(200);
  await send(phone, phone.set(fox, 'title', 'Vixen')).expect(200);
  expect(Object.keys(await stored()).sort()).toEqual([
    'deleted',
    'id',
    'stamp',
    'updatedAt',
    'version',
  ]);
});

test.each(['before', 'after'])('drawing wins over a deletion that arrives %s it', async (when) => {
  const drawn = phone.draw(fox, 2);
  const changes = [tablet.remove(fox), drawn];
  for (const change of when === 'before' ? changes : changes.reverse()) {
    await send(phone, change).expect(200);
  }
  expect(await stored()).toMatchObject({ title: 'Fox', packedCells: drawn.packedCells });
});

test('an underlay’s picture is kept, for its owner only, until the pattern is deleted', async () => {
  const picture = await ann.upload();
  await send(phone, phone.set(fox, 'underlay', underlayOf(picture))).expect(200);
  server.clock.advance({ days: 8 });
  await server.runJobs();
  await ann.get(picture.url).expect(200);
  await (await server.makeUser()).get(picture.url).expect(404);
  await send(phone, phone.remove(fox)).expect(200);
  await server.runJobs();
  await ann.get(picture.url).expect(404);
});

test('someone else’s picture cannot be an underlay', async () => {
  const picture = await (await server.makeUser()).upload();
  const { body } = await send(phone, phone.set(fox, 'underlay', underlayOf(picture))).expect(400);
  expect(body.error).toMatchObject({
    code: 'account.pictureMissing',
    details: { patternId: fox.id },
  });
});

test.each([{ width: 3 }, { title: '' }, { source: 'x' }, { underlay: {} }, { base: 'x' }])(
  'the refusal of %j names the pattern',
  async (wrong) => {
    const { body } = await send(phone, { ...phone.draw(fox, 2), ...wrong }).expect(400);
    expect(body.error.details.patternId).toBe(fox.id);
  },
);
