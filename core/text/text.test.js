import { closestLanguage } from './languages.js';
import { readText } from './readText.js';

test.each([
  [['zh-CN'], 'zh-Hans'],
  [['zh-TW'], 'zh-Hant'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh_Hant_CN'], 'zh-Hant'],
  [['fr-FR', 'de-CH'], 'de'],
  [['fr-FR'], 'en'],
])('a system set to %j gets %s', (tags, language) => {
  expect(closestLanguage(tags)).toBe(language);
});

test('text is trimmed and counted as people count it', () => {
  expect(readText('\u3000👨‍👩‍👧‍👦é猫 ', { max: 3 })).toBe('👨‍👩‍👧‍👦é猫');
  expect(() => readText('abcd', { max: 3 })).toThrow('common.tooLong');
});

test('only spaces count as nothing', () => {
  expect(() => readText(' \n', { max: 3 })).toThrow('common.required');
  expect(readText(' ', { max: 3, required: false })).toBe('');
});
