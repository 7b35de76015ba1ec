// A PostgreSQL address as `pg` takes it.
import { userInfo } from 'node:os';

/** Like psql, and unlike `pg`, falls back on the system's user even where $USER is unset. */
export function connectionOptions(databaseUrl) {
  const url = new URL(databaseUrl);
  if (!url.username && !url.searchParams.has('user')) {
    url.searchParams.set('user', process.env.PGUSER ?? userInfo().username);
  }
  return { connectionString: url.href, connectionTimeoutMillis: 15_000 };
}
