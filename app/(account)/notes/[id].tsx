import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordLoader } from '@/components/activity/RecordLoader';
import { NoteEditorScreen } from '@/components/notes/NoteEditorScreen';

export default function NoteRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordLoader key={id} collection="notes" recordId={id}>
      {(note) => <NoteEditorScreen existingNoteId={note?.id} />}
    </RecordLoader>
  );
}
