// Counts follow from the log, on every device alike.
import fc from 'fast-check';
import { history, replay, standingDeductions } from './ledger.js';

const X = 'MARD|2.6|H2';
const Y = 'MARD|2.6|H7';

const add = (amount, bead = X) => ({ reason: 'add', lines: [{ bead, delta: amount }] });
const deduct = (amount, bead = X) => ({
  reason: 'deduct',
  patternId: 'fox',
  lines: [{ bead, delta: -amount }],
});
const recount = (count, bead = X) => ({ reason: 'adjust', lines: [{ bead, count }] });
const undo = (place) => ({ reason: 'undo', undoes: `entry-${place}`, lines: [] });
const logOf = (...actions) =>
  actions.map((action, place) => ({ id: `entry-${place}`, seq: place, ...action }));
const countsAfter = (...actions) => replay(logOf(...actions)).counts;

test('check 3: a short colour goes to 0, and its shortfall is logged with the pattern', () => {
  const [step] = history(logOf(add(100), deduct(120)));
  expect(step.entry).toMatchObject({ reason: 'deduct', patternId: 'fox' });
  expect(step.moves).toMatchObject([{ bead: X, delta: -100, shortfall: 20, count: 0 }]);
});

test('taking a deduction back returns what was really taken, once', () => {
  expect(countsAfter(add(100), deduct(120), undo(1), undo(1), undo(2))).toEqual({ [X]: 100 });
});

test('two deductions of the same beads both count, and leave no debt', () => {
  expect(countsAfter(add(100), deduct(30), deduct(30))).toEqual({ [X]: 40 });
  expect(countsAfter(add(100), deduct(80), deduct(80), add(50))).toEqual({ [X]: 50 });
});

test('the same recount on two devices is not doubled', () => {
  expect(countsAfter(add(1000), recount(500), recount(500))).toEqual({ [X]: 500 });
});

test('deducting a bead that was never kept logs the shortfall and lists nothing', () => {
  expect(countsAfter(deduct(9))).toEqual({});
  expect(history(logOf(deduct(9)))[0].moves[0].shortfall).toBe(9);
});

test('taking an addition back also removes the rows that it made', () => {
  expect(countsAfter(add(5), add(7), add(9, Y), undo(1), undo(2))).toEqual({ [X]: 5 });
});

test('beads come back even to a row that was removed since', () => {
  expect(countsAfter(add(10), deduct(10), recount(null), undo(1))).toEqual({ [X]: 10 });
});

test('a deduction stands until it is taken back', () => {
  const log = logOf(add(100), deduct(10), deduct(10), undo(1));
  expect(standingDeductions(log, 'fox')).toEqual([log[2]]);
  expect(standingDeductions(log, 'whale')).toEqual([]);
});

describe('any log', () => {
  const bead = fc.constantFrom(X, Y);
  const amount = fc.integer({ min: 1, max: 200 });
  const action = fc.oneof(
    fc.tuple(amount, bead).map((args) => add(...args)),
    fc.tuple(amount, bead).map((args) => deduct(...args)),
    fc.tuple(fc.option(fc.nat(200)), bead).map((args) => recount(...args)),
    fc.nat(15).map(undo),
  );
  // Few distinct values of seq, as when devices write at the same moment.
  const anyLog = fc
    .array(fc.tuple(action, fc.nat(12)), { minLength: 10, maxLength: 40 })
    .map((pairs) => logOf(...pairs.map(([made, seq]) => ({ ...made, seq }))));

  test('never goes below 0, and explains every count', () => {
    fc.assert(
      fc.property(anyLog, bead, (log, key) => {
        let count = 0;
        for (const { moves } of history(log, key).reverse()) {
          count += moves[0].delta;
          expect(moves[0].count).toBe(count);
          expect(count).toBeGreaterThanOrEqual(0);
        }
        expect(replay(log).counts[key] ?? 0).toBe(count);
      }),
    );
  });

  test('gives the same counts in any order of arrival', () => {
    const shuffled = (log) => fc.shuffledSubarray(log, { minLength: log.length });
    fc.assert(
      fc.property(
        anyLog.chain((log) => fc.tuple(shuffled(log), shuffled(log))),
        ([one, other]) => expect(replay(one).counts).toEqual(replay(other).counts),
      ),
    );
  });
});
