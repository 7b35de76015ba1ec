// Timed work, on pg-boss. A job is a sweep that finds what is due in the tables, so a missed or
// doubled run does no harm.
import { setImmediate } from 'node:timers/promises';

import PgBoss from 'pg-boss';

// Any number of waiting calls are answered by one sweep.
const WORKER = { batchSize: 1000, pollingIntervalSeconds: 1 };

export async function openJobs(db, definitions, log) {
  const unfinished = new Set();
  function track(promise) {
    unfinished.add(promise);
    return promise.finally(() => unfinished.delete(promise));
  }

  const boss = new PgBoss({ db: { executeSql: (...query) => track(db.executeSql(...query)) } });
  boss.on('error', (error) => log.error({ err: error }, 'The job queue failed'));
  await boss.start();
  await db.transaction(async (turn) => {
    // Servers that make the same queue at once would deadlock.
    await turn.run("SELECT pg_advisory_xact_lock(hashtext('job queues'))");
    for (const { name } of definitions) await boss.createQueue(name);
  });

  return {
    /** Runs a job soon. Given a transaction, it does so only once that commits. */
    wake: (name, transaction = db) => boss.send(name, {}, { db: transaction }),

    async work(context) {
      for (const { name, cron, run } of definitions) {
        await boss.schedule(name, cron);
        await boss.send(name, {});
        await boss.work(name, WORKER, async () => {
          try {
            await track(run(context));
          } catch (error) {
            log.error({ err: error, job: name }, 'A job failed; its next run tries again');
          }
        });
      }
    },

    async stop() {
      await boss.stop({ graceful: true, wait: true, timeout: 20_000 });
      // pg-boss does not wait for a worker that is still fetching, or for what that then starts.
      while (unfinished.size > 0) {
        await Promise.allSettled(unfinished);
        await setImmediate();
      }
    },
  };
}
