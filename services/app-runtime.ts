import { createStore } from 'zustand';

import { setLanguage } from '@/locales/i18n';
import { Session } from '@/services/account/session';
import { createApiClient, type ApiClient } from '@/services/api/client';
import type { Services } from '@/services/device';
import {
  DEFAULT_PREFERENCES,
  readPreferences,
  writePreferences,
  type Preferences,
} from '@/storage/repositories/preferences';
import { logUnexpectedError } from '@/utils/app-error';

/** The state that exists whether or not anyone is signed in. */
export class AppRuntime {
  readonly preferences = createStore<Preferences>(() => DEFAULT_PREFERENCES);
  readonly startup = createStore(() => ({ isReady: false }));
  readonly anonymousApi: ApiClient;
  readonly session: Session;

  constructor(readonly services: Services) {
    this.anonymousApi = createApiClient(services);
    this.session = new Session(services);
  }

  /** Reads device storage. If that fails, the app starts signed out with default preferences. */
  async start(): Promise<void> {
    setLanguage(this.services.locale.getSettings().language);
    await Promise.all([
      readPreferences(this.services.keyValueStorage).then(
        this.preferences.setState,
        logUnexpectedError,
      ),
      this.session.restore().catch(logUnexpectedError),
    ]);
    this.startup.setState({ isReady: true });
  }

  updatePreferences(changes: Partial<Preferences>): void {
    this.preferences.setState(changes);
    writePreferences(this.services.keyValueStorage, this.preferences.getState()).catch(
      logUnexpectedError,
    );
  }
}
