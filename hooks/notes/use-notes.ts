import { useMemo } from 'react';

import { useLocalRecords } from '@/hooks/use-local-records';
import type { NotePublic } from '@/types/api.generated';
import { sortByLatestUpdate } from '@/utils/record-order';

/** Returns notes, most recently edited first. */
export function useNotes(): NotePublic[] {
  const notes = useLocalRecords('notes');
  return useMemo(() => sortByLatestUpdate(notes), [notes]);
}
