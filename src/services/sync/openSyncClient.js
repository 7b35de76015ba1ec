// One round of sync for one account: push, pull, and then the slower underlay pictures.
import { Problem } from '../../../core/Problem.js';
import { openLine } from './openLine.js';
import { createPatternExchange } from './patternExchange.js';
import { createPictureExchange } from './pictureExchange.js';

const STOCK_LINES_A_PUSH = 1000;
const PICTURES_A_ROUND = 12;
const PICTURE_REFUSALS = [400, 404, 413, 415];

/**
 * `server` is what `syncApiFor` gives. Resolves to the function that runs a round, which in turn
 * resolves to whether pictures are left for another.
 */
export async function openSyncClient({
  owner,
  storage,
  files,
  shelf,
  stockroom,
  server,
  isBeingEdited,
  now = Date.now,
}) {
  const line = await openLine({ owner, storage, server, now });
  const patterns = createPatternExchange({ shelf, line, isBeingEdited });
  const pictures = createPictureExchange({ shelf, files, server });

  async function pushStock() {
    if (!stockroom.countUnsent()) return;
    const clockError = await line.readClockError();
    const nextBatch = () => stockroom.readUnsent({ maxLines: STOCK_LINES_A_PUSH, clockError });
    for (let batch = await nextBatch(); batch; batch = await nextBatch()) {
      const { receipt, ...changes } = batch;
      await line.push(changes, () => stockroom.confirmSent(receipt));
    }
  }

  async function takePage(page) {
    await stockroom.receive(page);
    return patterns.receive(page);
  }

  return async function syncRound() {
    // What the server refuses is reported at the end, so that it holds up nothing else.
    let refusal;
    const refusePattern = (id, cause) => {
      refusal ??= new Problem(
        'sync.patternRefused',
        { title: shelf.recordOf(id)?.title },
        { cause },
      );
    };

    await patterns.push(refusePattern);
    await pushStock().catch((error) => {
      if (error.status !== 400) throw error;
      refusal ??= error;
    });
    await line.pull(takePage);

    const waiting = await pictures.listWaiting();
    for (const record of waiting.slice(0, PICTURES_A_ROUND)) {
      await pictures.move(record).catch((error) => {
        if (!PICTURE_REFUSALS.includes(error.status)) throw error;
        refusePattern(record.id, error);
      });
    }
    if (waiting.length) await patterns.push(refusePattern);
    if (refusal) throw refusal;
    return waiting.length > PICTURES_A_ROUND;
  };
}
