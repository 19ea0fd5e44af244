import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { tints } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/use-date-formatter';

import type { CardProps } from './card-renderers';
import { SummaryCard } from './SummaryCard';

export function TaskCardView({ card }: CardProps<'task'>): ReactElement {
  const { t } = useTranslation('activity');
  const { formatDateTime } = useDateFormatter();
  return (
    <SummaryCard
      icon="checkbox-marked-circle-outline"
      tint={tints.green}
      title={card.title}
      details={card.due ? [t('tasks.due', { time: formatDateTime(card.due) })] : []}
      onPress={() => router.navigate('/activity?tab=tasks')}
    />
  );
}
