import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { tints } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/use-date-formatter';

import type { CardProps } from './card-renderers';
import { SummaryCard } from './SummaryCard';

export function RoutineCardView({ card }: CardProps<'routine'>): ReactElement {
  const { t } = useTranslation('routines');
  const { formatDateTime } = useDateFormatter();
  return (
    <SummaryCard
      icon="calendar-sync-outline"
      tint={tints.violet}
      title={card.title}
      details={[
        card.nextRunAt ? t('nextRun', { time: formatDateTime(card.nextRunAt) }) : t('paused'),
      ]}
      onPress={() => router.navigate('/activity?tab=routines')}
    />
  );
}
