import { z } from 'zod';

import { COLLECTION_NAMES, type CollectionName, type RecordLists } from '@/constants/collections';
import type { KeyValueStorage } from '@/storage/adapters/key-value-storage';
import { parseStoredValue, serializeInChunks } from '@/storage/serialization';
import type { RecordState, RecordVersion } from '@/stores/record-store';
import type { UserPublic } from '@/types/api.generated';

import { getCachePrefix } from './cache-keys';
import { storedUserSchema } from './credentials';

// Android cannot read a value over about 2 MB and holds 6 MB in total.
const MAX_CHUNK_BYTES = 128_000;
const MAX_TOTAL_BYTES = 2_000_000;
const MAX_COLLECTION_BYTES = 512_000;
const MAX_NOTES_BYTES = 1_000_000;
const MAX_JOURNAL_LENGTH = 16_000;

const recordSchema = z.looseObject({ id: z.string(), revision: z.number() });
const entrySchema = z.object({
  keys: z.array(z.string()),
  isComplete: z.boolean(),
  byteCount: z.number(),
  /** The records that changed since the chunks in `keys` were written, by id. Null is a deletion. */
  journal: z.record(z.string(), recordSchema.nullable()),
});
const manifestSchema = z.object({
  generation: z.number(),
  cursor: z.string().nullable(),
  user: storedUserSchema,
  collections: z.record(z.string(), entrySchema),
});

type CollectionEntry = z.infer<typeof entrySchema>;
type Manifest = z.infer<typeof manifestSchema>;
export type ChangedIds = Map<CollectionName, Set<string>>;

export interface RecordSnapshot {
  /** Null when `records` is incomplete, so that the next sync starts from a full snapshot. */
  cursor: string | null;
  user: UserPublic;
  records: RecordLists;
}

export interface RecordCache {
  /** Must be called before the first `write`. */
  read(): Promise<RecordSnapshot | null>;
  /** `changedIds` lists the records stored or deleted since the last successful write or `read`. */
  write(state: RecordState, changedIds: ChangedIds): Promise<void>;
}

/** A collection gets what the others leave of the total, and at least one chunk. */
function getByteLimit(name: string, entries: Manifest['collections']): number {
  const usedBytes = Object.entries(entries)
    .filter(([otherName]) => otherName !== name)
    .reduce((total, [, { byteCount }]) => total + byteCount, 0);
  const maxBytes = name === 'notes' ? MAX_NOTES_BYTES : MAX_COLLECTION_BYTES;
  return Math.max(MAX_CHUNK_BYTES, Math.min(maxBytes, MAX_TOTAL_BYTES - usedBytes));
}

/** Returns null if the journal would exceed `MAX_JOURNAL_LENGTH`. */
function extendJournal(
  entry: CollectionEntry,
  recordsById: Record<string, RecordVersion>,
  ids: Iterable<string>,
): CollectionEntry | null {
  const journal = { ...entry.journal };
  for (const id of ids) {
    const record = recordsById[id];
    journal[id] = record ? { ...record } : null;
  }
  return JSON.stringify(journal).length <= MAX_JOURNAL_LENGTH ? { ...entry, journal } : null;
}

export function createRecordCache(storage: KeyValueStorage, userId: string): RecordCache {
  const manifestKey = `${getCachePrefix(userId)}manifest`;
  const chunkPrefix = `${getCachePrefix(userId)}records/`;
  let manifest: Manifest | null = null;

  async function writeChunks(
    keyPrefix: string,
    records: RecordVersion[],
    byteLimit: number,
  ): Promise<CollectionEntry> {
    const newestFirst = records.sort((first, second) => second.revision - first.revision);
    const entry: CollectionEntry = { keys: [], isComplete: true, byteCount: 0, journal: {} };
    for (const { json, byteCount } of serializeInChunks(newestFirst, MAX_CHUNK_BYTES)) {
      entry.isComplete = entry.byteCount + byteCount <= byteLimit;
      if (!entry.isComplete) break;
      const key = keyPrefix + entry.keys.length;
      await storage.setItem(key, json);
      entry.keys.push(key);
      entry.byteCount += byteCount;
    }
    return entry;
  }

  return {
    async read() {
      manifest = parseStoredValue(await storage.getItem(manifestKey), manifestSchema);
      if (!manifest) return null;
      const { collections: entries, cursor } = manifest;
      // Stays null if a read throws or a chunk is damaged, so that `write` replaces every chunk.
      manifest.cursor = null;
      // The cursor does not cover a collection that was added by a later release.
      let hasAllRecords = COLLECTION_NAMES.every((name) => entries[name]?.isComplete);
      const records: Record<string, unknown[]> = {};
      for (const [name, { keys, journal }] of Object.entries(entries)) {
        const values = await Promise.all(keys.map((key) => storage.getItem(key)));
        const chunks = values.map((value) => parseStoredValue(value, z.array(recordSchema)));
        if (chunks.includes(null)) hasAllRecords = false;
        records[name] = [
          ...chunks.flatMap((chunk) => chunk ?? []).filter(({ id }) => !(id in journal)),
          ...Object.values(journal).filter((record) => record !== null),
        ];
      }
      if (hasAllRecords) manifest.cursor = cursor;
      return { cursor: manifest.cursor, user: manifest.user, records };
    },

    // Chunks get new keys and the manifest is written last, so an interrupted write leaves the
    // previous cursor with the records that belong to it.
    async write({ cursor, user, collections }, changedIds) {
      const hasSnapshotEnded = cursor !== null && !manifest?.cursor;
      // Each page of a snapshot would rewrite a large collection, so those wait for its end.
      const isDeferred = (name: CollectionName): boolean =>
        cursor === null && (manifest?.collections[name]?.keys.length ?? 0) > 1;
      const names = COLLECTION_NAMES.filter(
        (name) => hasSnapshotEnded || (changedIds.has(name) && !isDeferred(name)),
      );
      const isUserStored = JSON.stringify(user) === JSON.stringify(manifest?.user);
      if (names.length === 0 && cursor === manifest?.cursor && isUserStored) return;

      const storedKeys = await storage.listKeys(chunkPrefix);
      const generation = (manifest?.generation ?? 0) + 1;
      const entries = { ...manifest?.collections };
      for (const name of names) {
        const entry = hasSnapshotEnded ? undefined : entries[name];
        const isIntact = entry?.keys.every((key) => storedKeys.includes(key));
        entries[name] =
          (entry &&
            isIntact &&
            extendJournal(entry, collections[name], changedIds.get(name) ?? [])) ||
          (await writeChunks(
            `${chunkPrefix}${name}/${generation}/`,
            Object.values<RecordVersion>(collections[name]),
            getByteLimit(name, entries),
          ));
      }
      const nextManifest = { generation, cursor, user, collections: entries };
      await storage.setItem(manifestKey, JSON.stringify(nextManifest));
      manifest = nextManifest;

      const referencedKeys = Object.values(entries).flatMap(({ keys }) => keys);
      await storage.removeItems(storedKeys.filter((key) => !referencedKeys.includes(key)));
    },
  };
}
