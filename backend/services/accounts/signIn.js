// Signing in with a code sent by mail or text message. The first sign-in makes the account.
import { randomInt } from 'node:crypto';

import bcrypt from 'bcryptjs';

import { CODE_LENGTH, CODE_MINUTES, CODE_TRIES } from '../../../core/account/signInCode.js';
import { Problem } from '../../../core/Problem.js';
import { inTransaction } from '../../database/inTransaction.js';
import { Refusal } from '../../Refusal.js';
import { after } from '../../time.js';
import { digest } from '../digest.js';
import { readAccount } from './profile.js';
import { startSession } from './sessions.js';
import { WORDING } from './wording.js';

const BCRYPT_COST = 10;

const randomDigits = (length) => String(randomInt(10 ** length)).padStart(length, '0');

function deliver({ mail, sms }, { kind, value: to }, code, language) {
  const { subject, advice } = WORDING[language];
  return kind === 'email'
    ? mail.send({ to, subject, text: `${subject}\n\n${code}\n\n${advice}\n` })
    : sms.send({ to, text: `${subject}: ${code}\n${advice}`, code, language });
}

// A code belongs to the device that asked, so nobody else can replace it or spend its tries.
const slotOf = ({ address, deviceKey = '' }) => [address.value, digest(deviceKey)];

export const isKnownDevice = ({ db }, asker) =>
  db.run(
    `SELECT 1 FROM known_devices JOIN users ON id = user_id
     WHERE ${asker.address.kind} = $1 AND device_hash = $2`,
    slotOf(asker),
  );

export async function sendCode({ db, clock, gateways }, { language = 'en', ...asker }) {
  const code = randomDigits(CODE_LENGTH);
  await deliver(gateways, asker.address, code, language).catch((cause) => {
    throw new Refusal(502, 'account.codeNotSent', {}, { cause });
  });
  const expiresAt = after(clock.now(), { minutes: CODE_MINUTES });
  await db.run(
    `INSERT INTO sign_in_codes (address, device_hash, code_hash, expires_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (address, device_hash) DO UPDATE SET code_hash = $3, expires_at = $4, tries = 0`,
    [...slotOf(asker), await bcrypt.hash(code, BCRYPT_COST), expiresAt],
  );
  return { address: asker.address.value, expiresAt };
}

async function checkCode({ db, clock }, slot, code) {
  // The try is spent before the slow comparison, so parallel guesses cannot share one.
  const sent = await db.one(
    `UPDATE sign_in_codes SET tries = tries + 1
     WHERE address = $1 AND device_hash = $2 AND tries < $3 AND expires_at > $4
     RETURNING code_hash, tries`,
    [...slot, CODE_TRIES, clock.now()],
  );
  if (!sent) throw new Problem('account.codeExpired');
  if (await bcrypt.compare(code, sent.codeHash)) return sent.codeHash;
  const count = CODE_TRIES - sent.tries;
  throw count ? new Problem('account.codeWrong', { count }) : new Problem('account.codeExpired');
}

export async function verifyCode(context, { address, deviceKey, code, language = 'en' }) {
  const codeHash = await checkCode(context, slotOf({ address, deviceKey }), code);
  return inTransaction(context, async (ctx) => {
    const isFirstUse = await ctx.db.run(
      'DELETE FROM sign_in_codes WHERE address = $1 AND code_hash = $2',
      [address.value, codeHash],
    );
    if (!isFirstUse) throw new Problem('account.codeExpired');
    // Names are public, so a new one owes nothing to the address.
    const { id } = await ctx.db.one(
      `INSERT INTO users (${address.kind}, display_name, locale, created_at) VALUES ($1, $2, $3, $4)
       ON CONFLICT (${address.kind}) DO UPDATE SET locale = $3 RETURNING id`,
      [
        address.value,
        `${WORDING[language].newcomer} ${randomDigits(4)}`,
        language,
        ctx.clock.now(),
      ],
    );
    if (deviceKey) {
      await ctx.db.run('INSERT INTO known_devices VALUES ($1, $2) ON CONFLICT DO NOTHING', [
        id,
        digest(deviceKey),
      ]);
    }
    return { token: await startSession(ctx, id), user: await readAccount(ctx, id) };
  });
}

export const forgetExpiredCodes = ({ db, clock }) =>
  db.run('DELETE FROM sign_in_codes WHERE expires_at <= $1', [clock.now()]);
