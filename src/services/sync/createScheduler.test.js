// When sync runs: after changes, by polling, and with backoff.
import { createScheduler } from './createScheduler.js';

let round, session, scheduler, isOnline;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  round = jest.fn(async () => {});
  session = new AbortController();
  isOnline = true;
  scheduler = createScheduler({
    round,
    mayRun: () => isOnline,
    onState: () => {},
    signal: session.signal,
  });
});

afterEach(() => jest.restoreAllMocks());

async function roundsAfter(ms) {
  await jest.advanceTimersByTimeAsync(ms);
  return round.mock.calls.length;
}

test('a burst of changes makes one round, and the next comes half a minute later', async () => {
  scheduler.noteChange();
  expect(await roundsAfter(500)).toBe(0);
  scheduler.noteChange();
  expect(await roundsAfter(300)).toBe(1);
  expect(await roundsAfter(29_999)).toBe(1);
  expect(await roundsAfter(1)).toBe(2);
});

test('a change made during a round is sent straight after it', async () => {
  scheduler.runNow();
  scheduler.noteChange();
  expect(await roundsAfter(800)).toBe(2);
});

test('a round that leaves work is followed by another', async () => {
  round.mockResolvedValueOnce(true);
  scheduler.runNow();
  expect(await roundsAfter(10_000)).toBe(2);
});

test('failures back off from two seconds to five minutes, until a success', async () => {
  const waits = [];
  round.mockRejectedValue(new Error('offline'));
  await scheduler.runNow();
  for (let attempt = 0; attempt < 11; attempt++) {
    if (attempt === 9) round.mockResolvedValue();
    const start = Date.now();
    await jest.advanceTimersToNextTimerAsync();
    waits.push((Date.now() - start) / 1000);
  }
  expect(waits).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300, 30]);
});

test('rounds never overlap: those asked for meanwhile share the next', async () => {
  const failure = new Error('offline');
  round.mockRejectedValueOnce(failure);
  const asked = [scheduler.runNow(), scheduler.runNow(), scheduler.runNow()];
  expect(round).toHaveBeenCalledTimes(1);
  expect(await Promise.all(asked)).toEqual([failure, null, null]);
  expect(round).toHaveBeenCalledTimes(2);
});

test('nothing runs unasked while offline', async () => {
  isOnline = false;
  scheduler.noteChange();
  expect(await roundsAfter(600_000)).toBe(0);
});

test('nothing runs once the session has ended', async () => {
  scheduler.runNow();
  session.abort();
  expect(await roundsAfter(600_000)).toBe(1);
  expect(jest.getTimerCount()).toBe(0);
});
