import { z } from 'zod';

import type { KeyValueStorage } from '@/storage/adapters/key-value-storage';
import { parseStoredValue } from '@/storage/serialization';
import type { Draft } from '@/stores/draft-store';

import { setItemEvictingCache } from './cache-keys';

const draftSchema = z.object({ text: z.string(), attachmentIds: z.array(z.string()) });

export interface DraftRepository {
  read(agentId: string): Promise<Draft | null>;
  /** An empty `draft` removes the stored one. */
  write(agentId: string, draft: Draft): Promise<void>;
}

/** Stores one key per thread outside the cache prefix, so no eviction or sign-out removes it. */
export function createDraftRepository(storage: KeyValueStorage, userId: string): DraftRepository {
  const prefix = `drafts/${userId}/`;
  return {
    read: async (agentId) => parseStoredValue(await storage.getItem(prefix + agentId), draftSchema),
    write: (agentId, draft) =>
      draft.text === '' && draft.attachmentIds.length === 0
        ? storage.removeItems([prefix + agentId])
        : setItemEvictingCache(storage, userId, prefix + agentId, JSON.stringify(draft)),
  };
}
