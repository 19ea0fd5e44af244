import { z } from 'zod';

import type { KeyValueStorage } from '@/storage/adapters/key-value-storage';
import { parseStoredValue } from '@/storage/serialization';

const STORAGE_KEY = 'held-occurrences';

/** Returns the ids of the reminder occurrences that ring, or have rung, from a local copy. */
export async function readHeldOccurrences(storage: KeyValueStorage): Promise<string[]> {
  return parseStoredValue(await storage.getItem(STORAGE_KEY), z.array(z.string())) ?? [];
}

export function writeHeldOccurrences(storage: KeyValueStorage, ids: string[]): Promise<void> {
  return ids.length > 0
    ? storage.setItem(STORAGE_KEY, JSON.stringify(ids))
    : storage.removeItems([STORAGE_KEY]);
}
