import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';
import { useActivityCount } from '@/hooks/activity/use-activity-count';

export function ActivityButton(): ReactElement {
  const { t } = useTranslation('activity');
  const count = useActivityCount();
  return (
    <IconButton
      icon="bell-outline"
      label={t('title')}
      accessibilityHint={t('openCount', { count })}
      badgeCount={count}
      onPress={() => router.navigate('/activity')}
    />
  );
}
