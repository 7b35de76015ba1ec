// Feedback waits on the device until the server has it.
import { v4 as uuid } from 'uuid';

import { accountApi } from '../services/api/accountApi.js';
import { currentToken } from '../services/api/credentials.js';
import { openRecords } from '../services/storage/records.js';
import { currentUser } from './sessionStore.js';

const openQueue = () =>
  openRecords({ kind: 'feedback', isValid: ({ text }) => typeof text === 'string' });

export const queueFeedback = (text, appVersion) =>
  openQueue().write(uuid(), { text, appVersion, userId: currentUser()?.id ?? null });

/** Resolves to whether all of it has been sent. */
export async function sendQueuedFeedback() {
  const queue = openQueue();
  const sendings = (await queue.readAll()).map(async ([id, { userId, ...feedback }]) => {
    // What someone else wrote on this device goes unsigned.
    const token = userId === currentUser()?.id ? currentToken() : null;
    await accountApi.sendFeedback({ id, ...feedback }, token);
    await queue.remove([id]);
  });
  return (await Promise.allSettled(sendings)).every(({ status }) => status === 'fulfilled');
}
