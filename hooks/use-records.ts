import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { CollectionName, RecordOf } from '@/constants/collections';
import type { UserPublic } from '@/types/api.generated';

import { useAccount } from './use-account';

export function useUser(): UserPublic {
  return useStore(
    useAccount().records,
    useShallow((state) => state.user),
  );
}

/** Returns a synced collection in no particular order. */
export function useRecords<Name extends CollectionName>(name: Name): readonly RecordOf<Name>[] {
  const update = useStore(useAccount().records, (state) => state.updates[name]);
  return useMemo(() => Object.values<RecordOf<Name>>(update.recordsById), [update]);
}

export function useRecord<Name extends CollectionName>(
  name: Name,
  id: string | null | undefined,
): RecordOf<Name> | undefined {
  return useStore(useAccount().records, (state) => (id ? state.collections[name][id] : undefined));
}

/** Until this is `loaded`, an empty collection does not mean that the user has no records. */
export function useRecordsStatus(): 'loading' | 'failed' | 'loaded' {
  const { records, connection } = useAccount();
  const hasSnapshot = useStore(records, (state) => state.cursor !== null);
  const hasSyncFailed = useStore(connection, (state) => state.hasSyncFailed);
  if (hasSnapshot) return 'loaded';
  return hasSyncFailed ? 'failed' : 'loading';
}
