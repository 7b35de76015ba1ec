// Inventories in storage: whole changes or none, long logs, and the seam to sync.
import fc from 'fast-check';
import { history, replay } from '../../../core/stock/ledger.js';
import { MAX_COUNT } from '../../../core/stock/quantities.js';
import { addLargeInventory } from '../../../dev/samples/inventories.js';
import { memoryStorage } from '../../../test/support/memoryDevice.js';
import { setAsideRecords } from '../storage/setAside.js';
import { openStockroom } from './createStockroom.js';

const X = 'MARD|2.6|H2';
const Y = 'Hama|5|H01';
const fox = { id: '0b0e4a52-6f0e-4c0b-9a55-3d1f6f1d2c11', title: 'Fox' };

const open = (storage = memoryStorage(), options) =>
  openStockroom({ owner: 'ann', storage, ...options });
const shown = (stockroom) =>
  stockroom.list().map(({ id, fields, counts }) => ({ id, fields, counts }));
const countsOf = (stockroom) => stockroom.list().map(({ counts }) => counts);

async function withHundred(options) {
  const storage = memoryStorage();
  const stockroom = await open(storage, options);
  const id = await stockroom.create(' Drawer ');
  await stockroom.add(id, [{ bead: X, delta: 100 }]);
  return { storage, stockroom, id };
}

/** Sends what is unsent to each of `receivers`, as the server would, the sender included. */
async function send(sender, ...receivers) {
  for (let batch; (batch = await sender.readUnsent({ maxLines: 3 }));) {
    await sender.confirmSent(batch.receipt);
    for (const receiver of [sender, ...receivers]) await receiver.receive(batch);
  }
}

test('check 5: deducting from one inventory leaves another unchanged, also after a restart', async () => {
  const { storage, stockroom, id } = await withHundred({ now: () => 5 });
  await stockroom.add(await stockroom.create('Box'), [{ bead: X, delta: 100 }]);
  await stockroom.deduct(id, [{ bead: X, delta: -30 }], fox);
  expect(countsOf(await open(storage))).toEqual([{ [X]: 70 }, { [X]: 100 }]);
});

test('a deduction that cannot be stored changes nothing', async () => {
  const { storage, stockroom, id } = await withHundred();
  const before = stockroom.list();
  storage.failWrites = true;
  await expect(stockroom.deduct(id, [{ bead: X, delta: -1 }], fox)).rejects.toThrow(
    'common.saveFailed',
  );
  expect(stockroom.list()).toEqual(before);
  expect((await open(storage)).list()).toEqual(before);
});

test('a deduction is found until it is taken back, which returns what it took', async () => {
  const { stockroom, id } = await withHundred();
  const entryId = await stockroom.deduct(id, [{ bead: X, delta: -120 }], fox);
  expect(await stockroom.findDeduction(fox.id)).toMatchObject({
    inventory: { id },
    entry: { id: entryId },
  });
  await Promise.all([stockroom.undo(id, entryId), stockroom.undo(id, entryId)]);
  expect(await stockroom.findDeduction(fox.id)).toBeUndefined();
  expect(countsOf(stockroom)).toEqual([{ [X]: 100 }]);
});

test('a count past the limit, a missing reason and a deleted inventory are refused', async () => {
  const { stockroom, id } = await withHundred();
  await expect(stockroom.add(id, [{ bead: X, delta: MAX_COUNT }])).rejects.toThrow(
    'inventory.tooMany',
  );
  await expect(stockroom.adjust(id, { bead: X, count: 5 }, '')).rejects.toThrow(
    'inventory.reasonRequired',
  );
  await stockroom.remove(id);
  await expect(stockroom.rename(id, 'Back')).rejects.toThrow('inventory.gone');
});

test('a long log is kept in small values, explains the counts, and goes with its inventory', async () => {
  const storage = memoryStorage();
  const id = await addLargeInventory(await open(storage), { rows: 2000, entries: 6000 });
  expect(Math.max(...[...storage.values.values()].map((text) => text.length))).toBeLessThan(
    200_000,
  );

  const stockroom = await open(storage);
  const log = await stockroom.readLog(id);
  expect(history(log)).toHaveLength(6000);
  expect(countsOf(stockroom)).toEqual([replay(log).counts]);

  const entryId = await stockroom.add(id, [{ bead: X, delta: 1 }]);
  expect((await stockroom.readUnsent()).entries).toMatchObject([{ id: entryId, inventoryId: id }]);
  await stockroom.remove(id);
  expect(storage.values.size).toBe(1);
});

