import { useMemo } from 'react';
import { z } from 'zod';

import { useRecordForm, type RecordForm } from '@/hooks/activity/use-record-form';
import { useLocalRecords } from '@/hooks/use-local-records';
import type { MemoryPublic } from '@/types/api.generated';
import { sortByLatestUpdate } from '@/utils/record-order';

const schema = z.object({
  text: z.string().trim().min(1, 'memory_text_required').max(500, 'text_too_long'),
});

/** Returns the memories, most recently changed first. */
export function useMemories(): MemoryPublic[] {
  const memories = useLocalRecords('memories');
  return useMemo(() => sortByLatestUpdate(memories), [memories]);
}

export function useMemoryForm(memory: MemoryPublic | undefined): RecordForm<{ text: string }> {
  return useRecordForm({
    collection: 'memories',
    recordId: memory?.id,
    schema,
    initialValues: { text: memory?.text ?? '' },
    convertToFields: (values) => values,
  });
}
