// The command that gives an account the Admin screen, or takes it away.
import { parseArgs } from 'node:util';

import dotenv from 'dotenv';

import { readAddress } from '../core/account/address.js';
import { Problem } from '../core/Problem.js';
import { settingDefinitions } from './areas/index.js';
import { openDatabase } from './database/openDatabase.js';
import { readSettings } from './readSettings.js';

const USAGE = 'Usage: node backend/makeOperator.js [--revoke] <e-mail address or +phone number>';

async function run() {
  const { values, positionals } = parseArgs({
    options: { revoke: { type: 'boolean' } },
    allowPositionals: true,
  });
  // A phone number typed with spaces arrives in pieces.
  const { value: address } = readAddress(positionals.join(' '));
  dotenv.config({ quiet: true });
  const { databaseUrl } = readSettings(
    { databaseUrl: settingDefinitions.databaseUrl },
    process.env,
  );
  const db = openDatabase(databaseUrl);
  const user = await db
    .one('UPDATE users SET is_operator = $2 WHERE $1 IN (email, phone) RETURNING display_name', [
      address,
      !values.revoke,
    ])
    .finally(db.close);
  if (!user) throw new Error(`No account has the address ${address}. Sign in with it once first.`);
  console.log(
    `${user.displayName} (${address}) is ${values.revoke ? 'no longer' : 'now'} an operator.`,
  );
}

run().catch((error) => {
  console.error(error instanceof Problem ? USAGE : error.message || error);
  process.exitCode = 1;
});
