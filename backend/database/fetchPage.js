// Keyset paging, newest first: a deep page costs what the first does, and new rows shift nothing.
const DEFAULT_PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 100;

/** `sql` selects `seq`, and has `seq < $1 … ORDER BY seq DESC LIMIT $2`; `values` start at $3. */
export async function fetchPage(db, { cursor, limit = DEFAULT_PAGE_SIZE }, sql, values = []) {
  const rows = await db.many(sql, [cursor ?? Number.MAX_SAFE_INTEGER, limit + 1, ...values]);
  return {
    items: rows.slice(0, limit).map(({ seq, ...item }) => item),
    nextCursor: rows.length > limit ? String(rows[limit - 1].seq) : null,
  };
}
