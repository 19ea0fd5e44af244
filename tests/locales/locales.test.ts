import { readdirSync } from 'node:fs';

import { LANGUAGES } from '@/constants/languages';
import { i18n } from '@/locales/i18n';
import * as namespaces from '@/locales/namespaces';

/** Lists each text as its key and placeholders. Chinese has no singular, so `_one` is optional. */
function listSignatures(texts: object, prefix = ''): string[] {
  return Object.entries(texts)
    .filter(([key]) => !key.endsWith('_one'))
    .flatMap(([key, value]) =>
      typeof value === 'string'
        ? `${prefix}${key} ${[...new Set(value.match(/{{.+?}}/g))].sort()}`
        : listSignatures(value, `${prefix}${key}.`),
    )
    .sort();
}

describe.each(Object.entries(namespaces))('namespace %s', (_name, texts) => {
  test.each(['es', 'zh'] as const)('%s has the keys and placeholders of English', (language) => {
    expect(listSignatures(texts[language])).toEqual(listSignatures(texts.en));
  });
});

test.each(LANGUAGES)('every file in locales/%s is a registered namespace', (language) => {
  const expectedFiles = Object.keys(namespaces).map((name) => `${name}.json`);
  expect(readdirSync(`locales/${language}`).sort()).toEqual(expectedFiles.sort());
});

test.each(['en', 'es'] as const)('every plural text in %s has a singular', (language) => {
  const json = JSON.stringify(Object.values(namespaces).map((texts) => texts[language]));
  const listKeys = (suffix: string) => json.match(new RegExp(`\\w+(?=_${suffix}":)`, 'g'))?.sort();

  expect(listKeys('one')).toEqual(listKeys('other'));
});

test.each([
  ['en', ['1 coin', '2 coins']],
  ['es', ['1 moneda', '2 monedas']],
  ['zh', ['1 金币', '2 金币']],
])('plurals follow the language %s', (lng, expected) => {
  expect([1, 2].map((count) => i18n.t('coins', { count, lng }))).toEqual(expected);
});
