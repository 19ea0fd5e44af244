import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailLine } from '@/components/activity/DetailLine';
import { RecordCard } from '@/components/activity/RecordCard';
import type { NotePublic } from '@/types/api.generated';
import { createPreviewText } from '@/utils/text';

import { NoteCaption } from './NoteCaption';

export const NoteRow = memo(function NoteRow({ note }: { note: NotePublic }): ReactElement {
  const { t } = useTranslation('notes');
  const preview = createPreviewText(note.body);
  return (
    <RecordCard
      recordId={note.id}
      title={note.title.trim() || t('untitled')}
      onPress={() => router.navigate(`/notes/${note.id}`)}
    >
      {preview !== '' && <DetailLine text={preview} maxLineCount={2} />}
      {note.photoIds.length > 0 && (
        <DetailLine icon="image-outline" text={t('photoCount', { count: note.photoIds.length })} />
      )}
      <NoteCaption note={note} />
    </RecordCard>
  );
});
