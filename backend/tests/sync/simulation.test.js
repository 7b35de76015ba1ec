// Three devices with wrong clocks edit at random, through dropped requests, dropped replies and kills.
import fc from 'fast-check';

import { startDevice } from '../../../test/support/syncDevice.js';
import { setUpTestServer } from '../support/testServer.js';
import { BEAD } from './changes.js';
import {
  change,
  createBlank,
  dropReply,
  dropRequest,
  filledPegs,
  placeBead,
  syncUntilKilled,
} from './mishaps.js';

const DAY = 24 * 3600_000;
const CLOCK_ERRORS = [0, -400 * DAY, 3 * DAY];
const MOVES = 100;

const server = setUpTestServer();

// Ids rise, so that every device lists its patterns in one order and a seed always plays alike.
let lastId = 1e11;
const nextId = () => `00000000-0000-4000-8000-${++lastId}`;

const idsOf = (records) => records.map(({ id }) => id);
const withOne =
  (list, act) =>
  (device, { pick, step }, story) => {
    const ids = list(device);
    return ids.length && act(device, ids[pick % ids.length], step, story);
  };
const onPattern = (act) => withOne((device) => Object.keys(device.patterns()).sort(), act);
const onInventory = (act) => withOne((device) => idsOf(device.stockroom.list()), act);
const conflictsOf = (device) => idsOf(device.shelf.records().filter(({ sync }) => sync.conflict));

function keepBoth(device, id, _step, story) {
  const record = device.shelf.recordOf(id);
  const [mine, theirs] = [record, record.sync.conflict].map(filledPegs);
  // Beads are only ever added, so a version that holds all of the other's would be a false conflict.
  expect(mine).not.toEqual(expect.arrayContaining(theirs));
  expect(theirs).not.toEqual(expect.arrayContaining(mine));
  const copy = { id: nextId(), title: 'Copy' };
  story.names[copy.id] = copy.title;
  return device.shelf.keepBoth(id, copy);
}

const syncWith =
  (mishap) =>
  async (device, { pick }) => {
    let goodCalls = pick % 2;
    device.aroundRequest = (call) => (goodCalls-- > 0 ? call() : mishap(call));
    await device.sync().catch((error) => expect(error.code).toBe('common.offline'));
    device.aroundRequest = (call) => call();
  };

// Each does something on one device, and notes in the story what must hold in the end.
const ACTIONS = {
  create: [
    2,
    async (device, _, story) => (story.names[await createBlank(device, nextId())] = 'Fox'),
  ],
  draw: [
    14,
    onPattern((device, id, step, story) => {
      story.pegs.add(step);
      return placeBead(device, id, step);
    }),
  ],
  rename: [
    4,
    onPattern((device, id, step, story) =>
      change(device, id, { title: (story.names[id] = `Fox ${step}`) }),
    ),
  ],
  remove: [
    2,
    onPattern((device, id, _step, story) => {
      for (const peg of filledPegs(device.patterns()[id])) story.pegs.delete(peg);
      story.deleted.add(id);
      return device.shelf.remove(id);
    }),
  ],
  settle: [3, withOne(conflictsOf, keepBoth)],
  newInventory: [
    1,
    async (device, _, story) => (story.names[await device.stockroom.create('Box')] = 'Box'),
  ],
  renameInventory: [
    2,
    onInventory((device, id, step, story) =>
      device.stockroom.rename(id, (story.names[id] = `Box ${step}`)),
    ),
  ],
  moveStock: [
    8,
    onInventory(async ({ stockroom }, id, step, story) => {
      if (step % 40 === 0) return story.deleted.add(id) && stockroom.remove(id);
      const entryId = await (step % 2
        ? stockroom.add(id, [{ bead: BEAD, delta: step }])
        : stockroom.deduct(id, [{ bead: BEAD, delta: -step }], { id, title: 'Fox' }));
      return (story.entries[id] ??= []).push(entryId);
    }),
  ],
  sync: [10, (device) => device.sync()],
  loseRequest: [3, syncWith(dropRequest)],
  loseReply: [8, syncWith(dropReply)],
  kill: [5, (device, { pick }) => syncUntilKilled(device, pick % 6)],
};

const move = fc.record({
  action: fc.oneof(
    ...Object.entries(ACTIONS).map(([name, [weight]]) => ({
      weight,
      arbitrary: fc.constant(name),
    })),
  ),
  device: fc.nat(CLOCK_ERRORS.length - 1),
  pick: fc.nat(59),
});

// Chance alone seldom lets one device build on a change whose reply another never got.
const relay = fc
  .tuple(move, fc.constantFrom('draw', 'rename'))
  .map(([{ device, pick }, action]) => {
    const on = (offset) => (name) => ({
      action: name,
      device: (device + offset) % CLOCK_ERRORS.length,
      pick: pick * 2,
    });
    return [...['sync', action, 'loseReply'].map(on(0)), ...['sync', action, 'sync'].map(on(1))];
  });

const moves = fc
  .array(fc.oneof({ weight: 9, arbitrary: move }, { weight: 1, arbitrary: relay }), {
    minLength: MOVES,
    maxLength: MOVES,
  })
  .map((list) => list.flat());

async function contentsOf(device) {
  const contents = {};
  for (const { updatedAt, ...pattern } of Object.values(device.patterns())) {
    contents[pattern.id] = { ...pattern, name: pattern.title };
    expect(device.stateOf(pattern.id)).toBe('synced');
  }
  for (const { id, fields, counts } of device.stockroom.list()) {
    const entries = idsOf(await device.stockroom.readLog(id)).sort();
    contents[id] = { ...fields, count: counts[BEAD] ?? 0, entries };
  }
  expect(device.stockroom.countUnsent()).toBe(0);
  return contents;
}

function expectStoryHolds(contents, story) {
  const pegs = Object.values(contents)
    .filter(({ packedCells }) => packedCells)
    .flatMap(filledPegs);
  expect(pegs).toEqual(expect.arrayContaining([...story.pegs]));
  expect(Object.keys(story.names)).toEqual(expect.arrayContaining(Object.keys(contents)));
  for (const [id, name] of Object.entries(story.names)) {
    if (!story.deleted.has(id)) expect(contents[id].name).toBe(name);
    if (!contents[id]?.entries) continue;
    expect(story.deleted).not.toContain(id);
    expect(contents[id].entries).toEqual((story.entries[id] ?? []).sort());
    expect(contents[id].count).toBeGreaterThanOrEqual(0);
  }
}

test.each([1, 2, 3, 4, 5, 6])(
  'all devices converge and no edit vanishes (seed %i)',
  async (seed) => {
    const user = await server.makeUser();
    const start = (error) =>
      startDevice({ apiUrl: server.url, user, now: () => server.clock.now().getTime() + error });
    const devices = await Promise.all(CLOCK_ERRORS.map(start));
    const story = { pegs: new Set(), deleted: new Set(), names: {}, entries: {} };

    const [script] = fc.sample(moves, { seed, numRuns: 1, unbiased: true });
    for (const [index, { action, device, pick }] of script.entries()) {
      server.clock.advance({ minutes: 1 });
      await ACTIONS[action][1](devices[device], { pick, step: index + 1 }, story);
    }

    for (const device of [...devices, ...devices]) {
      await device.sync();
      for (const id of conflictsOf(device)) await keepBoth(device, id, 0, story);
      await device.sync();
    }
    const newcomer = await start(0);
    await newcomer.sync();
    const contents = await contentsOf(newcomer);
    for (const device of devices)
      expect(await contentsOf(await device.restart())).toEqual(contents);
    expectStoryHolds(contents, story);
  },
);
