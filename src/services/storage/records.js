// Versioned JSON records in the device's key-value storage, one key a record.
import { Problem } from '../../../core/Problem.js';
import { device } from '../device.js';
import { setAside } from './setAside.js';

/** The owner of records that belong to the device, whoever is signed in. */
export const DEVICE_OWNER = 'device';

// Android writes a value over 2 MB without complaint and then cannot read it. A UTF-16 unit
// takes at most three bytes there.
const MAX_RECORD_LENGTH = 600_000;

/**
 * The records of one kind and one owner. `migrations[n]` turns the data of version n into
 * version n + 1. A record that fails to parse, migrate or pass `isValid` is set aside and reads as missing.
 */
export function openRecords({
  kind,
  owner = DEVICE_OWNER,
  version = 1,
  migrations = {},
  isValid = () => true,
  storage = device.storage,
}) {
  const prefix = `${owner}/${kind}/`;

  function parse(text) {
    const record = JSON.parse(text);
    let { data } = record;
    if (!(record.version <= version)) throw new RangeError('Unknown format version');
    for (let from = record.version; from < version; from++) data = migrations[from](data);
    if (!isValid(data)) throw new TypeError('Invalid record');
    return data;
  }

  function serialize(data) {
    const text = JSON.stringify({ version, data });
    if (text.length > MAX_RECORD_LENGTH) throw new RangeError(`A ${kind} record is too large`);
    return text;
  }

  /** `[key, data]` for each of the keys that has a readable record. */
  async function readMany(wanted) {
    if (wanted.length === 0) return [];
    const entries = [];
    for (const [fullKey, text] of await storage.multiGet(wanted.map((key) => prefix + key))) {
      if (text === null) continue;
      try {
        entries.push([fullKey.slice(prefix.length), parse(text)]);
      } catch {
        await setAside(storage, fullKey, text);
      }
    }
    return entries;
  }

  async function writeMany(entries) {
    if (entries.length === 0) return;
    try {
      await storage.multiSet(entries.map(([key, data]) => [prefix + key, serialize(data)]));
    } catch (cause) {
      throw new Problem('common.saveFailed', {}, { cause });
    }
  }

  async function keys(keyPrefix = '') {
    const all = await storage.getAllKeys();
    return all
      .filter((key) => key.startsWith(prefix + keyPrefix))
      .map((key) => key.slice(prefix.length));
  }

  return {
    keys,
    readMany,
    writeMany,
    read: async (key) => (await readMany([key]))[0]?.[1],
    readAll: async (keyPrefix) => readMany(await keys(keyPrefix)),
    write: (key, data) => writeMany([[key, data]]),
    remove: async (unwanted) => {
      if (unwanted.length > 0) await storage.multiRemove(unwanted.map((key) => prefix + key));
    },
  };
}

/** Everyone who has records of this kind on the device. */
export async function ownersOf(kind) {
  const parts = (await device.storage.getAllKeys()).map((key) => key.split('/'));
  return [...new Set(parts.filter((part) => part[1] === kind).map(([owner]) => owner))];
}

export async function eraseOwner(owner) {
  const keys = (await device.storage.getAllKeys()).filter((key) => key.startsWith(`${owner}/`));
  if (keys.length > 0) await device.storage.multiRemove(keys);
}
