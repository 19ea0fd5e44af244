import type { Language } from '@/constants/languages';
import type { Voice } from '@/services/device/speech';

// Regions that the recognizers of both platforms support. The first is the default.
const SPEECH_REGIONS: Record<Language, [string, ...string[]]> = {
  en: ['US', 'AU', 'CA', 'GB', 'IE', 'IN', 'NZ', 'SG', 'ZA'],
  es: ['ES', 'CL', 'CO', 'MX', 'US'],
  zh: ['CN'],
};

export function getSpeechLocale(language: Language, deviceRegion: string): string {
  const regions = SPEECH_REGIONS[language];
  return `${language}-${regions.includes(deviceRegion) ? deviceRegion : regions[0]}`;
}

/** Returns the voices that speak the language of `locale`, those of its region first. */
export function selectVoices(voices: Voice[], locale: string): Voice[] {
  const getLanguage = (tag: string): string | undefined => tag.split('-')[0];
  const getSortKey = (voice: Voice): string =>
    `${voice.locale === locale ? 0 : 1} ${voice.locale} ${voice.name ?? voice.id}`;
  return voices
    .filter((voice) => getLanguage(voice.locale) === getLanguage(locale))
    .sort((first, second) => getSortKey(first).localeCompare(getSortKey(second)));
}

/** Appends dictated words. Chinese has no spaces between them. */
export function appendPhrase(text: string, phrase: string, language: Language): string {
  const words = phrase.trim();
  const needsSpace = language !== 'zh' && words !== '' && /\S$/.test(text);
  return text + (needsSpace ? ' ' : '') + words;
}
