import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { RecordOf } from '@/constants/collections';
import { selectQueuedEdits } from '@/services/sync/record-edits';
import { applyEdits, type EditableCollection, type RecordEdit } from '@/utils/record-edits';

import { useAccount } from './use-account';

function useQueuedEdits(name: EditableCollection): RecordEdit[] {
  return useStore(
    useAccount().outbox.store,
    useShallow(({ entries }) => selectQueuedEdits(entries, name)),
  );
}

/** Returns a synced collection, by id, with this device's queued edits applied. */
export function useLocalCollection<Name extends EditableCollection>(
  name: Name,
): Record<string, RecordOf<Name>> {
  const records = useStore(useAccount().records, (state) => state.collections[name]);
  const edits = useQueuedEdits(name);
  return useMemo(() => applyEdits<RecordOf<Name>>(records, edits), [records, edits]);
}

/** Like `useRecords`, with this device's queued edits applied. */
export function useLocalRecords<Name extends EditableCollection>(
  name: Name,
): readonly RecordOf<Name>[] {
  const collection = useLocalCollection(name);
  return useMemo(() => Object.values(collection), [collection]);
}

export function useHasQueuedEdits(name: EditableCollection, id: string): boolean {
  return useStore(useAccount().outbox.store, ({ entries }) =>
    selectQueuedEdits(entries, name).some(({ recordId }) => recordId === id),
  );
}
