import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { RecordOf } from '@/constants/collections';
import { applyRecordEdits, selectQueuedEdits } from '@/services/sync/record-edits';
import { applyEdits, type EditableCollection, type RecordEdit } from '@/utils/record-edits';
import { countOpenTasks } from '@/utils/task-count';

import { useAccount } from './use-account';
import { useRecord } from './use-records';

function useQueuedEdits(name: EditableCollection): RecordEdit[] {
  return useStore(
    useAccount().outbox.store,
    useShallow(({ entries }) => selectQueuedEdits(entries, name)),
  );
}

/** Like `useRecord`, with this device's queued edits applied. */
export function useLocalRecord<Name extends EditableCollection>(
  name: Name,
  id: string,
): RecordOf<Name> | undefined {
  const record = useRecord(name, id);
  const edits = useQueuedEdits(name);
  return useMemo(() => applyRecordEdits(id, record, edits), [id, record, edits]);
}

/** Like `useRecords`, with this device's queued edits applied. */
export function useLocalRecords<Name extends EditableCollection>(
  name: Name,
): readonly RecordOf<Name>[] {
  const update = useStore(useAccount().records, (state) => state.updates[name]);
  const edits = useQueuedEdits(name);
  return useMemo(
    () => Object.values(applyEdits<RecordOf<Name>>(update.recordsById, edits)),
    [update, edits],
  );
}

/** Counts the open tasks with this device's queued edits applied, reading only the edited ones. */
export function useOpenTaskCount(): number {
  const edits = useQueuedEdits('tasks');
  return useStore(useAccount().records, ({ collections: { tasks }, openTaskCount }) => {
    const ids = edits.map(({ recordId }) => recordId);
    const storedTasks = Object.fromEntries(
      ids.flatMap((id) => tasks[id] ?? []).map((task) => [task.id, task]),
    );
    const editedTasks = applyEdits(storedTasks, edits);
    return openTaskCount - countOpenTasks(storedTasks, ids) + countOpenTasks(editedTasks, ids);
  });
}

export function useHasQueuedEdits(name: EditableCollection, id: string): boolean {
  return useStore(useAccount().outbox.store, ({ entries }) =>
    selectQueuedEdits(entries, name).some(({ recordId }) => recordId === id),
  );
}
