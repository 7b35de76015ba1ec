// Sessions on the device: where the token lives, and that accounts never see each other's things.
import * as SecureStore from 'expo-secure-store';

import { THEME_IDS } from '../../core/account/profile.js';
import { memoryFiles, memoryStorage } from '../../test/support/memoryDevice.js';
import { token } from '../device/token.js';
import { accountApi } from '../services/api/accountApi.js';
import { currentToken, refuseToken, setToken } from '../services/api/credentials.js';
import { queryClient } from '../services/api/queryClient.js';
import { provideDevice } from '../services/device.js';
import { sendRevocations } from '../services/revocations.js';
import { THEMES } from '../theme/themes.js';
import { queueFeedback, sendQueuedFeedback } from './feedbackQueue.js';
import { currentOwner } from './ownerStore.js';
import {
  currentUser,
  deleteAccount,
  restoreSession,
  signOut,
  startSession,
} from './sessionStore.js';

jest.mock('../services/api/accountApi.js');
jest.mock('expo-secure-store', () => {
  const kept = new Map();
  return {
    getItemAsync: jest.fn(async (key) => kept.get(key) ?? null),
    setItemAsync: async (key, value) => void kept.set(key, value),
    deleteItemAsync: async (key) => void kept.delete(key),
  };
});
jest.useFakeTimers();

const storage = memoryStorage();
const signInAs = (id) => startSession({ user: { id }, token: `secret-of-${id}` });
const stored = () => JSON.stringify([...storage.values]);

async function see(queryKey, data) {
  queryClient.setQueryData(queryKey, data);
  await jest.advanceTimersByTimeAsync(1000);
}

function restart() {
  setToken(null);
  return restoreSession();
}

beforeEach(async () => {
  storage.values.clear();
  provideDevice({ storage, files: memoryFiles(), token });
  for (const call of Object.values(accountApi)) call.mockReset().mockResolvedValue(null);
  await restart();
});

test('a session outlives a restart, with its token only in the secure store', async () => {
  await signInAs('ann');
  await restart();
  expect([currentOwner(), currentToken()]).toEqual(['ann', 'secret-of-ann']);
  expect(stored()).not.toContain('secret');
  expect(SecureStore.getItemAsync.mock.lastCall[0]).toMatch(/^[\w.-]+$/);
});

test('a token left by an earlier install signs nobody in', async () => {
  await signInAs('ann');
  storage.values.clear();
  await restart();
  expect([currentOwner(), currentToken()]).toEqual(['local', null]);
});

test("a refused or unreadable token leaves the account's data open", async () => {
  await signInAs('ann');
  refuseToken(currentToken());
  expect([currentOwner(), currentUser()]).toEqual(['ann', null]);

  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('Could not decrypt'));
  await restart();
  expect([currentOwner(), currentUser()]).toEqual(['ann', null]);
});

test('what one account saw is kept for it alone, until it is deleted', async () => {
  await signInAs('ann');
  await see(['orders'], 'a present');
  await signOut();
  await signInAs('bob');
  expect(queryClient.getQueryData(['orders'])).toBeUndefined();

  await signInAs('ann');
  expect(queryClient.getQueryData(['orders'])).toBe('a present');
  await deleteAccount();
  await jest.advanceTimersByTimeAsync(1000);
  expect(stored()).not.toMatch(/ann|a present/);
});

test.each([
  ['revokes it', () => Promise.resolve(null)],
  ['no longer knows it', () => Promise.reject({ status: 401 })],
])(
  'a session ended offline is reported, past a restart, until the server %s',
  async (_, answer) => {
    await signInAs('ann');
    accountApi.signOut.mockImplementation(answer).mockRejectedValueOnce(new Error('offline'));
    await signOut();
    await restart();
    expect(currentToken()).toBeNull();
    expect(stored()).not.toContain('secret');

    await sendRevocations();
    await sendRevocations();
    expect(accountApi.signOut.mock.calls).toEqual([['secret-of-ann'], ['secret-of-ann']]);
  },
);

test('the newest answers are the ones kept when not all fit', async () => {
  const names = ['old', 'newer', 'newest'];
  for (const name of names) await see([name], 'x'.repeat(200_000));
  await restart();
  expect(names.filter((name) => queryClient.getQueryData([name]))).toEqual(['newer', 'newest']);
});

test("feedback waits until it is sent, and never goes under another account's name", async () => {
  await signInAs('ann');
  await queueFeedback('More greens', '1.0.0');
  accountApi.sendFeedback.mockRejectedValueOnce(new Error('offline'));
  expect(await sendQueuedFeedback()).toBe(false);

  await signInAs('bob');
  expect(await sendQueuedFeedback()).toBe(true);
  await sendQueuedFeedback();
  const [[feedback]] = accountApi.sendFeedback.mock.calls;
  expect(accountApi.sendFeedback.mock.calls).toEqual([
    [feedback, 'secret-of-ann'],
    [feedback, null],
  ]);
});

test("an account can hold each of the app's themes", () => {
  expect(THEME_IDS).toEqual(Object.keys(THEMES));
});
