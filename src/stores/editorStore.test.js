// Editing sessions on real stores, over storage in memory: undo, autosave, kills and sync.
import fc from 'fast-check';
import { canRedo, canUndo } from '../../core/history/history.js';
import { TOOLS } from '../../core/tools/index.js';
import { anyEdit, stroke } from '../../test/support/edits.js';
import { memoryFiles, memoryStorage } from '../../test/support/memoryDevice.js';
import { anyPattern, fromSketch, patternOf, toSketch } from '../../test/support/sketch.js';
import { device, provideDevice } from '../services/device.js';
import { sweepPictures } from '../services/pictures/keptPictures.js';
import { takeOverPatterns } from '../services/sync/takeOverPatterns.js';
import { getOpenPattern, hasUnsavedEdits, openEditor, subscribeToEdits } from './editorStore.js';
import { LOCAL_OWNER, switchOwner } from './ownerStore.js';
import {
  createPattern,
  deletePattern,
  openPattern,
  patternShelfOf,
  updatePattern,
} from './patternStore.js';

/** Starts the app again on a copy of what storage held, as after a kill. */
async function restart(values = new Map(device.storage.values)) {
  const storage = memoryStorage();
  values.forEach((text, key) => storage.values.set(key, text));
  provideDevice({ storage });
  await switchOwner(LOCAL_OWNER);
}

async function openNew(pattern = patternOf(4, 2)) {
  await restart(new Map());
  const session = await openEditor(await createPattern({ ...pattern, title: 'Test' }));
  session.chooseColor(1);
  return session;
}

const stateOf = (session) => session.store.getState();
const onShow = (session) => toSketch(getOpenPattern(session.id)).join(' ');
const stored = (session) => toSketch(openPattern(session.id)).join(' ');
const tap = (session, x, y = 0) => stroke(session, [{ x, y }]);
const historyKeys = () => [...device.storage.values.keys()].filter((key) => /history/.test(key));

function contentOf(session) {
  const { width, height, paletteId, boardId, underlay, cells } = getOpenPattern(session.id);
  return JSON.stringify([width, height, paletteId, boardId, underlay, cells.join()]);
}

function travelAll(session, direction) {
  const visited = [contentOf(session)];
  while (session[direction]()) visited.push(contentOf(session));
  return visited;
}

async function storageAfterEachWrite(work) {
  const { values } = device.storage;
  const moments = [];
  for (const method of ['set', 'delete']) {
    values[method] = (...entry) => {
      Map.prototype[method].apply(values, entry);
      moments.push(new Map(values));
    };
  }
  await work();
  return [...moments];
}

beforeEach(() => {
  jest.useFakeTimers();
  provideDevice({ files: memoryFiles() });
});
afterEach(() => jest.useRealTimers());

