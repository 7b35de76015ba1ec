import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LANGUAGES } from '../../core/text/languages.js';
import { TEXTS } from './index.js';

const PLURAL = /_(one|many|other)$/;

function flatten(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

const placeholders = (text) =>
  [...new Set([...text.matchAll(/{{\s*(\w+)/g)].map((match) => match[1]))].sort();

const english = new Map(flatten(TEXTS.en));
const englishKeys = new Set([...english.keys()].map((key) => key.replace(PLURAL, '')));

function quotedIn(folders, pattern) {
  return folders
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => join(folder, file)))
    .filter((file) => /(?<!\.test)\.js$/.test(file) && !/node_modules|[\\/]tests[\\/]/.test(file))
    .flatMap((file) => [...readFileSync(file, 'utf8').matchAll(pattern)].map((match) => match[1]));
}

describe.each(LANGUAGES)('%s', (language) => {
  const texts = new Map(flatten(TEXTS[language]));
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();

  test('has the English keys, in its own plural forms', () => {
    const expected = [...englishKeys].flatMap((key) =>
      english.has(`${key}_other`) ? pluralCategories.map((form) => `${key}_${form}`) : key,
    );
    expect([...texts.keys()].sort()).toEqual(expected.sort());
  });

  test('has the English placeholders', () => {
    const differing = [...texts].filter(
      ([key, text]) =>
        english.has(key) && `${placeholders(text)}` !== `${placeholders(english.get(key))}`,
    );
    expect(differing).toEqual([]);
  });
});

test('every key that the code spells out exists', () => {
  const used = quotedIn(['src'], /\bt\(\s*'([\w.]+)'/g);
  expect(used.length).toBeGreaterThan(100);
  expect(used.filter((key) => !englishKeys.has(key))).toEqual([]);
});

test('every problem that the app or the server can raise has a sentence', () => {
  const codes = quotedIn(
    ['src', 'core', 'backend'],
    /new (?:Problem|Refusal)\(\s*(?:\d+,\s*)?'([\w.]+)'/g,
  );
  expect(codes.length).toBeGreaterThan(20);
  expect(codes.filter((code) => !englishKeys.has(code.replace('.', '.errors.')))).toEqual([]);
});
