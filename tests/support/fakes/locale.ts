import type { LocaleService } from '@/services/device/locale';

type LocaleSettings = ReturnType<LocaleService['getSettings']>;

export class FakeLocale implements LocaleService {
  settings: LocaleSettings = { region: 'US', timezone: 'America/Los_Angeles', language: 'en' };

  getSettings(): LocaleSettings {
    return this.settings;
  }
}
