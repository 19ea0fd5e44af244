import { createStore, type StoreApi } from 'zustand';

import {
  COLLECTION_NAMES,
  type CollectionName,
  type RecordLists,
  type RecordOf,
} from '@/constants/collections';
import type { UserPublic } from '@/types/api.generated';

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

export interface RecordState {
  user: UserPublic;
  collections: Collections;
  /** Where the next sync continues; null until a full snapshot has been read. */
  cursor: string | null;
  /** Merges server records from any source in any order: the higher revision wins. */
  applyChanges(changes: RecordChanges): void;
}

export function createRecordStore(user: UserPublic): StoreApi<RecordState> {
  // Keeps a late response from restoring a record that has been deleted since.
  const deletionRevisions = new Map<string, number>();
  const isDeleted = (name: string, record: RecordVersion): boolean =>
    record.revision <= (deletionRevisions.get(`${name}/${record.id}`) ?? -1);

  function mergeCollection(
    name: CollectionName,
    current: Record<string, RecordVersion>,
    changes: RecordChanges,
  ): Record<string, RecordVersion> {
    const records = changes[name] ?? [];
    const deletions = changes.deletions?.filter(({ recordType }) => recordType === name) ?? [];
    if (records.length === 0 && deletions.length === 0) return current;

    const merged = { ...current };
    const isLatest = ({ id, revision }: RecordVersion): boolean =>
      revision >= (merged[id]?.revision ?? -1);
    for (const deletion of deletions) {
      if (isDeleted(name, deletion) || !isLatest(deletion)) continue;
      deletionRevisions.set(`${name}/${deletion.id}`, deletion.revision);
      delete merged[deletion.id];
    }
    for (const record of records) {
      if (isLatest(record) && !isDeleted(name, record)) merged[record.id] = record;
    }
    return merged;
  }

  return createStore<RecordState>((set) => ({
    user,
    collections: Object.fromEntries(COLLECTION_NAMES.map((name) => [name, {}])) as Collections,
    cursor: null,
    applyChanges: (changes) =>
      set((state) => ({
        user: changes.user ?? state.user,
        collections: Object.fromEntries(
          COLLECTION_NAMES.map((name) => [
            name,
            mergeCollection(name, state.collections[name], changes),
          ]),
        ) as Collections,
      })),
  }));
}
