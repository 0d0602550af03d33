import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { resources } from './resources';

const en = resources.en.translation;
const SOURCE_DIRECTORY = path.resolve(__dirname, '../..');

// The API supplies the rest of these keys, and the server's tests compare them with its code.
const API_KEY_PATTERN = /(^|\.)errorCodes\.|^audit\.actions\.|^timeline\.events\./;
const PLURAL_SUFFIX_PATTERN = /_(zero|one|other)$/;

function flattenTexts(group, prefix = '') {
  return Object.entries(group).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTexts(value, `${prefix}${name}.`),
  );
}

function listParameters(text) {
  return (text.match(/{{.*?}}/g) ?? []).sort();
}

/** The strings in the app's source that start like a translation key. */
function listKeyLiterals() {
  const literalPattern = new RegExp(`(['\`])((?:${Object.keys(en).join('|')})\\..+?)\\1`, 'g');
  return readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => /(?<!\.test)\.tsx?$/.test(filePath))
    .map((filePath) => readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8'))
    .flatMap((source) => Array.from(source.matchAll(literalPattern), (match) => match[2]));
}

/** A plain literal names a key or a group. A template's `${}` stands for part of one segment. */
function createKeyPattern(literal) {
  const pattern = literal.replace(/\${.*?}/g, '[\\w-]+').replaceAll('.', '\\.');
  return new RegExp(literal.includes('${') ? `^${pattern}$` : `^${pattern}($|\\.)`);
}

const englishTexts = Object.fromEntries(flattenTexts(en));
const englishKeys = Object.keys(englishTexts);

test('the app uses every key', () => {
  const keyPatterns = listKeyLiterals().map(createKeyPattern);

  const unusedKeys = englishKeys
    .filter((key) => !API_KEY_PATTERN.test(key))
    .map((key) => key.replace(PLURAL_SUFFIX_PATTERN, ''))
    .filter((key) => !keyPatterns.some((pattern) => pattern.test(key)));

  expect(unusedKeys).toEqual([]);
});

describe.each(Object.keys(resources).filter((language) => language !== 'en'))('%s', (language) => {
  const texts = Object.fromEntries(flattenTexts(resources[language].translation));
  const keys = Object.keys(texts);

  test('has a text for every English key', () => {
    expect(englishKeys.filter((key) => !texts[key])).toEqual([]);
  });

  test('has no key that English lacks', () => {
    expect(keys.filter((key) => !(key in englishTexts))).toEqual([]);
  });

  test('has the parameters and formats of each English text', () => {
    const mismatchedKeys = englishKeys
      .filter((key) => key in texts)
      .filter(
        (key) => listParameters(texts[key]).join() !== listParameters(englishTexts[key]).join(),
      );

    expect(mismatchedKeys).toEqual([]);
  });

  test('has only Latin digits', () => {
    expect(keys.filter((key) => /(?![0-9])\p{Nd}/u.test(texts[key]))).toEqual([]);
  });
});
