// Sends a shelf's unsent patterns, and takes in the server's.
import { Problem } from '../../../core/Problem.js';
import { BATCH_BYTES, PUSH_LIMITS } from '../../../core/sync/limits.js';
import { isSendable, noteLostPicture, toChange } from '../../../core/sync/localChanges.js';
import { takeAnswer, takeConflict, takeRemote } from '../../../core/sync/remoteChanges.js';

function firstBatch(records) {
  let bytes = 0;
  return records.slice(0, PUSH_LIMITS.patterns).filter((record) => {
    const hasRoom = bytes < BATCH_BYTES;
    bytes += record.packedCells?.length ?? 0;
    return hasRoom;
  });
}

export function createPatternExchange({ shelf, line, isBeingEdited }) {
  const listSendable = shelf.filtered(isSendable);

  /** Commits all but what would change under the user's hand, and says whether that was all. */
  async function take(entries) {
    const safe = entries.filter(
      ([id, record]) => !(isBeingEdited(id) && shelf.wouldChange(id, record)),
    );
    if (!(await shelf.commit(safe))) throw new Problem('common.saveFailed');
    return safe.length === entries.length;
  }

  const takeEach = (patterns, rule) =>
    take(
      patterns.map((remote, index) => [remote.id, rule(shelf.recordOf(remote.id), remote, index)]),
    );

  function send(batch) {
    const changes = batch.map(toChange);
    // The answer leaves out cells that this device has.
    const withCells = (remote, index) => ({ packedCells: batch[index].packedCells, ...remote });
    return line.push({ patterns: changes }, ({ patterns }) =>
      takeEach(patterns, (record, remote, index) =>
        takeAnswer(record, changes[index], withCells(remote, index)),
      ),
    );
  }

  /** Whether the refusal was one that the records now reflect, so that the rest can go again. */
  async function mend({ code, details }) {
    if (code === 'sync.conflict') {
      await takeEach(details.patterns, takeConflict);
      return true;
    }
    if (code !== 'account.pictureMissing') return false;
    return take([[details.patternId, noteLostPicture(shelf.recordOf(details.patternId))]]);
  }

  /** A pattern that the server refuses goes to `onRefusal`, and holds up no other. */
  async function push(onRefusal) {
    const done = new Set();
    const nextBatch = () => firstBatch(listSendable().filter(({ id }) => !done.has(id)));

    for (let batch = nextBatch(); batch.length; batch = nextBatch()) {
      try {
        await send(batch);
        for (const { id } of batch) done.add(id);
      } catch (error) {
        if (await mend(error)) continue;
        const id = error.details?.patternId;
        if (!id) throw error;
        done.add(id);
        onRefusal(id, error);
      }
    }
  }

  return { push, receive: ({ patterns }) => takeEach(patterns, takeRemote) };
}
