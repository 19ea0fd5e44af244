import { z } from 'zod';

import type { RecordLists } from '@/constants/collections';
import type { KeyValueStorage } from '@/storage/adapters/key-value-storage';
import { parseStoredValue, splitIntoChunks } from '@/storage/serialization';
import type { UserPublic } from '@/types/api.generated';

import { getCachePrefix } from './cache-keys';
import { storedUserSchema } from './credentials';

// Android cannot read a value over about 2 MB and holds 6 MB in total.
const MAX_CHUNK_LENGTH = 128_000;
const MAX_CHUNKS_PER_COLLECTION = 4;

const chunkSchema = z.array(z.looseObject({ id: z.string(), revision: z.number() }));
const manifestSchema = z.object({
  generation: z.number(),
  cursor: z.string().nullable(),
  user: storedUserSchema,
  collections: z.record(
    z.string(),
    z.object({ keys: z.array(z.string()), isComplete: z.boolean() }),
  ),
});

export interface RecordSnapshot {
  /** Null when `records` is incomplete, so that the next sync starts from a full snapshot. */
  cursor: string | null;
  user: UserPublic;
  records: RecordLists;
}

export interface RecordCache {
  read(): Promise<RecordSnapshot | null>;
  /** Replaces the collections present in `snapshot.records` and keeps the others. */
  write(snapshot: RecordSnapshot): Promise<void>;
}

export function createRecordCache(storage: KeyValueStorage, userId: string): RecordCache {
  const manifestKey = `${getCachePrefix(userId)}manifest`;
  const chunkPrefix = `${getCachePrefix(userId)}records/`;
  const readManifest = async () =>
    parseStoredValue(await storage.getItem(manifestKey), manifestSchema);

  return {
    async read() {
      const manifest = await readManifest();
      if (!manifest) return null;
      let cursor = manifest.cursor;
      const records: Record<string, unknown[]> = {};
      for (const [name, { keys, isComplete }] of Object.entries(manifest.collections)) {
        const values = await Promise.all(keys.map((key) => storage.getItem(key)));
        const chunks = values.map((value) => parseStoredValue(value, chunkSchema));
        if (!isComplete || chunks.includes(null)) cursor = null;
        records[name] = chunks.flatMap((chunk) => chunk ?? []);
      }
      return { cursor, user: manifest.user, records };
    },

    // Chunks get new keys and the manifest is written last, so an interrupted write leaves the
    // previous cursor with the records that belong to it.
    async write({ cursor, user, records }) {
      const previousManifest = await readManifest();
      const generation = (previousManifest?.generation ?? 0) + 1;
      const collections = { ...previousManifest?.collections };
      for (const [name, items] of Object.entries(records)) {
        const newestFirst = [...items].sort((first, second) => second.revision - first.revision);
        const chunks = splitIntoChunks(newestFirst, MAX_CHUNK_LENGTH);
        const keys: string[] = [];
        for (const chunk of chunks.slice(0, MAX_CHUNKS_PER_COLLECTION)) {
          const key = `${chunkPrefix}${name}/${generation}/${keys.length}`;
          await storage.setItem(key, JSON.stringify(chunk));
          keys.push(key);
        }
        collections[name] = { keys, isComplete: keys.length === chunks.length };
      }
      await storage.setItem(manifestKey, JSON.stringify({ generation, cursor, user, collections }));

      const referencedKeys = Object.values(collections).flatMap(({ keys }) => keys);
      const storedKeys = await storage.listKeys(chunkPrefix);
      await storage.removeItems(storedKeys.filter((key) => !referencedKeys.includes(key)));
    },
  };
}
