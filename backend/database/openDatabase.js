// The connection pool, behind the few calls that services use.
import pg from 'pg';

import { connectionOptions } from './connectionOptions.js';

const DEADLOCK = '40P01';
const MAX_ATTEMPTS = 3;

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);
types.setTypeParser(pg.types.builtins.DATE, String);

const camelCase = (name) => name.replace(/_(.)/g, (_, letter) => letter.toUpperCase());

function queriesOn(client) {
  const many = async (text, values) => {
    const { fields, rows } = await client.query({ text, values, rowMode: 'array' });
    const names = fields.map(({ name }) => camelCase(name));
    return rows.map((row) => Object.fromEntries(names.map((name, index) => [name, row[index]])));
  };
  return {
    many,
    one: async (text, values) => (await many(text, values))[0],
    run: async (text, values) => (await client.query(text, values)).rowCount,
    // The call that pg-boss expects of a database.
    executeSql: (text, values) => client.query(text, values),
  };
}

async function runTransaction(pool, work) {
  const client = await pool.connect();
  const db = { ...queriesOn(client), transaction: (inner) => inner(db) };
  let broken;
  try {
    await client.query('BEGIN');
    const result = await work(db);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch((failure) => (broken = failure));
    throw error;
  } finally {
    client.release(broken);
  }
}

export function openDatabase(databaseUrl, { poolSize = 10, log } = {}) {
  const pool = new pg.Pool({ ...connectionOptions(databaseUrl), max: poolSize, types });
  // A dropped connection is an event, idle or in use, and would end the process if unheard.
  const noteLoss = (error) => log?.warn({ err: error }, 'Lost a database connection');
  pool.on('error', noteLoss).on('connect', (client) => client.on('error', noteLoss));

  async function transaction(work, attempt = 1) {
    try {
      return await runTransaction(pool, work);
    } catch (error) {
      if (error.code !== DEADLOCK || attempt === MAX_ATTEMPTS) throw error;
      return transaction(work, attempt + 1);
    }
  }

  return { ...queriesOn(pool), transaction, close: () => pool.end() };
}
