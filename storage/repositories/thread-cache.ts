import { z } from 'zod';

import { MESSAGE_PAGE_SIZE } from '@/constants/limits';
import type { KeyValueStorage } from '@/storage/adapters/key-value-storage';
import { parseStoredValue, serializeInChunks } from '@/storage/serialization';
import type { MessagePublic } from '@/types/api.generated';

import { getCachePrefix } from './cache-keys';

const MAX_THREAD_BYTES = 128_000;
const MAX_TOTAL_BYTES = 1_000_000;
// The index rounds sizes up to a multiple of this, so that most messages leave it unchanged.
const INDEX_UNIT_BYTES = 8_000;

// Ordered from the most recently written thread.
const indexSchema = z.array(z.object({ agentId: z.string(), byteCount: z.number() }));

const messageShape = z.object({
  id: z.string(),
  sequence: z.number(),
  text: z.string(),
  createdAt: z.string(),
  cards: z.array(z.unknown()),
});
const messagesSchema = z.array(
  z.custom<MessagePublic>((value) => messageShape.safeParse(value).success),
);

/** Holds the newest page of the most recently changed threads, one key per thread. */
export interface ThreadCache {
  read(agentId: string): Promise<MessagePublic[]>;
  /** Stores the end of `messages`, which is ordered oldest first. */
  write(agentId: string, messages: MessagePublic[]): Promise<void>;
  remove(agentId: string): Promise<void>;
}

export function createThreadCache(storage: KeyValueStorage, userId: string): ThreadCache {
  const indexKey = `${getCachePrefix(userId)}thread-index`;
  const getThreadKey = (agentId: string): string => `${getCachePrefix(userId)}threads/${agentId}`;

  return {
    async read(agentId) {
      return parseStoredValue(await storage.getItem(getThreadKey(agentId)), messagesSchema) ?? [];
    },

    async write(agentId, messages) {
      const newestFirst = messages.slice(-MESSAGE_PAGE_SIZE).reverse();
      const [chunk] = serializeInChunks(newestFirst, MAX_THREAD_BYTES);
      const { json, byteCount } =
        chunk && chunk.byteCount <= MAX_TOTAL_BYTES ? chunk : { json: '[]', byteCount: 2 };
      const previousIndex = parseStoredValue(await storage.getItem(indexKey), indexSchema) ?? [];

      let totalBytes = Math.ceil(byteCount / INDEX_UNIT_BYTES) * INDEX_UNIT_BYTES;
      const index = [{ agentId, byteCount: totalBytes }];
      const evictedKeys: string[] = [];
      for (const entry of previousIndex.filter((other) => other.agentId !== agentId)) {
        totalBytes += entry.byteCount;
        if (totalBytes <= MAX_TOTAL_BYTES) index.push(entry);
        else evictedKeys.push(getThreadKey(entry.agentId));
      }
      await storage.removeItems(evictedKeys);
      const indexJson = JSON.stringify(index);
      if (indexJson !== JSON.stringify(previousIndex)) await storage.setItem(indexKey, indexJson);
      await storage.setItem(getThreadKey(agentId), json);
    },

    remove: (agentId) => storage.removeItems([getThreadKey(agentId)]),
  };
}
