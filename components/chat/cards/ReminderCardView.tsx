import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { tints } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/use-date-formatter';

import type { CardProps } from './card-renderers';
import { SummaryCard } from './SummaryCard';

export function ReminderCardView({ card }: CardProps<'reminder'>): ReactElement {
  const { formatDateTime, formatZone } = useDateFormatter(card.timezone);
  return (
    <SummaryCard
      icon="alarm"
      tint={tints.orange}
      title={card.text}
      details={[formatDateTime(card.fireAt), formatZone(card.fireAt)]}
      onPress={() => router.navigate('/activity?tab=reminders')}
    />
  );
}
