import { setLanguage } from '@/locales/i18n';
import { updateProfile } from '@/services/api/profile';
import { logUnexpectedError } from '@/utils/app-error';

import type { Account } from './account';

/** Shows the app in the account's language while signed in, and in the device's afterwards. */
export function followAccountLanguage(account: Account): () => void {
  setLanguage(account.records.getState().user.language);
  const unsubscribe = account.records.subscribe(({ user }) => setLanguage(user.language));
  return () => {
    unsubscribe();
    setLanguage(account.services.locale.getSettings().language);
  };
}

/** Checks on each connection, not on each sync, so devices in two zones cannot loop. */
export function reportDeviceTimezone(account: Account): () => void {
  return account.connection.subscribe(({ socketStatus }, previous) => {
    if (socketStatus !== 'connected' || previous.socketStatus === 'connected') return;
    const { timezone } = account.services.locale.getSettings();
    if (timezone === account.records.getState().user.timezone) return;
    updateProfile(account, { timezone }).catch(logUnexpectedError);
  });
}
