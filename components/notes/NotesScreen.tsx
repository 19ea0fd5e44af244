import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton } from '@/components/activity/AddButton';
import { RecordList } from '@/components/common/RecordList';
import { Screen } from '@/components/common/Screen';
import { useNotes } from '@/hooks/notes/use-notes';

import { NoteRow } from './NoteRow';

export function NotesScreen(): ReactElement {
  const { t } = useTranslation('notes');
  const notes = useNotes();
  return (
    <Screen title={t('title')}>
      <RecordList
        records={notes}
        renderRecord={(note) => <NoteRow note={note} />}
        emptyState={{ emoji: '📝', title: t('emptyTitle'), hint: t('emptyHint') }}
      />
      <AddButton label={t('create')} onPress={() => router.navigate('/notes/new')} />
    </Screen>
  );
}
