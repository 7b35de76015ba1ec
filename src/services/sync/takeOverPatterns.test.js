// Moving signed-out patterns into an account.
import { samplePattern } from '../../../dev/samples/patterns.js';
import { toSnapshot } from '../../../core/share/snapshot.js';
import { syncStateOf } from '../../../core/sync/localChanges.js';
import { memoryStorage } from '../../../test/support/memoryDevice.js';
import { openPatternShelf } from '../storage/patternShelf.js';
import { takeOverPatterns } from './takeOverPatterns.js';

const frog = { ...toSnapshot(samplePattern('frog')), id: 'frog', title: 'Frog', underlay: null };
let storage, local, account;

const open = (owner) => openPatternShelf({ owner, storage, isSynced: owner !== 'local' });
const storedTitles = async (owner) => (await open(owner)).records().map(({ title }) => title);

beforeEach(async () => {
  jest.useFakeTimers();
  storage = memoryStorage();
  [local, account] = [await open('local'), await open('ann')];
  await local.save(frog);
});

test('they keep their ids, wait to be sent, and leave the signed-out list', async () => {
  await takeOverPatterns(account, local);
  expect(syncStateOf((await open('ann')).recordOf('frog'))).toBe('local');
  expect(await storedTitles('local')).toEqual([]);
});

test('with a full disk they stay where they were', async () => {
  storage.failWrites = true;
  await expect(takeOverPatterns(account, local)).rejects.toThrow('common.saveFailed');
  expect(await storedTitles('local')).toEqual(['Frog']);
});

test.each([
  ['Frog', ['Frog']],
  ['Toad', ['Toad', 'Frog']],
])('after a crash half way, with %s in the account, a repeat gives %j', async (title, titles) => {
  await account.save({ ...frog, title });
  await takeOverPatterns(account, local);
  expect(await storedTitles('ann')).toEqual(titles);
});
