// Works through the trades or transfers whose `due_at` has come, on any number of servers at once.
const AT_ONCE = 5;
const LONGEST_WAIT_MINUTES = 60;

/**
 * Each row's next turn is booked before work on it starts, 1, 2, 4… minutes on. So no two servers
 * take the same row, no lock is held while Alipay answers, and a crash only delays it.
 */
export async function sweepDue({ db, clock, log }, table, work) {
  const startedAt = clock.now();
  const claim = () =>
    db.many(
      `WITH due AS (
         SELECT id FROM ${table} WHERE due_at <= $1
         ORDER BY due_at LIMIT ${AT_ONCE} FOR NO KEY UPDATE SKIP LOCKED)
       UPDATE ${table} t
       SET tries = tries + 1,
           due_at = $2::timestamptz
             + least(2 ^ least(tries, 10), ${LONGEST_WAIT_MINUTES}) * interval '1 minute'
       FROM due WHERE t.id = due.id RETURNING t.*`,
      [startedAt, clock.now()],
    );
  const attempt = (row) =>
    work(row).catch((error) => log.warn({ err: error, table, id: row.id }, 'Will try again'));

  for (let rows = await claim(); rows.length > 0; rows = await claim()) {
    await Promise.all(rows.map(attempt));
  }
}
