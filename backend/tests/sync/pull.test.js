// Pulling misses nothing, and the server's side of stock.
import { randomBytes, randomUUID } from 'node:crypto';

import { packCells } from '../../../core/pattern/packCells.js';
import { inTransaction } from '../../database/inTransaction.js';
import { push } from '../../services/sync/push.js';
import { setUpTestServer } from '../support/testServer.js';
import { addition, BEAD, deviceOf } from './changes.js';

const server = setUpTestServer();
const drawer = randomUUID();
let ann, phone, tablet;

const idsOf = (records) => records.map(({ id }) => id);

async function pullPages(since) {
  const page = await tablet.pull(since);
  return page.more ? [page, ...(await pullPages(page.until))] : [page];
}

beforeEach(async () => {
  ann = await server.makeUser();
  phone = deviceOf(server, ann);
  tablet = deviceOf(server, ann);
});

test('pages are bounded in size, and together hold everything once', async () => {
  const packedCells = packCells(Uint16Array.from(randomBytes(80_000), (byte) => byte % 200));
  const patterns = Array.from({ length: 7 }, () =>
    phone.create({ width: 200, height: 400, packedCells }),
  );
  const entries = Array.from({ length: 2500 }, () => addition(drawer));
  await phone.push({ patterns, entries }).expect(200);

  const pages = await pullPages();
  for (const page of pages) expect(JSON.stringify(page).length).toBeLessThan(400_000);
  expect(pages.flatMap((page) => idsOf(page.patterns))).toEqual(idsOf(patterns));
  expect(pages.flatMap((page) => idsOf(page.entries))).toEqual(idsOf(entries));
  const { until } = pages.at(-1);
  expect(await tablet.pull(until)).toEqual({
    patterns: [],
    fields: [],
    entries: [],
    until,
    more: false,
  });
});

test('a push that is slow to commit is not overtaken and then missed', async () => {
  const [slow, quick] = [addition(drawer), addition(drawer)];
  const isWaiting = () =>
    server.context.db.one(
      `SELECT 1 FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
  let overtaking, hasOvertaken;

  const meanwhile = await inTransaction(server.context, async (ctx) => {
    await push(ctx, ann.id, { deviceId: randomUUID(), sentAt: 0, since: 0, entries: [slow] });
    overtaking = phone.push({ entries: [quick] }).then(() => (hasOvertaken = true));
    while (!hasOvertaken && !(await isWaiting()));
    return tablet.pull();
  });
  await overtaking;

  const afterwards = await tablet.pull(meanwhile.until);
  expect([...meanwhile.entries, ...afterwards.entries]).toEqual([slow, quick]);
});

test('nothing is missed when the server’s clock steps back', async () => {
  const { until } = (await phone.push({ entries: [addition(drawer)] })).body;
  server.clock.advance({ minutes: -60 });
  const entries = [addition(drawer)];
  await phone.push({ entries }).expect(200);
  expect((await tablet.pull(until)).entries).toEqual(entries);
});

test('a push moves its device past its own changes only if it had all the others', async () => {
  const upToDate = await phone.push({ entries: [addition(drawer)], since: 0 });
  expect((await phone.pull(upToDate.body.until)).entries).toEqual([]);
  const behind = await tablet.push({ entries: [addition(drawer)], since: 0 });
  expect(behind.body.until).toBe(0);
});

test('an entry pushed twice at once is stored once', async () => {
  const entries = [addition(drawer)];
  await Promise.all([phone.push({ entries }).expect(200), phone.push({ entries }).expect(200)]);
  expect((await tablet.pull()).entries).toEqual(entries);
});

test('each field of an inventory keeps its last write, which the loser pulls', async () => {
  const earlier = [phone.field(drawer, 'name', 'Desk'), phone.field(drawer, `low:${BEAD}`, 50)];
  server.clock.advance({ minutes: 5 });
  await tablet.push({ fields: [tablet.field(drawer, 'name', 'Attic')] }).expect(200);
  const { body } = await phone.push({ fields: earlier }).expect(200);
  expect((await phone.pull(body.until)).fields.map(({ value }) => value)).toEqual(['Attic', 50]);
});

test('deleting an inventory erases its contents, and later changes to it are dropped', async () => {
  const changes = () => ({
    fields: [phone.field(drawer, 'name', 'Desk')],
    entries: [addition(drawer)],
  });
  await phone.push(changes()).expect(200);
  await tablet.push({ fields: [tablet.field(drawer, 'deleted', true)] }).expect(200);
  await phone.push(changes()).expect(200);
  expect(await phone.pull()).toMatchObject({ fields: [{ name: 'deleted' }], entries: [] });
});

test('deleting the account erases all that it synced', async () => {
  const fields = [phone.field(drawer, 'name', 'Desk')];
  await phone.push({ patterns: [phone.create()], fields, entries: [addition(drawer)] }).expect(200);
  await ann.delete('/account').expect(204);
  for (const table of ['patterns', 'inventory_fields', 'stock_entries']) {
    const left = server.context.db.run(`SELECT 1 FROM ${table} WHERE owner_id = $1`, [ann.id]);
    expect(await left).toBe(0);
  }
});

test.each([
  ['patterns', Array(101).fill({})],
  ['patterns', [null]],
  ['fields', 'name'],
  ['entries', [addition(drawer, -5)]],
])('bad %s are refused by name (%#)', async (kind, value) => {
  const { body } = await phone.push({ [kind]: value }).expect(400);
  expect(body.error.details.field).toBe(kind);
});
