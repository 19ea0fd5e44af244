import { readdirSync } from 'node:fs';

import { LANGUAGES } from '@/constants/languages';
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
