import { z } from 'zod';

import type { RecordLists } from '@/constants/collections';
import type { KeyValueStorage } from '@/storage/adapters/key-value-storage';
import { parseStoredValue, serializeInChunks } from '@/storage/serialization';
import type { UserPublic } from '@/types/api.generated';

import { getCachePrefix } from './cache-keys';
import { storedUserSchema } from './credentials';

// Android cannot read a value over about 2 MB and holds 6 MB in total.
const MAX_CHUNK_BYTES = 128_000;
const MAX_TOTAL_BYTES = 2_000_000;
const MAX_COLLECTION_BYTES = 512_000;
const MAX_NOTES_BYTES = 1_000_000;

const chunkSchema = z.array(z.looseObject({ id: z.string(), revision: z.number() }));
const manifestSchema = z.object({
  generation: z.number(),
  cursor: z.string().nullable(),
  user: storedUserSchema,
  collections: z.record(
    z.string(),
    z.object({ keys: z.array(z.string()), isComplete: z.boolean(), byteCount: z.number() }),
  ),
});

type CollectionIndex = z.infer<typeof manifestSchema>['collections'];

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

/** A collection gets what the others leave of the total, and at least one chunk. */
function getByteLimit(name: string, collections: CollectionIndex): number {
  const usedBytes = Object.entries(collections)
    .filter(([otherName]) => otherName !== name)
    .reduce((total, [, { byteCount }]) => total + byteCount, 0);
  const maxBytes = name === 'notes' ? MAX_NOTES_BYTES : MAX_COLLECTION_BYTES;
  return Math.max(MAX_CHUNK_BYTES, Math.min(maxBytes, MAX_TOTAL_BYTES - usedBytes));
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
        const byteLimit = getByteLimit(name, collections);
        const entry: CollectionIndex[string] = { keys: [], isComplete: true, byteCount: 0 };
        for (const { json, byteCount } of serializeInChunks(newestFirst, MAX_CHUNK_BYTES)) {
          entry.isComplete = entry.byteCount + byteCount <= byteLimit;
          if (!entry.isComplete) break;
          const key = `${chunkPrefix}${name}/${generation}/${entry.keys.length}`;
          await storage.setItem(key, json);
          entry.keys.push(key);
          entry.byteCount += byteCount;
        }
        collections[name] = entry;
      }
      await storage.setItem(manifestKey, JSON.stringify({ generation, cursor, user, collections }));

      const referencedKeys = Object.values(collections).flatMap(({ keys }) => keys);
      const storedKeys = await storage.listKeys(chunkPrefix);
      await storage.removeItems(storedKeys.filter((key) => !referencedKeys.includes(key)));
    },
  };
}
