import type { ComponentType } from 'react';

import { NotePhotosSection } from '@/components/attachments/NotePhotosSection';
import type { NoteEditor } from '@/hooks/notes/use-note-editor';

export type NoteSectionProps = Pick<NoteEditor, 'noteId' | 'note' | 'saveChanges'>;

export const NOTE_SECTIONS: ComponentType<NoteSectionProps>[] = [
  // Shown between the title and the body, in this order.
  NotePhotosSection,
];
