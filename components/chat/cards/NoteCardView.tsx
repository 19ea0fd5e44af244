import type { ReactElement } from 'react';

import { tints } from '@/constants/theme';

import type { CardProps } from './card-renderers';
import { SummaryCard } from './SummaryCard';

export function NoteCardView({ card }: CardProps<'note'>): ReactElement {
  return <SummaryCard icon="note-text-outline" tint={tints.blue} title={card.title} />;
}