test.each(['{"version":1,"da', '{"version":1,"data":[{"id":"a"}]}'])(
  'a log page that reads %s is kept aside and reported, and the counts stay and are explained',
  async (text) => {
    const storage = memoryStorage();
    const id = await addLargeInventory(await open(storage), { rows: 1000, entries: 1500 });
    const stockroom = await open(storage);
    const [before] = countsOf(stockroom);
    setAsideRecords.setState({ count: 0 });
    for (const page of [0, 1]) storage.values.set(`ann/stock-log/${id}/${page}`, text);

    expect(await stockroom.findDeduction(fox.id)).toBeUndefined();
    await stockroom.deduct(id, [{ bead: X, delta: -30 }], fox);

    const restarted = await open(storage);
    const after = { ...before, [X]: before[X] - 30 };
    expect([...countsOf(restarted), replay(await restarted.readLog(id)).counts]).toEqual([
      after,
      after,
    ]);
    expect([...storage.values.values()].filter((value) => value === text)).toHaveLength(2);
    expect(setAsideRecords.getState().count).toBe(2);
  },
);

test('changes stay unsent until confirmed, and a field edited meanwhile stays unsent', async () => {
  const { storage, stockroom, id } = await withHundred();
  const batch = await stockroom.readUnsent();
  expect(await (await open(storage)).readUnsent()).toEqual(batch);
  await stockroom.rename(id, 'Shelf');
  await stockroom.confirmSent(batch.receipt);
  await stockroom.receive(batch);
  expect(stockroom.countUnsent()).toBe(1);
  expect(await stockroom.readUnsent()).toMatchObject({
    entries: [],
    fields: [{ name: 'name', value: 'Shelf' }],
  });
});

test('a deletion travels, and a late change does not bring the inventory back', async () => {
  const { stockroom: phone, id } = await withHundred();
  const tablet = await open();
  await send(phone, tablet);
  await phone.remove(id);
  await tablet.rename(id, 'Late');
  await send(tablet, phone);
  await send(phone, tablet);
  expect([phone.list(), tablet.list(), phone.countUnsent(), tablet.countUnsent()]).toEqual([
    [],
    [],
    0,
    0,
  ]);
});

test('an account takes over the signed-out inventories once, even after a crash half-way', async () => {
  const { storage, stockroom: local } = await withHundred({ owner: 'local' });
  const before = shown(local);
  const account = await open(storage);
  jest.spyOn(storage, 'multiRemove').mockRejectedValueOnce(new Error('killed'));
  await expect(account.takeOver(local)).rejects.toThrow('killed');
  await account.takeOver(local);
  const tablet = await open();
  await send(account, tablet);
  expect([shown(local), shown(account), shown(tablet)]).toEqual([[], before, before]);
});

test('two devices, one with a slow clock, end with the same counts, which the log explains', async () => {
  const line = fc.record({ bead: fc.constantFrom(X, Y), amount: fc.integer({ min: 1, max: 150 }) });
  const kind = fc.constantFrom('add', 'deduct', 'adjust', 'undo', 'send');
  const steps = fc.array(fc.tuple(fc.nat(1), kind, line), { minLength: 8, maxLength: 25 });
  await fc.assert(
    fc.asyncProperty(steps, async (script) => {
      const { stockroom, id } = await withHundred();
      const devices = [stockroom, await open(undefined, { now: () => 1000 })];
      await send(...devices);
      for (const [which, action, { bead, amount }] of script) {
        const device = devices[which];
        const log = await device.readLog(id);
        await {
          add: () => device.add(id, [{ bead, delta: amount }]),
          deduct: () => device.deduct(id, [{ bead, delta: -amount }], fox),
          adjust: () => device.adjust(id, { bead, count: amount }, 'Recounted'),
          undo: () => device.undo(id, log[amount % log.length].id),
          send: () => send(device, devices[1 - which]),
        }[action]();
        expect(countsOf(device)).toEqual([replay(await device.readLog(id)).counts]);
      }
      await send(devices[0], devices[1]);
      await send(devices[1], devices[0]);
      expect(shown(devices[0])).toEqual(shown(devices[1]));
    }),
    { numRuns: 30 },
  );
});
