import type { KeyValueStorage } from '@/storage/adapters/key-value-storage';

/** Increment when a cached record's shape changes. Older caches are dropped and fetched again. */
const CACHE_VERSION = 1;
const CACHE_ROOT = 'cache/';

export function getCachePrefix(userId: string): string {
  return `${CACHE_ROOT}v${CACHE_VERSION}/${userId}/`;
}

/** Removes the caches of other accounts and other versions. */
export async function removeObsoleteCaches(
  storage: KeyValueStorage,
  userId: string,
): Promise<void> {
  const keys = await storage.listKeys(CACHE_ROOT);
  await storage.removeItems(keys.filter((key) => !key.startsWith(getCachePrefix(userId))));
}

/** Stores a value that exists nowhere else. If storage is full, cached threads and then records go. */
export async function setItemEvictingCache(
  storage: KeyValueStorage,
  userId: string,
  key: string,
  value: string,
): Promise<void> {
  for (const evictedPrefix of ['threads/', 'records/']) {
    try {
      return await storage.setItem(key, value);
    } catch {
      await storage.removeItems(await storage.listKeys(getCachePrefix(userId) + evictedPrefix));
    }
  }
  await storage.setItem(key, value);
}

export async function removeCache(storage: KeyValueStorage, userId: string): Promise<void> {
  await storage.removeItems(await storage.listKeys(getCachePrefix(userId)));
}
