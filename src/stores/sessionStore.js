// Who is signed in. When the server refuses the token, the account stays, and its data with it.
import { create, useStore } from 'zustand';

import { accountApi } from '../services/api/accountApi.js';
import { credentials, currentToken, setToken } from '../services/api/credentials.js';
import { openQueriesOf } from '../services/api/keptQueries.js';
import { queryClient } from '../services/api/queryClient.js';
import { device } from '../services/device.js';
import { queueRevocation, sendRevocations } from '../services/revocations.js';
import { eraseOwner, openRecords } from '../services/storage/records.js';
import { offerUpload } from './localWork.js';
import { currentOwner, LOCAL_OWNER, onOwnerChange, switchOwner } from './ownerStore.js';

const KEY = 'account';

const openSessionRecords = () =>
  openRecords({ kind: 'session', isValid: (account) => typeof account.id === 'string' });

const useSession = create(() => ({ account: null }));

/** The account whose data is open, also while it waits to be signed in again. */
export const useAccount = () => useSession(({ account }) => account);

export const useToken = () => useStore(credentials, ({ token }) => token);

/** The signed-in user, or null. */
export function useUser() {
  const account = useAccount();
  return useToken() ? account : null;
}

export const currentUser = () => (currentToken() ? useSession.getState().account : null);

onOwnerChange(openQueriesOf);

/** Opens the last account's data, or the device's own. Awaited before the first screen. */
export async function restoreSession() {
  const account = (await openSessionRecords().read(KEY)) ?? null;
  // iOS keeps a token past an uninstall, and Android restores one that it cannot decrypt.
  const token = account && (await device.token.read().catch(() => null));
  useSession.setState({ account });
  await switchOwner(account?.id ?? LOCAL_OWNER);
  setToken(token);
}

// While the owner changes there is no token, so that nothing of one account is sent as another.
async function changeTo(account, token) {
  const owner = account?.id ?? LOCAL_OWNER;
  setToken(null);
  useSession.setState({ account });
  if (owner !== currentOwner()) await switchOwner(owner);
  setToken(token);
  await queryClient.cancelQueries();
  queryClient.invalidateQueries();
}

export async function startSession({ user, token }) {
  await device.token.remove();
  await openSessionRecords().write(KEY, user);
  await device.token.write(token);
  await offerUpload(user.id);
  await changeTo(user, token);
}

async function forgetSession() {
  await device.token.remove();
  await openSessionRecords().remove([KEY]);
  await changeTo(null, null);
}

export async function signOut() {
  const token = currentToken();
  if (token) await queueRevocation(token);
  await forgetSession();
  sendRevocations();
}

export async function deleteAccount() {
  const owner = currentOwner();
  await accountApi.remove();
  setToken(null);
  await forgetSession();
  await eraseOwner(owner);
}

async function keepAccount(account) {
  if (account.id !== currentUser()?.id) return;
  useSession.setState({ account });
  await openSessionRecords().write(KEY, account);
}

export const refreshAccount = async () => keepAccount(await accountApi.read());

export const updateAccount = async (changes) => keepAccount(await accountApi.update(changes));
