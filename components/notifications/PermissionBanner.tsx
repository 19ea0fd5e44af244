import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { useNotificationPermission } from '@/hooks/notifications/use-notification-permission';

/** Shown while notifications are not allowed. */
export function PermissionBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation('notifications');
  const { permission, enableNotifications } = useNotificationPermission();
  if (permission === null || permission === 'granted') return null;
  return (
    <Banner
      tone={permission === 'denied' ? 'warning' : 'info'}
      icon={permission === 'denied' ? 'bell-off-outline' : 'bell-outline'}
      text={t(`permission.${permission}.text`)}
      action={{ label: t(`permission.${permission}.action`), onPress: enableNotifications.run }}
      style={style}
    />
  );
}
