// A device's line to the server: it remembers how far this device has pulled.
import { v4 as uuid } from 'uuid';
import { clamp } from '../../../core/clamp.js';
import { openRecords } from '../storage/records.js';

const KEY = 'progress';

export async function openLine({ owner, storage, server, now }) {
  const records = openRecords({ kind: 'sync', owner, storage, isValid: ({ since }) => since >= 0 });
  let progress = await records.read(KEY);

  async function note(changes) {
    await records.write(KEY, { ...progress, ...changes });
    progress = { ...progress, ...changes };
  }

  // When a stored record has turned out damaged, pulling everything again brings it back.
  const { length: damaged } = await openRecords({ kind: 'unreadable', owner, storage }).keys();
  if (progress?.damaged !== damaged)
    await note({ deviceId: progress?.deviceId ?? uuid(), since: 0, damaged });

  const send = (changes, sentAt) =>
    server.push({ ...changes, deviceId: progress.deviceId, since: progress.since, sentAt });

  return {
    /** How many milliseconds this device's clock is surely ahead of the server's. */
    async readClockError() {
      const sentAt = now();
      const { receivedAt } = await send({}, sentAt);
      return clamp(receivedAt, sentAt, now()) - receivedAt;
    },

    /** `take(answer)` stores the outcome, and resolves to false if it has left some for later. */
    async push(changes, take) {
      const answer = await send(changes, now());
      if ((await take(answer)) !== false) await note({ since: answer.until });
    },

    /** Likewise for each page. What was left for later comes again with the next pull. */
    async pull(take) {
      let page = { until: progress.since, more: true };
      let isComplete = true;
      while (page.more) {
        page = await server.pull(page.until);
        if (page.until === progress.since) return;
        isComplete = (await take(page)) && isComplete;
        if (isComplete) await note({ since: page.until });
      }
    },
  };
}
