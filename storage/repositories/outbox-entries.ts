import { z } from 'zod';

import type { KeyValueStorage } from '@/storage/adapters/key-value-storage';
import { parseStoredValue } from '@/storage/serialization';

import { setItemEvictingCache } from './cache-keys';

const storedEntrySchema = z.object({
  id: z.string(),
  sequence: z.number(),
  kind: z.string(),
  payload: z.unknown(),
  errorCode: z.string().nullable(),
});

export type StoredOutboxEntry = z.infer<typeof storedEntrySchema>;

export interface OutboxRepository {
  /** Returns the entries in order. An unreadable one is skipped and left in storage. */
  list(): Promise<StoredOutboxEntry[]>;
  write(entry: StoredOutboxEntry): Promise<void>;
  remove(entryId: string): Promise<void>;
}

/** Stores one key per entry outside the cache prefix, so no eviction or sign-out removes it. */
export function createOutboxRepository(storage: KeyValueStorage, userId: string): OutboxRepository {
  const prefix = `outbox/${userId}/`;
  return {
    async list() {
      const keys = await storage.listKeys(prefix);
      const values = await Promise.all(keys.map((key) => storage.getItem(key)));
      return values
        .flatMap((value) => parseStoredValue(value, storedEntrySchema) ?? [])
        .sort((first, second) => first.sequence - second.sequence);
    },
    write: (entry) =>
      setItemEvictingCache(storage, userId, prefix + entry.id, JSON.stringify(entry)),
    remove: (entryId) => storage.removeItems([prefix + entryId]),
  };
}
