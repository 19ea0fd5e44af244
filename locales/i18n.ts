// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { LANGUAGES, type Language } from '@/constants/languages';

import * as namespaces from './namespaces';

function getResources(language: Language): Record<string, object> {
  return Object.fromEntries(
    Object.entries(namespaces).map(([name, texts]) => [name, texts[language]]),
  );
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: Object.fromEntries(LANGUAGES.map((language) => [language, getResources(language)])),
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});

export function setLanguage(language: Language): void {
  if (i18n.language !== language) void i18n.changeLanguage(language);
}

/** Looks up a key that is only known at run time, such as `errors.<code>`, in every namespace. */
export function findText(language: Language, key: string): string | undefined {
  return Object.keys(namespaces)
    .map((namespace): unknown => i18n.getResource(language, namespace, key))
    .find((text) => typeof text === 'string');
}
