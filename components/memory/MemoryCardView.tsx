import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { CardProps } from '@/components/chat/cards/card-renderers';
import { SummaryCard } from '@/components/chat/cards/SummaryCard';
import { RECORD_KINDS } from '@/constants/record-kinds';

export function MemoryCardView({ card }: CardProps<'memory'>): ReactElement {
  const { icon, tint, path } = RECORD_KINDS.memory;
  return (
    <SummaryCard icon={icon} tint={tint} title={card.text} onPress={() => router.navigate(path)} />
  );
}
