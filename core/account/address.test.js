// Every way of typing an address leads to one account.
import fc from 'fast-check';

import { Problem } from '../Problem.js';
import { readAddress, readCallingCode, readPhone, showAddress } from './address.js';
import { readSignInCode } from './signInCode.js';

test.each([' Ann@Example.com ', 'ＡＮＮ＠example。com', 'ann@example.com\n'])(
  '%p is ann@example.com',
  (typed) => expect(readAddress(typed)).toEqual({ kind: 'email', value: 'ann@example.com' }),
);

test.each([
  '138 0013 8000',
  '138-0013-8000',
  '+86 13800138000',
  '(+86) 138 0013 8000',
  '008613800138000',
  '8613800138000',
  '１３８００１３８０００',
  '\u202d138 0013 8000\u202c',
])('%p is +8613800138000', (typed) =>
  expect(readAddress(typed)).toEqual({ kind: 'phone', value: '+8613800138000' }),
);

test.each([
  ['0151 23456789', '49', '+4915123456789'],
  ['090-1234-5678', '81', '+819012345678'],
  ['(415) 555-2671', '1', '+14155552671'],
  ['+86 138 0013 8000', '49', '+8613800138000'],
])('%p beside +%s is %s', (typed, code, clean) => expect(readPhone(typed, code)).toBe(clean));

test.each([
  ['', 'common.required'],
  ['ann', 'account.badEmail'],
  ['ann@example', 'account.badEmail'],
  ['ann@example.com, bob@example.com', 'account.badEmail'],
  ['ann@example.com\r\nBcc: bob@example.com', 'account.badEmail'],
  [`${'a'.repeat(300)}@example.com`, 'account.badEmail'],
  ['138 0013', 'account.badPhone'],
  ['010 6552 9988', 'account.badPhone'],
])('%p is refused as %s', (typed, code) => expect(() => readAddress(typed)).toThrow(code));

test('calling codes are read with or without their prefix', () => {
  expect(['+86', '0049', ' 1', '＋８８６'].map(readCallingCode)).toEqual(['86', '49', '1', '886']);
  for (const typed of ['+999', '+8', '861', 'de']) {
    expect(() => readCallingCode(typed)).toThrow('account.badCallingCode');
  }
});

test('any text is refused with a reason, or reads the same again as it is shown', () => {
  const numbers = fc.stringMatching(/^\+?[0-9 ]{9,14}$/);
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.emailAddress(), numbers), (typed) => {
      let address;
      try {
        address = readAddress(typed);
      } catch (error) {
        return error instanceof Problem;
      }
      return readAddress(showAddress(address.value)).value === address.value;
    }),
  );
});

test('a code may be typed with spaces or full-width digits', () => {
  expect(['012 345', '０１２３４５'].map(readSignInCode)).toEqual(['012345', '012345']);
  expect(() => readSignInCode('12345')).toThrow('account.codeShape');
});
