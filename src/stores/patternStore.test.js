import { memoryFiles, memoryStorage } from '../../test/support/memoryDevice.js';
import { device, provideDevice } from '../services/device.js';
import { keepPictureBytes, sweepPictures } from '../services/pictures/keptPictures.js';
import { LOCAL_OWNER, switchOwner } from './ownerStore.js';
import {
  createPattern,
  deletePattern,
  openPattern,
  updatePattern,
  usePatterns,
} from './patternStore.js';

const restart = () => switchOwner(LOCAL_OWNER);
const titles = () => Object.values(usePatterns.getState().patterns).map(({ title }) => title);

// As hard to pack as a dithered photo in 24 colors.
function noisyPattern(fields) {
  let seed = 1;
  const cells = Uint16Array.from(
    { length: 58 * 58 },
    () => ((seed = (seed * 48271) % 2147483647) % 24) + 1,
  );
  return {
    title: 'Fox',
    width: 58,
    height: 58,
    paletteId: 'mard-221',
    source: 'photo',
    cells,
    ...fields,
  };
}

beforeEach(async () => {
  jest.useFakeTimers();
  provideDevice({ storage: memoryStorage({ capacity: 6_000_000 }), files: memoryFiles() });
  await restart();
});
afterEach(() => jest.useRealTimers());

test('500 patterns fit Android’s default 6 MB and are there after a restart', async () => {
  const pattern = noisyPattern();
  let id;
  for (let made = 0; made < 500; made++) id = await createPattern(pattern);
  await restart();
  expect(titles()).toHaveLength(500);
  expect(openPattern(id).cells).toEqual(pattern.cells);
});

test('a failed save is shown, and retried until it lands', async () => {
  const id = await createPattern(noisyPattern());
  device.storage.failWrites = true;
  expect(await updatePattern(id, { title: 'Vixen' })).toBe(false);
  expect(usePatterns.getState().saveFailed).toBe(true);

  device.storage.failWrites = false;
  await jest.advanceTimersByTimeAsync(5000);
  expect(usePatterns.getState().saveFailed).toBe(false);
  expect(device.storage.values.get(`local/pattern/${id}`)).toContain('Vixen');
});

test('a deletion can be undone', async () => {
  const restore = await deletePattern(await createPattern(noisyPattern()));
  expect(titles()).toEqual([]);
  await restore();
  await restart();
  expect(titles()).toEqual(['Fox']);
});

test('an underlay’s file stays until no pattern of any account uses it', async () => {
  const underlay = { file: await keepPictureBytes(Uint8Array.of(1)) };
  const ids = [
    await createPattern(noisyPattern({ underlay })),
    await createPattern(noisyPattern({ underlay })),
  ];
  const filesAfterSweep = async () => {
    jest.advanceTimersByTime(60_000);
    await sweepPictures();
    return device.files.list();
  };
  await deletePattern(ids[0]);
  await switchOwner('someone-else');
  expect(await filesAfterSweep()).toEqual([underlay.file]);
  await restart();
  await deletePattern(ids[1]);
  expect(await filesAfterSweep()).toEqual([]);
});