describe('undo and redo', () => {
  test('any edits, all undone and all redone, retrace every state, across a save and reload', () =>
    fc.assert(
      fc.asyncProperty(
        anyPattern,
        fc.array(anyEdit, { minLength: 8, maxLength: 30 }),
        fc.nat(5),
        fc.boolean(),
        async (pattern, edits, undos, isKilled) => {
          const underlay = { file: 'picture-a', centerX: 2, centerY: 1.5, rotation: 10 };
          let session = await openNew({ ...pattern, underlay });
          const states = [contentOf(session)];
          for (const edit of edits) {
            await edit(session, () => {
              if (contentOf(session) !== states.at(-1)) states.push(contentOf(session));
            });
          }
          expect(travelAll(session, 'undo').reverse()).toEqual(states);
          expect(travelAll(session, 'redo')).toEqual(states);

          for (let i = 0; i < undos; i++) session.undo();
          const left = contentOf(session);
          await (isKilled ? session.save() : session.close());
          await restart();
          session = await openEditor(session.id);
          expect(contentOf(session)).toBe(left);
          travelAll(session, 'undo');
          expect(travelAll(session, 'redo')).toEqual(states);
        },
      ),
    ));

  test('a new stroke ends what could be redone', async () => {
    const session = await openNew();
    tap(session, 0);
    session.undo();
    tap(session, 1);
    expect([session.redo(), onShow(session)]).toEqual([false, '.1.. ....']);
  });

  test.each(Object.keys(TOOLS))('a cancelled %s changes nothing and keeps redo', async (toolId) => {
    const session = await openNew(fromSketch('22..', '....'));
    tap(session, 3, 1);
    session.undo();
    session.chooseTool(toolId);
    const before = stateOf(session);
    session.startStroke({ x: 0, y: 0 }, () => 5);
    session.moveStroke({ x: 1, y: 1 });
    session.cancelStroke();
    expect(stateOf(session)).toBe(before);
    expect([onShow(session), canRedo(before.history)]).toEqual(['22.. ....', true]);
  });

  test('10,000 steps survive a kill, and only closing trims them', async () => {
    let session = await openNew(patternOf(40, 40));
    for (let i = 0; i < 10_000; i++) {
      session.chooseColor(1 + (i % 7));
      stroke(
        session,
        [0, 39].map((y) => ({ x: i % 40, y })),
      );
    }
    await session.save();
    await restart();
    session = await openEditor(session.id);
    expect(stateOf(session).history).toMatchObject({ position: 10_000, length: 10_000 });
    const sizes = [...device.storage.values.values()].map((text) => text.length);
    expect(Math.max(...sizes)).toBeLessThan(50_000);

    await session.close();
    session = await openEditor(session.id);
    expect(stateOf(session).history.length).toBeGreaterThan(1000);
    expect(historyKeys()).toHaveLength(9);
  });
});

describe('the session', () => {
  test('a stroke under way reaches followers and holds off sync, with no change of state', async () => {
    const session = await openNew();
    const heard = [];
    const stopHearing = subscribeToEdits(session.id, (pattern) => heard.push(toSketch(pattern)[0]));
    const before = stateOf(session);
    session.startStroke({ x: 0, y: 0 });
    session.moveStroke({ x: 2, y: 0 });
    stopHearing();
    expect(heard).toEqual(['1...', '111.']);
    expect(stateOf(session)).toBe(before);
    expect(hasUnsavedEdits(session.id)).toBe(true);
  });

  test('a long press picks the bead that the stroke covered, and goes on drawing if none', async () => {
    const session = await openNew(fromSketch('2...'));
    for (const x of [0, 1]) {
      session.startStroke({ x, y: 0 });
      session.pickAt({ x, y: 0 });
      session.moveStroke({ x: x + 1, y: 0 });
      session.endStroke();
    }
    expect([onShow(session), stateOf(session).history.length]).toEqual(['222.', 1]);
  });

  test('a finger that rests on the end of its own line goes on drawing', async () => {
    const session = await openNew(fromSketch('1...'));
    session.startStroke({ x: 0, y: 0 });
    session.pickAt({ x: 0, y: 0 });
    session.moveStroke({ x: 2, y: 0 });
    session.endStroke();
    expect(onShow(session)).toBe('111.');
  });

  test('the legend keeps its order as the counts change', async () => {
    const session = await openNew(fromSketch('322..'));
    session.chooseColor(3);
    stroke(
      session,
      [2, 3].map((x) => ({ x, y: 0 })),
    );
    session.chooseColor(1);
    tap(session, 4);
    const entries = stateOf(session).legend.map(({ index, count }) => `${index}×${count}`);
    expect(entries).toEqual(['2×1', '3×3', '1×1']);
  });

  test('a fill erases only until a color is chosen', async () => {
    const session = await openNew(fromSketch('2232'));
    session.chooseTool('fill');
    session.store.setState({ erases: true });
    tap(session, 0);
    session.chooseColor(1);
    tap(session, 3);
    expect(onShow(session)).toBe('..31');
  });

  test('the eyedropper hands back to the last drawing tool', async () => {
    const session = await openNew(fromSketch('2...'));
    ['fill', 'eraser', 'eyedropper'].forEach(session.chooseTool);
    tap(session, 0);
    expect(stateOf(session)).toMatchObject({ toolId: 'fill', color: 2 });
  });
});

