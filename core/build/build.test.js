// Runs along the rows, and the plan of a build.
import fc from 'fast-check';
import { anyPattern, fromSketch, patternOf, toSketch } from '../../test/support/sketch.js';
import { beadsPlaced, nextBoard, nextStep, planBuild } from './plan.js';
import { nextRow, runNumbers, runsInRow } from './runs.js';

describe('runs', () => {
  const board = fromSketch('..11122.1.', '..........', '2222222222');
  const spell = (y, only) => runsInRow(board, y, only).map((run) => `${run.length}×${run.index}`);

  test('a row is spelled up to its last bead, and other colors are pegs to skip', () => {
    expect(spell(0, null)).toEqual(['2×0', '3×1', '2×2', '1×0', '1×1']);
    expect(spell(0, 1)).toEqual(['2×0', '3×1', '3×0', '1×1']);
    expect(spell(2, 1)).toEqual([]);
  });

  test('the middle bead of a run carries its length', () => {
    const numbered = (only) => toSketch({ ...board, cells: runNumbers(board, only) });
    expect(numbered(null)).toEqual(['...3.2....', '..........', '....10.....']);
    expect(numbered(1)).toEqual(['...3......', '..........', '..........']);
  });

  test('stepping passes over rows with nothing to place', () => {
    expect([nextRow(board, -1, 1, 2), nextRow(board, 0, 1, 2)]).toEqual([0, 2]);
    expect([nextRow(board, 2, -1, 2), nextRow(board, 0, 1, 1)]).toEqual([0, null]);
  });

  test('following the runs color by color builds the pattern', () => {
    fc.assert(
      fc.property(anyPattern, (pattern) => {
        const built = new Uint16Array(pattern.cells.length);
        for (const step of planBuild(pattern)[0].steps) {
          for (let y = 0; y < pattern.height; y++) {
            let peg = y * pattern.width;
            for (const { index, length } of runsInRow(pattern, y, step.index)) {
              if (index) built.fill(index, peg, peg + length);
              peg += length;
            }
          }
        }
        expect(built).toEqual(pattern.cells);
      }),
    );
  });
});

describe('the plan', () => {
  // Four boards: colors 1 and 2 on the first, 1 on the second, nothing on the third, 3 on the fourth.
  function large(edit = () => {}) {
    const pattern = patternOf(40, 30);
    pattern.cells.fill(1, 0, 40).fill(2, 40, 45).fill(3, 1199);
    edit(pattern.cells);
    return planBuild(pattern);
  }
  const keysOf = (...boards) => new Set(boards.flatMap(({ steps }) => steps.map(({ key }) => key)));
  const boards = large();

  test('each board has its own counts, which add up to the whole', () => {
    const counts = boards.map(({ steps }) => steps.map(({ count }) => count));
    expect(counts).toEqual([[29, 5], [11], [], [1]]);
    expect(beadsPlaced(boards, keysOf(boards[1]))).toEqual({ placed: 11, total: 46 });
  });

  test('the next step and board go round, past what is done or empty', () => {
    const [first, second, , fourth] = boards;
    expect(nextStep(first, new Set(), first.steps[1])).toBe(first.steps[0]);
    expect(nextBoard(boards, new Set(), second)).toBe(fourth);
    expect(nextBoard(boards, keysOf(first), fourth)).toBe(second);
    expect(nextBoard(boards, keysOf(...boards))).toBeUndefined();
  });

  test('moving one bead unticks that color on that board and nothing else', () => {
    const edited = large((cells) => cells.set([0, 2], 44));
    expect(beadsPlaced(edited, keysOf(...boards))).toEqual({ placed: 41, total: 46 });
  });
});
