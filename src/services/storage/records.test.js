import { memoryStorage } from '../../../test/support/memoryDevice.js';
import { openRecords } from './records.js';
import { setAsideRecords } from './setAside.js';

let storage;
const open = (options) => openRecords({ kind: 'note', owner: 'ann', storage, ...options });

beforeEach(() => {
  storage = memoryStorage();
  setAsideRecords.setState({ count: 0 });
});

test('one owner never sees another’s records', async () => {
  await open().write('a', { text: 'mine' });
  expect(await open({ owner: 'anna' }).readAll()).toEqual([]);
  expect(await open().readAll()).toEqual([['a', { text: 'mine' }]]);
});

test('an older record passes through every migration in turn', async () => {
  await open().write('a', [1]);
  const migrations = { 1: (data) => [...data, 2], 2: (data) => [...data, 3] };
  expect(await open({ version: 3, migrations }).read('a')).toEqual([1, 2, 3]);
});

test.each([
  ['broken', '{"version":1,"da'],
  ['from a later release', '{"version":2,"data":{"text":"x"}}'],
  ['of the wrong shape', '{"version":1,"data":{}}'],
])('a record that is %s is reported, and outlives a later save', async (_name, text) => {
  storage.values.set('ann/note/a', text);
  const records = open({ isValid: (data) => 'text' in data });
  expect(await records.read('a')).toBeUndefined();
  await records.write('a', { text: 'new' });
  expect([...storage.values.values()]).toContain(text);
  expect(setAsideRecords.getState().count).toBe(1);
});

test('a record that Android could not read back is refused, and the old one stays', async () => {
  await open().write('a', 'small');
  await expect(open().write('a', '豆'.repeat(700_000))).rejects.toThrow('common.saveFailed');
  expect(await open().read('a')).toBe('small');
});
