// One device moves a pattern's beads while another, unsynced, changes the underlay.
import { flipPattern } from '../../../core/pattern/orient.js';
import { packCells } from '../../../core/pattern/packCells.js';
import { resizePattern, shiftPattern } from '../../../core/pattern/reframe.js';
import { fromSnapshot } from '../../../core/share/snapshot.js';
import { alignedUnderlay } from '../../../core/underlay/place.js';
import { startDevice } from '../../../test/support/syncDevice.js';
import { plainPicture, setUpTestServer } from '../support/testServer.js';
import { change, createBlank, dropReply, placeBead } from './mishaps.js';

const MOVES = {
  resize: (pattern) => resizePattern(pattern, { width: 30, height: 30, anchor: { x: 1, y: 1 } }),
  flip: (pattern) => flipPattern(pattern, 'leftRight'),
  shift: (pattern) => shiftPattern(pattern, 3, 0),
};

const server = setUpTestServer();
let mover, tracer, fox;

async function trace(file) {
  await tracer.files.write(file, await plainPicture().png().toBuffer());
  await change(tracer, fox, { underlay: alignedUnderlay(file, tracer.patterns()[fox]) });
}

function moveBeads(move) {
  const stored = mover.patterns()[fox];
  const { width, height, cells, underlay } = MOVES[move]({
    ...stored,
    ...fromSnapshot(stored),
    underlay: stored.underlay,
  });
  return change(mover, fox, { width, height, underlay, packedCells: packCells(cells) });
}

const nudge = () =>
  change(tracer, fox, { underlay: { ...tracer.patterns()[fox].underlay, centerY: 4 } });

function lookOn(device) {
  const { packedCells, underlay } = device.patterns()[fox];
  return { packedCells, ...underlay, file: undefined };
}

async function expectBothToShow(look) {
  for (const device of [mover, tracer, mover]) await device.sync();
  for (const device of [mover, tracer]) {
    expect([device.stateOf(fox), lookOn(device)]).toEqual(['synced', look]);
  }
}

beforeEach(async () => {
  const user = await server.makeUser();
  mover = await startDevice({ apiUrl: server.url, user });
  tracer = await startDevice({ apiUrl: server.url, user });
  fox = await createBlank(tracer);
  await placeBead(tracer, fox, 1);
  await trace('picture-first');
  await tracer.sync();
  await mover.sync();
});

describe.each(Object.keys(MOVES))('a %s against a nudge', (move) => {
  test.each([
    ['first', 'keepMine'],
    ['first', 'keepTheirs'],
    ['second', 'keepMine'],
    ['second', 'keepTheirs'],
  ])(
    'that arrives %s is a conflict, and %s keeps beads and underlay together',
    async (order, choice) => {
      await moveBeads(move);
      await nudge();
      const [first, second] = order === 'first' ? [tracer, mover] : [mover, tracer];
      const kept = lookOn(choice === 'keepMine' ? second : first);
      await first.sync();
      await second.sync();
      expect(second.stateOf(fox)).toBe('conflict');
      await second.shelf[choice](fox);
      await expectBothToShow(kept);
    },
  );
});

test('a resize is not pulled in beneath a picture that is still to be uploaded', async () => {
  await moveBeads('resize');
  await mover.sync();
  await trace('picture-second');
  const traced = lookOn(tracer);
  await tracer.sync();
  expect([tracer.stateOf(fox), lookOn(tracer)]).toEqual(['conflict', traced]);
});

test('plain drawing and a nudge both hold', async () => {
  await placeBead(mover, fox, 2);
  await nudge();
  await expectBothToShow({ ...lookOn(mover), centerY: 4 });
});

test('a nudge whose reply was lost is no conflict with a resize that built on it', async () => {
  await nudge();
  tracer.aroundRequest = dropReply;
  await expect(tracer.sync()).rejects.toThrow('common.offline');
  tracer.aroundRequest = (call) => call();
  await mover.sync();
  await moveBeads('resize');
  await expectBothToShow(lookOn(mover));
});
