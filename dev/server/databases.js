// Makes and drops databases on the developer's PostgreSQL.
import { randomBytes } from 'node:crypto';

import pg from 'pg';

import { connectionOptions } from '../../backend/database/connectionOptions.js';

const NO_SUCH_DATABASE = '3D000';

export const configuredDatabaseUrl = () =>
  process.env.DATABASE_URL || 'postgres://localhost/beadlark_dev';

export const databaseName = (url) => decodeURIComponent(new URL(url).pathname.slice(1));

export class DatabaseUnavailable extends Error {
  constructor(databaseUrl, cause) {
    const place = URL.canParse(databaseUrl) ? new URL(databaseUrl).host : 'DATABASE_URL';
    super(
      `PostgreSQL at ${place} cannot be used (${cause.message || cause.code}).\n` +
        'Start it, or name a server and a user who may create databases:\n' +
        '  DATABASE_URL=postgres://user:password@localhost:5432/beadlark_dev',
    );
  }
}

const withName = (url, name) => Object.assign(new URL(url), { pathname: `/${name}` }).href;

async function runOn(databaseUrl, sql) {
  const client = new pg.Client(connectionOptions(databaseUrl));
  try {
    await client.connect();
    await client.query(sql);
  } finally {
    await client.end();
  }
}

const administer = (url, statement) =>
  runOn(withName(url, 'postgres'), statement(pg.escapeIdentifier(databaseName(url))));

const createDatabase = (url) =>
  administer(url, (name) => `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);

export const dropDatabase = (url) =>
  administer(url, (name) => `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);

async function createDisposable(beside) {
  const url = withName(beside, `beadlark_test_${randomBytes(6).toString('hex')}`);
  await createDatabase(url);
  return url;
}

async function createIfMissing(url) {
  await runOn(url, 'SELECT 1').catch((error) => {
    if (error.code !== NO_SUCH_DATABASE) throw error;
    return createDatabase(url);
  });
  return url;
}

/** The address of a database that exists: the one named, or a disposable one beside it. */
export const prepareDatabase = (databaseUrl, disposable) =>
  (disposable ? createDisposable : createIfMissing)(databaseUrl).catch((error) => {
    throw new DatabaseUnavailable(databaseUrl, error);
  });
