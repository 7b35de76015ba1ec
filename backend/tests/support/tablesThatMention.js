// Searches every table for a text, so that a test of deletion overlooks none.
export async function tablesThatMention({ context: { db } }, text) {
  const tables = await db.many("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
  const found = [];
  for (const { tablename } of tables) {
    const sql = `SELECT 1 FROM ${tablename} entry WHERE strpos(entry::text, $1) > 0`;
    if (await db.run(sql, [text])) found.push(tablename);
  }
  return found;
}
