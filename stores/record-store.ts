import { createStore, type StoreApi } from 'zustand';

import {
  COLLECTION_NAMES,
  type CollectionName,
  type RecordLists,
  type RecordOf,
} from '@/constants/collections';
import type { UserPublic } from '@/types/api.generated';
import { countOpenTasks } from '@/utils/task-count';

export type Collections = { [Name in CollectionName]: Record<string, RecordOf<Name>> };

export interface RecordVersion {
  id: string;
  revision: number;
}

export interface RecordDeletion extends RecordVersion {
  recordType: string;
}

export interface RecordChanges extends RecordLists {
  user?: UserPublic | null;
  deletions?: RecordDeletion[];
}

type CollectionUpdates = {
  [Name in CollectionName]: { recordsById: Record<string, RecordOf<Name>>; changedIds: string[] };
};

export interface RecordState {
  user: UserPublic;
  /**
   * Mutated in place, so that a change costs the same in a collection of any size. Records are
   * immutable and can be selected. To subscribe to a whole collection, select from `updates`.
   */
  collections: Collections;
  /** The latest change of each collection. Every change replaces that collection's entry. */
  updates: CollectionUpdates;
  /** The number of tasks in `collections` that are not done. */
  openTaskCount: number;
  /** Where the next sync continues; null until a full snapshot has been read. */
  cursor: string | null;
  /** Merges server records from any source in any order: the higher revision wins. */
  applyChanges(changes: RecordChanges): void;
}

export function createRecordStore(user: UserPublic): StoreApi<RecordState> {
  const collections = Object.fromEntries(COLLECTION_NAMES.map((name) => [name, {}])) as Collections;
  // Keeps a late response from restoring a record that has been deleted since.
  const deletionRevisions = new Map<string, number>();
  const isDeleted = (name: string, record: RecordVersion): boolean =>
    record.revision <= (deletionRevisions.get(`${name}/${record.id}`) ?? -1);

  /** Returns the ids that it stored or deleted. */
  function mergeCollection(name: CollectionName, changes: RecordChanges): string[] {
    const recordsById: Record<string, RecordVersion> = collections[name];
    const isLatest = (record: RecordVersion): boolean =>
      record.revision >= (recordsById[record.id]?.revision ?? -1) && !isDeleted(name, record);
    const changedIds: string[] = [];
    for (const deletion of changes.deletions ?? []) {
      if (deletion.recordType !== name || !isLatest(deletion)) continue;
      deletionRevisions.set(`${name}/${deletion.id}`, deletion.revision);
      delete recordsById[deletion.id];
      changedIds.push(deletion.id);
    }
    for (const record of changes[name] ?? []) {
      if (!isLatest(record)) continue;
      recordsById[record.id] = record;
      changedIds.push(record.id);
    }
    return changedIds;
  }

  function mergeChanges(state: RecordState, changes: RecordChanges): Partial<RecordState> {
    const taskIds = [...(changes.tasks ?? []), ...(changes.deletions ?? [])].map(({ id }) => id);
    const otherOpenTaskCount = state.openTaskCount - countOpenTasks(collections.tasks, taskIds);
    let { updates } = state;
    for (const name of COLLECTION_NAMES) {
      const changedIds = mergeCollection(name, changes);
      if (changedIds.length > 0)
        updates = { ...updates, [name]: { recordsById: collections[name], changedIds } };
    }
    return {
      user: changes.user ?? state.user,
      updates,
      openTaskCount: otherOpenTaskCount + countOpenTasks(collections.tasks, taskIds),
    };
  }

  const initialUpdates = COLLECTION_NAMES.map((name) => [
    name,
    { recordsById: collections[name], changedIds: [] },
  ]);
  return createStore<RecordState>((set) => ({
    user,
    collections,
    updates: Object.fromEntries(initialUpdates) as CollectionUpdates,
    openTaskCount: 0,
    cursor: null,
    applyChanges: (changes) => set((state) => mergeChanges(state, changes)),
  }));
}
