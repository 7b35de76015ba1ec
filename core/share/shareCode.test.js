// Reading share codes as people type and paste them.
import fc from 'fast-check';
import { CODE_ALPHABET, codeLink, formatCode, readShareCode } from './shareCode.js';

test('the alphabet has every letter and digit but 0, O, 1 and I', () => {
  expect(new Set(CODE_ALPHABET).size).toBe(32);
  expect(CODE_ALPHABET).toMatch(/^[2-9A-HJ-NP-Z]+$/);
});

test.each([
  'k7mp 2xlq',
  ' K7MP-2XLQ\n',
  'k7 mp–2x—lq',
  'Ｋ７ＭＰー２ｘｌｑ',
  '\u200eK7MP2XLQ',
  '分享码K7MP-2XLQ，快来',
  'The code is K7MP2XLQ!',
  'Build “Fox” with me: K7MP-2XLQ beadlark://code/K7MP2XLQ，谢谢',
])('reads %j', (typed) => {
  expect(readShareCode(typed)).toBe('K7MP2XLQ');
});

test.each([
  ['', 'share.codeLength', { length: 8 }],
  ['K7MP2XL', 'share.codeLength', { length: 8 }],
  ['K7MP2XLQ9', 'share.codeLength', { length: 8 }],
  ['K7MP2XLo', 'share.codeCharacter', { character: 'O' }],
  ['K7MP2XL🐱', 'share.codeCharacter', { character: '🐱' }],
])('refuses %j with %s', (typed, code, details) => {
  expect(() => readShareCode(typed)).toThrow(expect.objectContaining({ code, details }));
});

test('a code reads back from its printed form and from its link', () => {
  const codes = fc.string({ unit: fc.constantFrom(...CODE_ALPHABET), minLength: 8, maxLength: 8 });
  fc.assert(
    fc.property(codes, (code) => {
      expect(readShareCode(formatCode(code))).toBe(code);
      expect(readShareCode(codeLink(code))).toBe(code);
    }),
  );
});
