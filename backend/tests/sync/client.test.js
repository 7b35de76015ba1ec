// The app's sync client, as a phone and a tablet against the real server.
import { alignedUnderlay } from '../../../core/underlay/place.js';
import { startDevice } from '../../../test/support/syncDevice.js';
import { plainPicture, setUpTestServer } from '../support/testServer.js';
import { BEAD } from './changes.js';
import { change, createBlank, dropReply, dropRequest, filledPegs, placeBead } from './mishaps.js';

const server = setUpTestServer();
let user, phone, tablet, fox;

const pegsOn = (device, id = fox) => filledPegs(device.patterns()[id]);

async function sync(...devices) {
  for (const device of devices) await device.sync();
}

async function trace(device, bytes) {
  await device.files.write('picture-own', bytes ?? (await plainPicture().png().toBuffer()));
  await change(device, fox, {
    underlay: alignedUnderlay('picture-own', { width: 20, height: 20 }),
  });
}

async function drawOnBoth() {
  await placeBead(phone, fox, 1);
  await placeBead(tablet, fox, 2);
  await sync(phone, tablet);
}

beforeEach(async () => {
  user = await server.makeUser();
  phone = await startDevice({ apiUrl: server.url, user });
  tablet = await startDevice({ apiUrl: server.url, user });
  fox = await createBlank(phone);
  await sync(phone, tablet);
});

test.each([
  ['keepMine', [2]],
  ['keepTheirs', [1, 3]],
])(
  'a conflict outlives a restart, follows the other device, and ends by %s',
  async (choice, pegs) => {
    await drawOnBoth();
    await placeBead(phone, fox, 3);
    await sync(phone, await tablet.restart());
    expect([tablet.stateOf(fox), pegsOn(tablet)]).toEqual(['conflict', [2]]);
    await tablet.shelf[choice](fox);
    await sync(tablet, phone);
    expect([pegsOn(phone), pegsOn(tablet), tablet.stateOf(fox)]).toEqual([pegs, pegs, 'synced']);
  },
);

test('drawing while a push is on its way stays unsent, and then goes with no conflict', async () => {
  await placeBead(phone, fox, 1);
  phone.aroundRequest = (call) => call().finally(() => placeBead(phone, fox, 2));
  await phone.sync();
  expect([phone.stateOf(fox), pegsOn(phone)]).toEqual(['local', [1, 2]]);
  await sync(phone, tablet);
  expect(pegsOn(tablet)).toEqual([1, 2]);
});

describe('with unsaved edits in the editor', () => {
  beforeEach(async () => {
    tablet.editing.add(fox);
    await placeBead(phone, fox, 1);
  });

  test('a pull leaves that pattern alone, and brings it once the edits are undone', async () => {
    const whale = await createBlank(phone);
    await sync(phone, tablet);
    expect([pegsOn(tablet), pegsOn(tablet, whale)]).toEqual([[], []]);
    tablet.editing.clear();
    await tablet.sync();
    expect(pegsOn(tablet)).toEqual([1]);
  });

  test('saving them after the pull is a conflict', async () => {
    await sync(phone, tablet);
    await placeBead(tablet, fox, 2);
    await tablet.sync();
    expect(tablet.stateOf(fox)).toBe('conflict');
  });
});

test('undoing a synced deletion holds, also on a device whose clock is behind', async () => {
  const slow = await startDevice({ apiUrl: server.url, user, now: () => 1000 });
  await slow.sync();
  const deleted = slow.patterns()[fox];
  await slow.shelf.remove(fox);
  await sync(slow, phone);
  expect(phone.patterns()).toEqual({});
  await slow.shelf.save(deleted);
  await sync(slow, phone);
  expect(phone.patterns()[fox].title).toBe('Fox');
});

test('a stored pattern that is damaged comes back from the server', async () => {
  tablet.storage.values.set(`${user.id}/pattern/${fox}`, '{"version":1,"da');
  await sync(await tablet.restart());
  expect(tablet.patterns()[fox].title).toBe('Fox');
});

test('a full disk loses nothing that was pulled', async () => {
  await placeBead(phone, fox, 1);
  await phone.sync();
  const { shelf } = tablet;
  tablet.storage.failWrites = true;
  await expect(tablet.sync()).rejects.toThrow('common.saveFailed');
  tablet.storage.failWrites = false;
  await sync(await tablet.restart());
  expect(pegsOn(tablet)).toEqual([1]);
  await shelf.flush();
});

test('two offline deductions both count, and stock stays at 0 or above', async () => {
  const box = await phone.stockroom.create('Box');
  const counts = () => [phone, tablet].map(({ stockroom }) => stockroom.list()[0].counts[BEAD]);
  const deductOnBoth = async (delta) => {
    for (const { stockroom } of [phone, tablet]) {
      await stockroom.deduct(box, [{ bead: BEAD, delta }], { id: fox, title: 'Fox' });
    }
    await sync(phone, tablet, phone);
  };
  await phone.stockroom.add(box, [{ bead: BEAD, delta: 100 }]);
  await sync(phone, tablet);
  await deductOnBoth(-20);
  expect(counts()).toEqual([60, 60]);
  await deductOnBoth(-50);
  expect(counts()).toEqual([0, 0]);
});

test('an underlay travels with its picture, which moving it does not send again', async () => {
  await trace(phone);
  await sync(phone, tablet);
  const { underlay } = tablet.patterns()[fox];
  expect(await tablet.files.list()).toEqual([underlay.file]);
  tablet.aroundRequest = (call, name) => (name === 'upload' ? dropRequest() : call());
  await change(tablet, fox, { underlay: { ...underlay, rotation: 90 } });
  await sync(tablet, phone);
  expect(phone.patterns()[fox].underlay).toEqual({
    ...underlay,
    file: 'picture-own',
    rotation: 90,
  });
});

test('beads do not wait for a picture that cannot get through', async () => {
  await trace(phone);
  await placeBead(phone, fox, 1);
  phone.aroundRequest = (call, name) => (name === 'upload' ? dropReply(call) : call());
  await expect(phone.sync()).rejects.toThrow('common.offline');
  await tablet.sync();
  expect([pegsOn(tablet), phone.stateOf(fox)]).toEqual([[1], 'local']);
});

test('a pattern drawn on after its deletion elsewhere comes back with its underlay', async () => {
  await trace(phone);
  await sync(phone, tablet);
  await phone.shelf.remove(fox);
  await phone.sync();
  server.clock.advance({ days: 8 });
  await server.runJobs();
  await placeBead(tablet, fox, 1);
  await sync(tablet, phone);
  expect(pegsOn(phone)).toEqual([1]);
  expect(await phone.files.exists(phone.patterns()[fox].underlay.file)).toBe(true);
});

test.each([
  ['pattern', () => change(phone, fox, { packedCells: 'AAAA' })],
  ['picture', () => trace(phone, Buffer.from('not a picture'))],
])('a refused %s is named, kept, and holds up no other', async (_, spoil) => {
  await spoil();
  const whale = await createBlank(phone);
  await expect(phone.sync()).rejects.toMatchObject({
    code: 'sync.patternRefused',
    details: { title: 'Fox' },
  });
  expect([phone.stateOf(fox), phone.stateOf(whale)]).toEqual(['local', 'synced']);
});

test('a renamed pattern that the server has lost is sent again whole', async () => {
  await server.context.db.run('DELETE FROM patterns WHERE owner_id = $1', [user.id]);
  await change(phone, fox, { title: 'Vixen' });
  await sync(phone, phone, tablet);
  expect([phone.stateOf(fox), tablet.patterns()[fox].title]).toEqual(['synced', 'Vixen']);
});
