// Stores pushed inventory fields (the last write wins) and log entries (each once, by its id).
import { winningWrite } from './lastWrite.js';

const keyOf = ({ inventoryId, name }) => `${inventoryId.toLowerCase()} ${name}`;
const deletionOf = ({ inventoryId }) => ({ inventoryId, name: 'deleted' });
const column = (rows, name) => rows.map((row) => row[name]);
const asJson = (values) => values.map((value) => JSON.stringify(value));

async function readFields({ db }, ownerId, wanted) {
  const rows = await db.many(
    `SELECT body, write FROM inventory_fields
     WHERE owner_id = $1 AND (inventory_id, name) IN (SELECT * FROM unnest($2::uuid[], $3::text[]))`,
    [ownerId, column(wanted, 'inventoryId'), column(wanted, 'name')],
  );
  return new Map(rows.map((row) => [keyOf(row.body), row]));
}

function writeFields({ db }, ownerId, rows) {
  const bodies = column(rows, 'body');
  const writes = column(rows, 'write');
  return db.run(
    `INSERT INTO inventory_fields (owner_id, inventory_id, name, stamp, body, write)
     SELECT $1, * FROM unnest($2::uuid[], $3::text[], $4::bigint[], $5::json[], $6::json[])
     ON CONFLICT (owner_id, inventory_id, name) DO UPDATE
       SET (stamp, body, write) = (excluded.stamp, excluded.body, excluded.write)`,
    [
      ownerId,
      column(bodies, 'inventoryId'),
      column(bodies, 'name'),
      column(writes, 'stamp'),
      asJson(bodies),
      asJson(writes),
    ],
  );
}

const writeEntries = ({ db }, ownerId, stamps, entries) =>
  db.run(
    `INSERT INTO stock_entries (owner_id, inventory_id, id, stamp, body)
     SELECT $1, * FROM unnest($2::uuid[], $3::uuid[], $4::bigint[], $5::json[])
     ON CONFLICT (owner_id, inventory_id, id) DO NOTHING`,
    [
      ownerId,
      column(entries, 'inventoryId'),
      column(entries, 'id'),
      entries.map(stamps.next),
      asJson(entries),
    ],
  );

async function eraseContents({ db }, ownerId, inventoryIds) {
  const theirs = 'owner_id = $1 AND inventory_id = ANY($2)';
  const values = [ownerId, inventoryIds];
  await db.run(`DELETE FROM stock_entries WHERE ${theirs}`, values);
  await db.run(`DELETE FROM inventory_fields WHERE ${theirs} AND name <> 'deleted'`, values);
}

/** Deleting an inventory is final. A field that loses is put right by the device's next pull. */
export async function pushStock(ctx, sender, stamps, { fields = [], entries = [] }) {
  if (!fields.length && !entries.length) return;
  const { ownerId } = sender;
  const stored = await readFields(ctx, ownerId, [
    ...fields,
    ...[...fields, ...entries].map(deletionOf),
  ]);
  const isLive = (change) => !stored.has(keyOf(deletionOf(change)));

  const winners = new Map();
  for (const { changedAt, ...body } of fields.filter(isLive)) {
    const write = winningWrite(
      sender,
      { changedAt, seen: sender.since },
      stored.get(keyOf(body))?.write,
    );
    if (write) winners.set(keyOf(body), { body, write: { ...write, stamp: stamps.next() } });
  }
  await writeFields(ctx, ownerId, [...winners.values()]);
  await writeEntries(ctx, ownerId, stamps, entries.filter(isLive));

  const deletions = fields.filter(({ name }) => name === 'deleted');
  if (deletions.length) await eraseContents(ctx, ownerId, column(deletions, 'inventoryId'));
}