describe('autosave', () => {
  test('runs 5 s after the first edit, however many follow', async () => {
    const session = await openNew();
    tap(session, 0);
    await jest.advanceTimersByTimeAsync(4900);
    tap(session, 1);
    expect([stored(session), stateOf(session).saveState]).toEqual(['.... ....', 'saving']);
    await jest.advanceTimersByTimeAsync(101);
    expect([stored(session), stateOf(session).saveState]).toEqual(['11.. ....', 'saved']);
  });

  test('that falls due during a stroke leaves that stroke out, and lets it go on', async () => {
    const session = await openNew();
    tap(session, 0);
    session.startStroke({ x: 2, y: 0 });
    await jest.advanceTimersByTimeAsync(5001);
    expect(stored(session)).toBe('1... ....');
    session.moveStroke({ x: 3, y: 0 });
    session.endStroke();
    await jest.advanceTimersByTimeAsync(5001);
    expect(stored(session)).toBe('1.11 ....');
  });

  function tapAndClose(session) {
    tap(session, 1);
    return session.close();
  }

  test.each([
    ['a stroke', (session) => tap(session, 1), '11.. ....'],
    ['a stroke and a close', tapAndClose, '11.. ....'],
    ['an undo', (session) => session.undo(), '.... ....'],
    ['sync', ({ id }) => updatePattern(id, { cells: new Uint16Array(8).fill(3) }), '3333 3333'],
  ])('that is overtaken by %s ends on the newest beads', async (_name, overtake, beads) => {
    const session = await openNew();
    tap(session, 0);
    await jest.advanceTimersByTimeAsync(5000);
    expect(stored(session)).toBe('.... ....');
    await overtake(session);
    await jest.advanceTimersByTimeAsync(5010);
    expect([stored(session), stateOf(session).saveState]).toEqual([beads, 'saved']);
  });

  test('does not date a pattern that ends as it began', async () => {
    const session = await openNew();
    const { updatedAt } = openPattern(session.id);
    tap(session, 0);
    session.undo();
    await jest.advanceTimersByTimeAsync(6000);
    await session.close();
    expect(openPattern(session.id).updatedAt).toBe(updatedAt);
  });

  test('a kill after any single write leaves a pattern with its own whole history', async () => {
    const session = await openNew();
    tap(session, 0);
    tap(session, 1);
    await session.save();
    session.undo();
    tap(session, 3);

    const found = new Set();
    for (const moment of await storageAfterEachWrite(session.save)) {
      await restart(moment);
      const reopened = await openEditor(session.id);
      const trail = [onShow(reopened)];
      while (reopened.undo()) trail.push(onShow(reopened));
      expect(trail.slice(1)).toEqual(['1... ....', '.... ....']);
      found.add(trail[0]);
    }
    expect([...found]).toEqual(['11.. ....', '1..1 ....']);
  });

  test('so does a kill while saving a step that leaves the beads alone', async () => {
    const session = await openNew();
    tap(session, 0);
    await session.save();
    session.edit('underlay', (pattern) => ({ ...pattern, underlay: { file: 'picture-a' } }));

    const found = new Set();
    for (const moment of await storageAfterEachWrite(session.save)) {
      await restart(moment);
      const { pattern, history } = stateOf(await openEditor(session.id));
      found.add(`${pattern.underlay?.file} at step ${history.position}`);
    }
    expect([...found]).toEqual(['undefined at step 1', 'picture-a at step 2']);
  });

  test('a full disk is shown, and nothing is lost once there is room', async () => {
    const session = await openNew();
    device.storage.failWrites = true;
    tap(session, 0);
    await jest.advanceTimersByTimeAsync(5001);
    expect(stateOf(session).saveState).toBe('failed');
    device.storage.failWrites = false;
    await jest.advanceTimersByTimeAsync(5001);
    expect(stateOf(session).saveState).toBe('saved');
    await restart();
    const reopened = await openEditor(session.id);
    expect([onShow(reopened), reopened.undo()]).toEqual(['1... ....', true]);
  });

  test('unsaved edits stay with their owner when another signs in', async () => {
    const session = await openNew();
    tap(session, 0);
    await switchOwner('someone-else');
    await session.close();
    expect([...device.storage.values].join()).not.toMatch(/someone-else\/(pattern|history)/);
    await switchOwner(LOCAL_OWNER);
    const reopened = await openEditor(session.id);
    expect([onShow(reopened), reopened.undo()]).toEqual(['1... ....', true]);
  });
});

