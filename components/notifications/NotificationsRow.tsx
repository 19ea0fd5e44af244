import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common/ListRow';
import { tints } from '@/constants/theme';
import { useNotificationPermission } from '@/hooks/notifications/use-notification-permission';
import { useScheduleText } from '@/hooks/schedule/use-schedule-text';
import { useUser } from '@/hooks/use-records';

export function NotificationsRow(): ReactElement {
  const { t } = useTranslation('notifications');
  const { permission } = useNotificationPermission();
  const { quietHours } = useUser();
  const { formatClockTime } = useScheduleText();

  function describeStatus(): string {
    if (permission !== 'granted') return t('off');
    if (!quietHours) return t('on');
    return t('quietHours.summary', {
      start: formatClockTime(quietHours.start),
      end: formatClockTime(quietHours.end),
    });
  }

  return (
    <ListRow
      icon="bell-outline"
      tint={tints.orange}
      title={t('title')}
      description={describeStatus()}
      onPress={() => router.navigate('/settings/notifications')}
    />
  );
}
