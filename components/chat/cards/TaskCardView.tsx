import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { tints } from '@/constants/theme';
import { useDueFormatter } from '@/hooks/activity/use-tasks';

import type { CardProps } from './card-renderers';
import { SummaryCard } from './SummaryCard';

export function TaskCardView({ card }: CardProps<'task'>): ReactElement {
  const { t } = useTranslation('activity');
  const formatDue = useDueFormatter();
  return (
    <SummaryCard
      icon="checkbox-marked-circle-outline"
      tint={tints.green}
      title={card.title}
      details={card.due ? [t('tasks.due', { time: formatDue(card.due) })] : []}
      onPress={() => router.navigate('/activity?tab=tasks')}
    />
  );
}
