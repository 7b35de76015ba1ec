// Packed steps, and the paged list that holds them.
import fc from 'fast-check';
import { anyPattern, patternOf } from '../../test/support/sketch.js';
import { countColors } from '../pattern/countColors.js';
import { countsOf, updateLegend } from '../pattern/liveLegend.js';
import { fingerprint } from './fingerprint.js';
import { addStep, EMPTY_HISTORY, filesInHistory, stepAt, trimHistory } from './history.js';
import { packStep, redoStep, stepName, undoStep } from './steps.js';

const stepBetween = (name, before, after) => packStep(name, before, after, countsOf([]));
const countsIn = ({ cells }) => countsOf(countColors(cells));
const withCells = (pattern, cellAt) => ({
  ...pattern,
  cells: pattern.cells.map((_, i) => cellAt(i)),
});
const withUnderlay = (file) => ({ ...patternOf(1, 1), underlay: { file, opacity: 50 } });
const stepOfSize = (name, characters) => `${name}:${'A'.repeat(characters)}:`;
const stepsOf = (history) => Array.from({ length: history.length }, (_, i) => stepAt(history, i));

describe('a step', () => {
  test('leads from any pattern to any other and back, keeping count of the beads', () => {
    fc.assert(
      fc.property(anyPattern, anyPattern, (before, other) => {
        const after = { ...other, underlay: { file: 'a:b.png', opacity: 35 } };
        const counts = countsIn(before);
        const expectCountsOf = ({ cells }) =>
          expect(updateLegend([], counts)).toEqual(countColors(cells));
        const step = packStep('resize', before, after, counts);
        expect(stepName(step)).toBe('resize');
        expectCountsOf(after);
        expect(undoStep(after, step, counts)).toEqual(before);
        expectCountsOf(before);
        expect(redoStep(before, step, counts)).toEqual(after);
        expectCountsOf(after);
      }),
    );
  });

  test('is none when nothing changed', () => {
    const reordered = { ...patternOf(1, 1), underlay: { opacity: 50, file: 'a' } };
    expect(stepBetween('underlay', withUnderlay('a'), reordered)).toBeNull();
  });

  test('takes a few bytes for a whole-board fill', () => {
    const blank = patternOf(200, 200);
    const filled = withCells(blank, () => 7);
    expect(stepBetween('fill', blank, filled).length).toBeLessThan(20);
  });

  test.each([
    ['every cell differs', (i) => 256 + (i % 35)],
    ['every other cell changes', (i) => (i % 2) * 291],
    ['the spans just need a long header', (i) => (i % 129 ? 256 + (i % 35) : 0)],
  ])('stays far below 2 MB on the largest board when %s', (_name, cellAt) => {
    const blank = patternOf(200, 400);
    const after = withCells(blank, cellAt);
    const step = stepBetween('trace', blank, after);
    expect(step.length).toBeLessThan(450_000);
    expect(redoStep(blank, step, countsIn(blank)).cells.join()).toBe(after.cells.join());
  });
});

describe('the history', () => {
  test('behaves as a plain list', () => {
    const anyMove = fc.record({ undos: fc.nat(3), characters: fc.constantFrom(8, 9000, 40_000) });
    fc.assert(
      fc.property(fc.array(anyMove, { maxLength: 40, size: 'max' }), (moves) => {
        let history = EMPTY_HISTORY;
        let list = [];
        moves.forEach(({ undos, characters }, move) => {
          const position = move % 4 ? list.length : Math.max(0, list.length - undos);
          const step = stepOfSize(move, characters);
          list = [...list.slice(0, position), step];
          history = addStep({ ...history, position }, step);
        });
        expect(stepsOf(history)).toEqual(list);
      }),
    );
  });

  test.each([0, 3, 20, 40])('trimmed at step %i keeps the steps on both sides', (position) => {
    const steps = Array.from({ length: 40 }, (_, i) => stepOfSize(i, 30_000));
    const trimmed = trimHistory({ ...steps.reduce(addStep, EMPTY_HISTORY), position });
    const first = Math.max(0, position - 8);
    expect(stepsOf(trimmed)).toEqual(steps.slice(first, position + 8));
    expect(trimmed.position).toBe(position - first);
  });

  test('names the pictures that its steps can bring back, and no others', () => {
    const [blank, a, b] = [patternOf(1, 1), withUnderlay('a.png'), withUnderlay('b.png')];
    const steps = [stepBetween('underlay', blank, a), stepBetween('underlay', a, b)];
    const history = steps.reduce(addStep, EMPTY_HISTORY);
    expect(filesInHistory(history)).toEqual(['a.png', 'b.png']);
    const branched = addStep({ ...history, position: 1 }, stepBetween('underlay', a, blank));
    expect(filesInHistory(branched)).toEqual(['a.png']);
  });

  test('once trimmed, needs no picture but the one in use', () => {
    const [a, b, c] = ['a.png', 'b.png', 'c.png'].map(withUnderlay);
    const faded = { ...b, underlay: { ...b.underlay, opacity: 10 } };
    const kept = [stepOfSize('fill', 8), stepBetween('underlay', b, faded), stepOfSize('line', 8)];
    const steps = [stepBetween('underlay', a, b), ...kept, stepBetween('underlay', faded, c)];
    const history = [stepOfSize('pencil', 8), ...steps].reduce(addStep, EMPTY_HISTORY);
    const trimmed = trimHistory({ ...history, position: 4 }, 'b.png');
    expect([stepsOf(trimmed), trimmed.position]).toEqual([kept, 2]);
    expect(filesInHistory(trimmed)).toEqual(['b.png']);
    expect(trimHistory(history, 'c.png')).toEqual(EMPTY_HISTORY);
  });
});

test('the fingerprint tells patterns apart by content alone', () => {
  const blank = patternOf(6, 4);
  const oneBead = [...blank.cells.keys()].map((at) => withCells(blank, (i) => Number(i === at)));
  const others = [patternOf(4, 6), { ...blank, paletteId: 'coco' }];
  const patterns = [blank, ...oneBead, ...others];
  expect(new Set(patterns.map(fingerprint)).size).toBe(patterns.length);
  expect(fingerprint({ ...blank, title: 'Renamed' })).toBe(fingerprint(blank));
});
