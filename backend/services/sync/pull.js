// One page of an account's changes since a stamp, oldest first.
import { BATCH_BYTES } from '../../../core/sync/limits.js';

const MAX_ROWS = 2000;
const TABLES = { patterns: 'patterns', fields: 'inventory_fields', entries: 'stock_entries' };

const changedRows = ([kind, table]) =>
  `(SELECT '${kind}' AS kind, stamp, size, body FROM ${table}
    WHERE owner_id = $1 AND stamp > $2 ORDER BY stamp LIMIT ${MAX_ROWS + 1})`;

// One statement, so that all three tables are read at the same moment.
const PAGE = `
  SELECT kind, stamp, body, more FROM (
    SELECT kind, stamp, body,
      sum(size) OVER rising - size AS bytes_before,
      lead(stamp) OVER rising IS NOT NULL AS more
    FROM (${Object.entries(TABLES).map(changedRows).join(' UNION ALL ')}) AS changed
    WINDOW rising AS (ORDER BY stamp)
    ORDER BY stamp LIMIT ${MAX_ROWS}
  ) AS measured
  WHERE bytes_before < ${BATCH_BYTES} ORDER BY stamp`;

export async function pull({ db }, ownerId, { since = 0 }) {
  const rows = await db.many(PAGE, [ownerId, since]);
  const { stamp = since, more = false } = rows.at(-1) ?? {};
  const page = { patterns: [], fields: [], entries: [], until: stamp, more };
  for (const { kind, body } of rows) page[kind].push(body);
  return page;
}
