import type { UserPublic } from '@/types/api.generated';

export type Language = UserPublic['language'];

/** Each language under its own name, which is never translated. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  zh: '简体中文',
};

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

export function isLanguage(code: string | null): code is Language {
  return LANGUAGES.some((language) => language === code);
}
