// Making, checking and opening pattern snapshots.
import { fromSnapshot, readSnapshot, toSnapshot } from './snapshot.js';

const shared = {
  title: 'Fox',
  width: 3,
  height: 2,
  paletteId: 'mard-221',
  boardId: 'square-29',
  cells: Uint16Array.of(0, 1, 2, 221, 0, 7),
};
const snapshot = toSnapshot({ ...shared, id: 'mine', underlay: { file: 'family.png' } });

test('a snapshot opens as the same beads, without the id or the underlay', () => {
  expect(fromSnapshot(readSnapshot(snapshot))).toEqual(shared);
});

test('fields that a sender adds are dropped', () => {
  expect(readSnapshot({ ...snapshot, underlay: { file: 'family.png' } })).toEqual(snapshot);
});

test.each([
  [{ width: 4 }, 'patterns.unreadable'],
  [{ paletteId: 'unknown' }, 'patterns.unreadable'],
  [{ boardId: 'unknown' }, 'patterns.unreadable'],
  [{ packedCells: 7 }, 'patterns.unreadable'],
  [{ packedCells: 'A'.repeat(300_000) }, 'patterns.unreadable'],
  [{ title: ' ' }, 'common.required'],
  [{ title: 'x'.repeat(61) }, 'common.tooLong'],
])('a wrong field is refused (%#)', (wrong, code) => {
  expect(() => readSnapshot({ ...snapshot, ...wrong })).toThrow(code);
});
