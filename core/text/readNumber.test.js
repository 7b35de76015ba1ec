// What people type into a number field, in each language.
import fc from 'fast-check';
import { readNumber, writeNumber } from './readNumber.js';

const LANGUAGES = ['en', 'zh-Hans', 'zh-Hant', 'ja', 'ko', 'de', 'es'];
const max = 1_000_000_000;

function refusal(typed, options) {
  try {
    return readNumber(typed, { language: 'en', max, ...options });
  } catch ({ code, details }) {
    return { code, ...details };
  }
}

test.each([
  ['10', 'en', 0, 10],
  [' +010 ', 'en', 0, 10],
  ['１０', 'ja', 0, 10],
  ['１，０００', 'zh-Hans', 0, 1000],
  ['10。5', 'zh-Hans', 1, 105],
  ['10,5', 'de', 1, 105],
  ['10,5', 'en', 1, 105],
  ['10.5', 'de', 1, 105],
  ['1,000', 'en', 1, 10000],
  ['1.000', 'de', 0, 1000],
  ['1\u202f000', 'es', 0, 1000],
  ['1’000', 'de', 0, 1000],
  ['1,000,000', 'de', 0, 1000000],
  ['1.234,5', 'en', 2, 123450],
  ['1,234.56', 'es', 2, 123456],
  ['0,500', 'en', 1, 5],
  ['.5', 'en', 1, 5],
  ['5.', 'en', 0, 5],
  ['12.00', 'en', 0, 12],
  ['19.99', 'en', 2, 1999],
])('"%s" in %s with %i decimals is %i', (typed, language, decimals, value) => {
  expect(readNumber(typed, { language, decimals, max })).toBe(value);
});

test.each([
  ['  ', {}, { code: 'common.required' }],
  ['-5', {}, { code: 'common.negativeNumber' }],
  ['－５', {}, { code: 'common.negativeNumber' }],
  ['10.5', {}, { code: 'common.notWhole' }],
  ['10.55', { decimals: 1 }, { code: 'common.tooManyDecimals', count: 1 }],
  ['0', { decimals: 2, min: 1 }, { code: 'common.tooSmall', min: 0.01 }],
  ['1000000000000000000', {}, { code: 'common.tooLarge', max }],
  [
    '1,000',
    { language: 'de' },
    { code: 'common.ambiguousNumber', typed: '1,000', large: '1000', small: '1' },
  ],
  [
    '2.500',
    { decimals: 1 },
    { code: 'common.ambiguousNumber', typed: '2.500', large: '2500', small: '2.5' },
  ],
])('"%s" with %j is refused by name', (typed, options, problem) => {
  expect(refusal(typed, options)).toEqual(problem);
});

test.each(['abc', '-', '.', '1e3', '0x10', '10^18', '10¹⁸', '1,00,0', '1 2', '1.2.3', 'Infinity'])(
  '"%s" is not a number',
  (typed) => expect(refusal(typed)).toEqual({ code: 'common.notANumber' }),
);

test('reads back what a language prints and what a field is filled with', () => {
  const cases = [fc.nat(max), fc.constantFrom(...LANGUAGES), fc.nat(2)];
  fc.assert(
    fc.property(...cases, (value, language, decimals) => {
      const options = { language, decimals, max };
      expect(readNumber((value / 10 ** decimals).toLocaleString(language), options)).toBe(value);
      expect(readNumber(writeNumber(value, options), options)).toBe(value);
    }),
  );
});
