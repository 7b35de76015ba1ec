// A signed-out session's token waits in the secure store until the server has revoked it.
import { accountApi } from './api/accountApi.js';
import { createQueue } from './createQueue.js';
import { device } from './device.js';

const inTurn = createQueue();

// Android restores values from a backup that it cannot decrypt.
const readWaiting = async () =>
  (await device.token.toRevoke.read().catch(() => null))?.split(' ') ?? [];

const changeWaiting = (change) =>
  inTurn(async () => {
    const tokens = change(await readWaiting());
    const { write, remove } = device.token.toRevoke;
    await (tokens.length ? write(tokens.join(' ')) : remove());
  });

export const queueRevocation = (token) => changeWaiting((tokens) => [...tokens, token]);

export async function sendRevocations() {
  const sendings = (await readWaiting()).map(async (token) => {
    await accountApi.signOut(token).catch((error) => {
      if (error.status !== 401) throw error;
    });
    await changeWaiting((tokens) => tokens.filter((other) => other !== token));
  });
  await Promise.allSettled(sendings);
}
