import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';
import { AccountContext } from '@/hooks/use-account';
import { useConnectionStatus, useRefresh } from '@/hooks/use-connection';

import { Banner } from './Banner';

interface ConnectionBannerProps {
  /** Says what the lost connection means on this screen. */
  hint?: string;
}

function AccountConnectionBanner({ hint }: ConnectionBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const status = useConnectionStatus();
  const { isRefreshing, refresh } = useRefresh();
  if (status === 'online') return null;

  const retryAction = { label: t('actions.retry'), onPress: refresh, isLoading: isRefreshing };
  return (
    <Banner
      tone="warning"
      icon={status === 'offline' ? 'wifi-off' : 'cloud-off-outline'}
      text={[t(`connection.${status}`), hint].filter(Boolean).join(' ')}
      action={status === 'unreachable' ? retryAction : undefined}
      style={styles.banner}
    />
  );
}

/** Shown while a signed-in user is offline or the server cannot be reached. */
export function ConnectionBanner(props: ConnectionBannerProps): ReactElement | null {
  return useContext(AccountContext) && <AccountConnectionBanner {...props} />;
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
