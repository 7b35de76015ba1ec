import { settingsForEdits } from './colorEdits.js';

const swap = (index, replacement) => ({ kind: 'swapped', index, replacement });

test('swapping a swapped color moves the first one along', () => {
  expect(settingsForEdits([swap(1, 2), swap(2, 3)]).swaps).toEqual({ 1: 3, 2: 3 });
});

test('leaving out a swapped color leaves out the beads that showed as it', () => {
  expect(settingsForEdits([swap(1, 2), { kind: 'leftOut', index: 2 }]).leftOut).toEqual([2, 1]);
});

test('keeping a swapped color keeps the bead behind it', () => {
  expect(settingsForEdits([swap(1, 2), { kind: 'kept', index: 2 }]).kept).toEqual([1]);
});

test('a kept color that is then left out is no longer kept', () => {
  const edits = [
    { kind: 'kept', index: 5 },
    { kind: 'leftOut', index: 5 },
  ];
  expect(settingsForEdits(edits)).toEqual({ leftOut: [5], kept: [], swaps: {} });
});