describe('a pattern uploaded to an account keeps its undo', () => {
  const signIn = () => switchOwner('ann');
  const upload = async () =>
    takeOverPatterns(await patternShelfOf('ann'), await patternShelfOf(LOCAL_OWNER));

  test.each([
    ['while signing in', [upload, signIn]],
    ['later', [signIn, upload]],
  ])('%s', async (_when, steps) => {
    const session = await openNew();
    tap(session, 0);
    await session.save();
    for (const step of steps) await step();
    const reopened = await openEditor(session.id);
    expect([onShow(reopened), reopened.undo()]).toEqual(['1... ....', true]);
    expect(historyKeys().filter((key) => key.startsWith(LOCAL_OWNER))).toEqual([]);
  });
});

describe('a pattern changed elsewhere', () => {
  const { cells } = fromSketch('..33', '33..');

  test('while closed opens with no history', async () => {
    const session = await openNew();
    tap(session, 0);
    await session.close();
    await updatePattern(session.id, { cells });
    const reopened = await openEditor(session.id);
    expect([reopened.undo(), onShow(reopened), historyKeys()]).toEqual([false, '..33 33..', []]);
  });

  test('while open is shown at once, with no history, and is not saved back', async () => {
    const session = await openNew();
    tap(session, 0);
    await session.save();
    const written = updatePattern(session.id, { cells });
    expect([session.undo(), onShow(session)]).toEqual([false, '..33 33..']);
    expect(hasUnsavedEdits(session.id)).toBe(false);
    await Promise.all([written, session.close()]);
    expect(stored(session)).toBe('..33 33..');
  });

  test('only in its name or board keeps unsaved beads and their history', async () => {
    const session = await openNew();
    tap(session, 0);
    await updatePattern(session.id, { title: 'Fox', boardId: 'mini-52' });
    await session.save();
    expect(openPattern(session.id)).toMatchObject({ title: 'Fox', boardId: 'mini-52' });
    expect([stored(session), canUndo(stateOf(session).history)]).toEqual(['1... ....', true]);
  });

  test('by being deleted stays deleted, and its history goes at the next start', async () => {
    const session = await openNew();
    tap(session, 0);
    await deletePattern(session.id);
    await session.close();
    await restart();
    expect(historyKeys()).toEqual([]);
    await expect(openEditor(session.id)).rejects.toThrow('patterns.missing');
  });
});

test('a removed underlay is kept for undo, over a kill too, until the editor closes', async () => {
  await device.files.write('picture-a', new Uint8Array(1));
  let session = await openNew({ ...patternOf(4, 2), underlay: { file: 'picture-a' } });
  const filesAfterSweep = () => sweepPictures().then(device.files.list);
  session.edit('underlay', (pattern) => ({ ...pattern, underlay: null }));
  await session.save();
  await restart();
  expect(await filesAfterSweep()).toEqual(['picture-a']);
  session = await openEditor(session.id);
  await session.close();
  expect(await filesAfterSweep()).toEqual([]);
});
