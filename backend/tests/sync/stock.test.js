// Stock through the real server, from devices whose clock is wrong or whose log is damaged.
import { randomUUID } from 'node:crypto';

import { getPalette } from '../../../core/palettes/index.js';
import { beadKey } from '../../../core/stock/beads.js';
import { inLogOrder, replay } from '../../../core/stock/ledger.js';
import { startDevice } from '../../../test/support/syncDevice.js';
import { setUpTestServer } from '../support/testServer.js';
import { BEAD } from './changes.js';
import { dropReply } from './mishaps.js';

const DAY = 24 * 3600_000;
const fox = { id: randomUUID(), title: 'Fox' };

const server = setUpTestServer();
let phone, tablet, box, phoneClockError;

const later = () => server.clock.advance({ minutes: 1 });
async function sync(...devices) {
  for (const device of devices) await device.sync().then(later);
}
const recount = ({ stockroom }, count) =>
  stockroom.adjust(box, { bead: BEAD, count }, 'Counted').then(later);
const deduct = ({ stockroom }, beads) =>
  stockroom.deduct(box, [{ bead: BEAD, delta: -beads }], fox).then(later);

/** Adds 10 of every MARD bead, in entries long enough to fill a page of the log. */
async function fillPage({ stockroom }) {
  const palette = getPalette('mard-221');
  const lines = palette.colors.map((color) => ({ bead: beadKey(palette, color), delta: 1 }));
  for (let round = 0; round < 10; round++) await stockroom.add(box, lines).then(later);
}

const pagesOn = ({ storage }) =>
  [...storage.values.keys()].filter((key) => /^[^/]+\/stock-log/.test(key));

function damagePage(device) {
  device.storage.values.set(pagesOn(device)[0], '{"version":1,"da');
  return device.restart();
}

async function expectBothToHave(count) {
  const logs = [];
  for (const { stockroom } of [phone, tablet]) {
    const log = await stockroom.readLog(box);
    expect(stockroom.list()[0].counts).toEqual({ ...replay(log).counts, [BEAD]: count });
    expect(stockroom.countUnsent()).toBe(0);
    logs.push(inLogOrder(log).map(({ id, seq, at }) => [id, seq, at]));
  }
  expect(logs[0]).toEqual(logs[1]);
}

beforeEach(async () => {
  const account = { apiUrl: server.url, user: await server.makeUser() };
  const now = () => server.clock.now().getTime();
  phoneClockError = 0;
  phone = await startDevice({ ...account, now: () => now() + phoneClockError });
  tablet = await startDevice({ ...account, now });
  box = await tablet.stockroom.create('Box');
  await recount(tablet, 100);
  await sync(tablet, phone);
});

describe.each([3 * DAY, 0, -400 * DAY])('with a clock that is %i ms ahead', (error) => {
  beforeEach(() => (phoneClockError = error));

  test('an offline recount covers what others did before it, and not what they did after', async () => {
    await deduct(tablet, 7);
    await recount(phone, 500);
    await deduct(tablet, 30);
    await fillPage(phone);
    await sync(tablet, phone, tablet);
    await expectBothToHave(480);
    expect(pagesOn(phone)).toHaveLength(1);
  });

  test('an offline deduction is not swallowed by an earlier recount', async () => {
    await recount(tablet, 500);
    await deduct(phone, 30);
    await sync(tablet, phone, tablet);
    await expectBothToHave(470);
  });

  test('an entry whose reply was lost keeps the place that the server has it in', async () => {
    await recount(phone, 500);
    let calls = 0;
    phone.aroundRequest = (call) => (++calls === 2 ? dropReply(call) : call());
    await expect(phone.sync()).rejects.toThrow('common.offline');
    await deduct(phone, 30);
    await sync(await phone.restart(), tablet);
    await expectBothToHave(470);
  });
});

test('a recount overrides nothing unseen if its fast clock was set right before it synced', async () => {
  phoneClockError = 3 * DAY;
  await recount(phone, 500);
  await deduct(tablet, 30);
  phoneClockError = 0;
  await sync(tablet, phone, tablet);
  await expectBothToHave(470);
});

test('a damaged page of unsent entries does not stall sync, and its beads reach the other device', async () => {
  await fillPage(phone);
  await sync(await damagePage(phone), tablet);
  await sync(await phone.restart());
  await expectBothToHave(110);
});

test('a deduction made after the lost entries can still be taken back in full', async () => {
  await recount(phone, 900);
  await fillPage(phone);
  const entryId = await phone.stockroom.deduct(box, [{ bead: BEAD, delta: -800 }], fox);
  await (await damagePage(phone)).stockroom.undo(box, entryId);
  await sync(phone, tablet, await phone.restart());
  await expectBothToHave(910);
});

test('a damaged page that was synced overrides nothing, and comes back from the server', async () => {
  await deduct(tablet, 30);
  await fillPage(phone);
  await sync(phone);
  await (await damagePage(phone)).stockroom.findDeduction(fox.id);
  await deduct(phone, 5);
  expect(phone.stockroom.list()[0].counts[BEAD]).toBe(105);
  await sync(phone, tablet, phone);
  await sync(await phone.restart());
  await expectBothToHave(75);
});
