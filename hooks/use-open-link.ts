import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { isAllowedLink } from '@/utils/links';

import { useSnackbar } from './use-overlays';

/** Returns a function that opens a link outside the app and reports a failure. */
export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation('chat');
  const showSnackbar = useSnackbar();
  return (url) => {
    if (isAllowedLink(url)) Linking.openURL(url).catch(() => showSnackbar(t('linkFailed')));
  };
}
