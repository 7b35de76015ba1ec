// Share codes: each stands for a pattern as it was when the code was made.
import { randomInt } from 'node:crypto';

import { CODE_ALPHABET, CODE_LENGTH } from '../../../core/share/shareCode.js';
import { fetchPage } from '../../database/fetchPage.js';
import { Refusal } from '../../Refusal.js';

const OWNER_COLUMNS = 'code, pattern_id, snapshot, created_at';
const REVOKE = 'UPDATE share_codes SET owner_id = NULL, pattern_id = NULL, snapshot = NULL';

const unknownCode = () => new Refusal(404, 'share.unknownCode');

const drawCode = () =>
  Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join(
    '',
  );

/** Sharing an unchanged pattern again gives the code that it already has. */
export async function createCode({ db, clock }, ownerId, { patternId, snapshot }) {
  const values = [ownerId, patternId, JSON.stringify(snapshot)];
  let shared = await db.one(
    `SELECT ${OWNER_COLUMNS} FROM share_codes
     WHERE owner_id = $1 AND pattern_id = $2 AND snapshot::text = $3`,
    values,
  );
  while (!shared) {
    shared = await db.one(
      `INSERT INTO share_codes (owner_id, pattern_id, snapshot, code, created_at)
       VALUES ($1, $2, $3, $4, $5) ON CONFLICT DO NOTHING RETURNING ${OWNER_COLUMNS}`,
      [...values, drawCode(), clock.now()],
    );
  }
  return shared;
}

export const listCodes = ({ db }, ownerId, page) =>
  fetchPage(
    db,
    page,
    `SELECT seq, ${OWNER_COLUMNS} FROM share_codes
     WHERE seq < $1 AND owner_id = $3 ORDER BY seq DESC LIMIT $2`,
    [ownerId],
  );

export async function openCode({ db }, code) {
  const shared = await db.one(
    `SELECT revoked, snapshot, display_name FROM share_codes
     LEFT JOIN users ON users.id = owner_id WHERE code = $1`,
    [code],
  );
  if (!shared) throw unknownCode();
  if (shared.revoked) throw new Refusal(410, 'share.revoked');
  return { code, snapshot: shared.snapshot, sharedBy: shared.displayName };
}

export async function revokeCode({ db }, ownerId, code) {
  const revoked = await db.run(`${REVOKE} WHERE code = $1 AND (owner_id = $2 OR revoked)`, [
    code,
    ownerId,
  ]);
  if (!revoked) throw unknownCode();
}

export const revokeAllCodes = ({ db }, ownerId) =>
  db.run(`${REVOKE} WHERE owner_id = $1`, [ownerId]);
