// The random key by which the server knows this device when it asks for a sign-in code.
import { v4 as uuid, validate as isUuid } from 'uuid';

import { openRecords } from './records.js';

export async function readDeviceKey() {
  const records = openRecords({ kind: 'signIn', isValid: isUuid });
  const kept = await records.read('key');
  if (kept) return kept;
  const key = uuid();
  await records.write('key', key);
  return key;
}
