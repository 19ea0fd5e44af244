import { z } from 'zod';

import { MESSAGE_PAGE_SIZE } from '@/constants/limits';
import type { KeyValueStorage } from '@/storage/adapters/key-value-storage';
import { parseStoredValue, splitIntoChunks } from '@/storage/serialization';
import type { MessagePublic } from '@/types/api.generated';

import { getCachePrefix } from './cache-keys';

const MAX_THREAD_COUNT = 20;
const MAX_THREAD_LENGTH = 64_000;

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
      const previousIds = parseStoredValue(await storage.getItem(indexKey), z.array(z.string()));
      const agentIds = [...new Set([agentId, ...(previousIds ?? [])])];
      await storage.removeItems(agentIds.slice(MAX_THREAD_COUNT).map(getThreadKey));
      await storage.setItem(indexKey, JSON.stringify(agentIds.slice(0, MAX_THREAD_COUNT)));

      const newestFirst = messages.slice(-MESSAGE_PAGE_SIZE).reverse();
      const [newestChunk = []] = splitIntoChunks(newestFirst, MAX_THREAD_LENGTH);
      await storage.setItem(getThreadKey(agentId), JSON.stringify(newestChunk));
    },

    remove: (agentId) => storage.removeItems([getThreadKey(agentId)]),
  };
}
