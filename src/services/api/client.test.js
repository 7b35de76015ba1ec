// The API client: its time limit, its retry keys and what it makes of each failure.
import axios from 'axios';

import { api } from './client.js';
import { credentials, currentToken, setToken } from './credentials.js';

const request = jest.spyOn(axios, 'request');
const refusal = (status, data) => ({ response: { status, data } });
const sentKeys = () => request.mock.calls.map(([{ headers }]) => headers['Idempotency-Key']);
const untilAborted = ({ signal }) =>
  new Promise((_, reject) => signal.addEventListener('abort', () => reject(new Error('aborted'))));

beforeEach(() => {
  request.mockReset().mockResolvedValue({ status: 204 });
  setToken('first');
});
afterEach(() => jest.useRealTimers());

test('a call gives up after 15 s, as offline', async () => {
  jest.useFakeTimers();
  request.mockImplementation(untilAborted);
  const call = api.get('/health');
  jest.advanceTimersByTime(14_999);
  expect(request.mock.calls[0][0].signal.aborted).toBe(false);
  jest.advanceTimersByTime(1);
  await expect(call).rejects.toThrow('common.offline');
});

test.each([
  [
    refusal(400, { error: { code: 'common.tooLong', details: { max: 5 } } }),
    { code: 'common.tooLong', details: { max: 5 }, status: 400 },
  ],
  [refusal(502, '<html>Bad gateway</html>'), { code: 'account.serverFault' }],
  [new Error('Network Error'), { code: 'common.offline' }],
])('failure %# becomes a Problem', async (failure, problem) => {
  request.mockRejectedValue(failure);
  await expect(api.get('/account')).rejects.toMatchObject(problem);
});

test('only the repeat of an unanswered write keeps its key', async () => {
  const send = (text) => api.post('/messages', { text }).catch(() => {});
  request.mockRejectedValueOnce(new Error('lost')).mockRejectedValueOnce(refusal(504));
  for (const text of ['Hi', 'Hi', 'Hi', 'Hi']) await send(text);
  request.mockRejectedValueOnce(new Error('lost'));
  for (const text of ['Bye', 'Later']) await send(text);

  const keys = sentKeys();
  expect(keys.map((key) => keys.indexOf(key))).toEqual([0, 0, 0, 3, 4, 5]);
});

test('a 401 ends the session that it answers, and no later one', async () => {
  request.mockRejectedValue(refusal(401));
  const late = api.get('/account');
  setToken('second');
  await expect(late).rejects.toThrow('account.signedOut');
  expect(currentToken()).toBe('second');

  await expect(api.get('/account')).rejects.toThrow('account.signedOut');
  expect(credentials.getState()).toEqual({ token: null, wasRefused: true });
});
