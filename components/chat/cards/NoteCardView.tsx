import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { tints } from '@/constants/theme';

import type { CardProps } from './card-renderers';
import { SummaryCard } from './SummaryCard';

export function NoteCardView({ card }: CardProps<'note'>): ReactElement {
  const { t } = useTranslation('notes');
  return (
    <SummaryCard
      icon="note-text-outline"
      tint={tints.blue}
      title={card.title || t('untitled')}
      onPress={() => router.navigate(`/notes/${card.noteId}`)}
    />
  );
}
