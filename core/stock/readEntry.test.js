// What a device may send as a log entry or a field.
import fc from 'fast-check';
import { Problem } from '../Problem.js';
import { readField } from './fields.js';
import { readEntry } from './readEntry.js';

const id = '0b0e4a52-6f0e-4c0b-9a55-3d1f6f1d2c11';
const bead = 'MARD|2.6|H2';
const entry = { id, inventoryId: id, seq: 1, at: 1, reason: 'add', lines: [{ bead, delta: 5 }] };
const field = { inventoryId: id, name: `low:${bead}`, value: 5, changedAt: 1 };

test('only known properties are kept', () => {
  expect(readEntry({ ...entry, undoes: id, lines: [{ bead, delta: 5, x: 1 }] })).toEqual(entry);
  expect(readField({ ...field, x: 1 })).toEqual(field);
});

test('an adjustment needs a reason', () => {
  const adjustment = { ...entry, reason: 'adjust', lines: [{ bead, count: 0 }] };
  expect(() => readEntry({ ...adjustment, note: ' ' })).toThrow('inventory.reasonRequired');
  expect(readEntry({ ...adjustment, note: ' Spilt ' }).note).toBe('Spilt');
});

test.each([
  { lines: [] },
  { lines: [{ bead, delta: -5 }] },
  { lines: [{ bead, delta: 1e18 }] },
  { lines: [{ bead: 'MARD|5|H2', delta: 5 }] },
  { lines: [...entry.lines, ...entry.lines] },
  { reason: 'deduct', lines: [{ bead, delta: -5 }] },
  { reason: 'undo', undoes: id },
  { at: 1e300 },
])('an entry with %j is refused', (change) => {
  expect(() => readEntry({ ...entry, ...change })).toThrow('inventory.unreadable');
});

test.each([{ name: '__proto__' }, { name: 'low:x' }, { value: -1 }, { name: 'deleted' }])(
  'a field with %j is refused',
  (change) => expect(() => readField({ ...field, ...change })).toThrow('inventory.unreadable'),
);

test.each([
  [readEntry, entry],
  [readField, field],
])('%p refuses any other JSON with a Problem', (read, good) => {
  fc.assert(
    fc.property(fc.constantFrom(...Object.keys(good)), fc.object(), (name, value) => {
      expect(() => read({ ...good, [name]: value })).toThrow(Problem);
      expect(() => read({ ...good, [name]: [value] })).toThrow(Problem);
    }),
  );
});
