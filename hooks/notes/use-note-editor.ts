import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useAccount } from '@/hooks/use-account';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useLocalRecord } from '@/hooks/use-local-records';
import { NoteDraft } from '@/services/notes/note-draft';
import type { NotePublic, NoteUpdate } from '@/types/api.generated';
import { navigateBack } from '@/utils/navigation';

export interface NoteEditor {
  /** Set even before a new note has been saved. */
  noteId: string;
  /** Includes queued edits. Undefined until a new note's first change. */
  note: NotePublic | undefined;
  isDeleted: boolean;
  title: string;
  body: string;
  saveState: 'saved' | 'saving' | 'failed';
  setTitle: (title: string) => void;
  setBody: (body: string) => void;
  saveTexts: () => void;
  /** Queues `changes` at once, creating the note if it is new. */
  saveChanges: (changes: NoteUpdate) => Promise<void>;
  closeWithoutSaving: () => void;
}

/** Edits a note with autosave, or a new one when `existingNoteId` is undefined. */
export function useNoteEditor(existingNoteId: string | undefined): NoteEditor {
  const account = useAccount();
  const [draft] = useState(() => new NoteDraft(account, existingNoteId));
  const { unsavedTexts, isCreated, hasSaveFailed } = useStore(draft.store);
  const note = useLocalRecord('notes', draft.noteId);
  const releaseGuard = useDiscardGuard(hasSaveFailed);

  // The server trims the title, which must not remove a space that was just typed.
  const [typedTitle, setTypedTitle] = useState('');
  const savedTitle = typedTitle.trim() === note?.title ? typedTitle : (note?.title ?? '');
  const progress = Object.keys(unsavedTexts).length > 0 ? 'saving' : 'saved';

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void draft.saveTexts());
    return () => {
      subscription.remove();
      void draft.saveTexts();
    };
  }, [draft]);

  return {
    noteId: draft.noteId,
    note,
    isDeleted: isCreated && !note,
    title: unsavedTexts.title ?? savedTitle,
    body: unsavedTexts.body ?? note?.body ?? '',
    saveState: hasSaveFailed ? 'failed' : progress,
    setTitle(title) {
      setTypedTitle(title);
      draft.setText('title', title);
    },
    setBody: (body) => draft.setText('body', body),
    saveTexts: () => void draft.saveTexts(),
    saveChanges: (changes) => draft.saveChanges(changes),
    closeWithoutSaving() {
      draft.discardTexts();
      releaseGuard();
      navigateBack();
    },
  };
}
