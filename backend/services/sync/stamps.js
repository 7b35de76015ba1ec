// Issues the timestamps that devices pull by: unique, rising, and committed in that order.

/**
 * Locks the account's clock until the transaction ends. Its pushes therefore commit one after
 * another, and no row can appear later with a stamp that a pull has already passed.
 */
export async function lockStamps({ db, clock }, ownerId) {
  const { stamp: before } = await db.one(
    `INSERT INTO sync_clocks AS known (owner_id) VALUES ($1)
     ON CONFLICT (owner_id) DO UPDATE SET stamp = known.stamp RETURNING stamp`,
    [ownerId],
  );
  const microseconds = clock.now() * 1000;
  let last = before;
  return {
    before,
    next: () => (last = Math.max(last + 1, microseconds)),
    async save() {
      await db.run('UPDATE sync_clocks SET stamp = $2 WHERE owner_id = $1', [ownerId, last]);
      return last;
    },
  };
}

/** Every synced row hangs from the account's clock, and goes with it. */
export const eraseSyncedData = ({ db }, ownerId) =>
  db.run('DELETE FROM sync_clocks WHERE owner_id = $1', [ownerId]);
