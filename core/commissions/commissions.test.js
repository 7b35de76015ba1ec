// The table of moves, calendar days and the fields' rules.
import fc from 'fast-check';

import { addDays, earliestToday, localDay, monthStart, noonOf, weeksOf } from './days.js';
import { readDeadline, readRealName } from './fields.js';
import { HELD_STATUSES, mayMove, roleOf, STATUSES } from './states.js';

const movesOf = (role) =>
  STATUSES.flatMap((from) =>
    STATUSES.filter((to) => mayMove(from, to, role)).map((to) => `${from} > ${to}`),
  );

test('only Alipay marks paid, only an operator ends a dispute, and a visitor moves nothing', () => {
  expect(movesOf('system')).toEqual(['awarded > paid', 'shipped > completed']);
  expect(movesOf('operator')).toEqual(['disputed > completed', 'disputed > cancelled']);
  expect(movesOf('visitor')).toEqual([]);
  const partyMoves = [...movesOf('client'), ...movesOf('maker')];
  expect(partyMoves.filter((move) => /^disputed|> paid/.test(move))).toEqual([]);
});

test('held money can be disputed by either party, cancelled by neither, and never taken by the maker', () => {
  for (const status of HELD_STATUSES) {
    for (const role of ['client', 'maker']) {
      expect(mayMove(status, 'cancelled', role)).toBe(false);
      expect(mayMove(status, 'disputed', role)).toBe(status !== 'disputed');
    }
    expect(mayMove(status, 'completed', 'maker')).toBe(false);
  }
});

test('an operator is only a client in their own commission', () => {
  expect(roleOf({ clientId: 'a', makerId: null }, { id: 'a', isOperator: true })).toBe('client');
});

test("a month's weeks hold each of its days once, under its weekday", () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 3000 }), (offset) => {
      const day = addDays('2026-01-01', offset);
      const cells = weeksOf(day).flat();
      const days = cells.filter(Boolean);
      expect(days).toEqual(days.map((_, index) => addDays(monthStart(day), index)));
      expect(addDays(days.at(-1), 1)).toBe(monthStart(day, 1));
      expect((cells.indexOf(day) + 1) % 7).toBe(noonOf(day).getDay());
      expect(localDay(noonOf(day))).toBe(day);
    }),
  );
});

test('a deadline of today holds until the day has ended everywhere', () => {
  expect(earliestToday(new Date('2027-03-02T11:59:00Z'))).toBe('2027-03-01');
  expect(earliestToday(new Date('2027-03-02T12:00:00Z'))).toBe('2027-03-02');
});

test.each([
  ['2027-02-28', 'commissions.deadlinePassed'],
  ['2027-04-31', 'commissions.badDeadline'],
  ['2027-13-01', 'commissions.badDeadline'],
  ['2029-01-01', 'commissions.badDeadline'],
  ['', 'commissions.badDeadline'],
])('on 1 March 2027, a deadline of %p is refused', (day, code) =>
  expect(() => readDeadline(day, '2027-03-01')).toThrow(code),
);

test.each([
  [' 王 小\u3000明', '王小明'],
  ['Ann   Lin ', 'Ann Lin'],
])('the real name %p goes to Alipay as %p', (typed, name) => {
  expect(readRealName(typed)).toBe(name);
});
