import { useTranslation } from 'react-i18next';

import { MAX_NOTE_PHOTO_COUNT } from '@/constants/file-types';
import type { NoteEditor } from '@/hooks/notes/use-note-editor';
import { useAccount } from '@/hooks/use-account';
import { useAction, type Action } from '@/hooks/use-action';
import { useDialog } from '@/hooks/use-overlays';
import { findUpload } from '@/services/attachments/uploads';
import { getLocalRecord } from '@/services/sync/record-edits';
import { getRecordQueueKey } from '@/utils/queue-keys';

import { useAttach } from './use-attach';
import { useIsPreparingFiles } from './use-uploads';

interface NotePhotos {
  showSources: () => void;
  isPreparing: boolean;
  removePhoto: Action<[photoId: string]>;
}

export function useNotePhotos({
  noteId,
  note,
  saveChanges,
}: Pick<NoteEditor, 'noteId' | 'note' | 'saveChanges'>): NotePhotos {
  const { t } = useTranslation('files');
  const account = useAccount();
  const dialog = useDialog();
  const queueKey = getRecordQueueKey('notes', noteId);
  // `note` is stale once a picker or dialog has closed, and between the photos of one selection.
  const readPhotoIds = (): string[] | undefined =>
    getLocalRecord(account, 'notes', noteId)?.photoIds;

  const showSources = useAttach({
    sources: ['camera', 'photos'],
    queueKey,
    attachedCount: note?.photoIds.length ?? 0,
    maxCount: MAX_NOTE_PHOTO_COUNT,
    async onAttach(photoId) {
      // A new note is created without the photo, so that a rejected upload cannot hold its text.
      if (!readPhotoIds()) await saveChanges({});
      await saveChanges({ photoIds: [...(readPhotoIds() ?? []), photoId] });
    },
  });

  const removePhoto = useAction(async (photoId: string) => {
    const isOnlyOnDevice = Boolean(findUpload(account.outbox.entries, photoId));
    const isConfirmed = await dialog.confirm({
      icon: 'image-remove-outline',
      title: t('notePhotos.removeTitle'),
      message: isOnlyOnDevice ? t('notePhotos.removeQueued') : t('notePhotos.removeStored'),
      confirmLabel: t('notePhotos.remove'),
      isDestructive: true,
    });
    if (isConfirmed)
      await saveChanges({ photoIds: readPhotoIds()?.filter((id) => id !== photoId) });
  });

  return { showSources, isPreparing: useIsPreparingFiles(queueKey), removePhoto };
}
