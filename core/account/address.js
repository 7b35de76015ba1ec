// Where a sign-in code goes: one clean form for every way of typing an e-mail address or a number.
import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';

import { Problem } from '../Problem.js';
import { foldText } from '../text/foldText.js';

export const HOME_CALLING_CODE = '86';

const MAX_LENGTH = 254;
const ATOM = "[a-z0-9#$&'*+/=?^_`{|}~-]+";
const LABEL = '[a-z0-9]+(-+[a-z0-9]+)*';
const EMAIL = new RegExp(`^${ATOM}(\\.${ATOM})*@(${LABEL}\\.)+[a-z]${LABEL}$`);

// Text copied from a contact card carries invisible direction marks.
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

function tidy(typed) {
  const text = foldText(typed.replace(INVISIBLE, '')).replace(/。/g, '.');
  if (!text) throw new Problem('common.required');
  return text;
}

export function readEmail(typed) {
  const email = tidy(typed);
  if (email.length > MAX_LENGTH || !EMAIL.test(email)) throw new Problem('account.badEmail');
  return email;
}

/** A mobile number in international form. One typed without a "+" belongs to `callingCode`. */
export function readPhone(typed, callingCode = HOME_CALLING_CODE) {
  const text = tidy(typed).replace(/^(00|\(\+)/, '+');
  const number = parsePhoneNumberFromString(text, {
    defaultCallingCode: callingCode,
    extract: false,
  });
  if (!number?.isValid() || number.ext) throw new Problem('account.badPhone');
  return number.number;
}

export function readCallingCode(typed) {
  const code = tidy(typed).replace(/^(\+|00) ?/, '');
  if (parsePhoneNumberFromString(`+${code}2345678`)?.countryCallingCode !== code) {
    throw new Problem('account.badCallingCode');
  }
  return code;
}

export function readAddress(typed) {
  const isEmail = /[@a-z]/.test(tidy(typed));
  return isEmail
    ? { kind: 'email', value: readEmail(typed) }
    : { kind: 'phone', value: readPhone(typed) };
}

/** A clean address as people write it: "+86 138 0013 8000". */
export const showAddress = (address) =>
  address.includes('@') ? address : parsePhoneNumberFromString(address).formatInternational();
