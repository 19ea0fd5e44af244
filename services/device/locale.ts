import { getCalendars, getLocales } from 'expo-localization';

import { isLanguage, type Language } from '@/constants/languages';

export interface LocaleService {
  /** Returns the device's ISO country code, IANA time zone and first supported language. */
  getSettings(): { region: string; timezone: string; language: Language };
}

export const deviceLocale: LocaleService = {
  getSettings() {
    const locales = getLocales();
    // A region can also be a numeric area such as 419 (Latin America), which names no country.
    const regions = locales.map(({ regionCode }) => regionCode ?? '');
    return {
      region: regions.find((region) => /^[A-Z]{2}$/.test(region)) ?? 'US',
      timezone: getCalendars()[0]?.timeZone ?? 'UTC',
      language: locales.map(({ languageCode }) => languageCode).find(isLanguage) ?? 'en',
    };
  },
};
