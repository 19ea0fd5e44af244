import { useMemo } from 'react';

import { useLocalRecords } from '@/hooks/use-local-records';
import type { NotePublic } from '@/types/api.generated';

/** Returns notes, most recently edited first. */
export function useNotes(): NotePublic[] {
  const notes = useLocalRecords('notes');
  return useMemo(
    () =>
      [...notes].sort(
        (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
      ),
    [notes],
  );
}
