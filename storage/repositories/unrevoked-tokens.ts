import { z } from 'zod';

import type { SecureStorage } from '@/services/device/secure-storage';
import { parseStoredValue } from '@/storage/serialization';

const STORAGE_KEY = 'unrevoked-tokens';

/** Returns the tokens of signed-out sessions that the server may still accept. */
export async function readUnrevokedTokens(storage: SecureStorage): Promise<string[]> {
  return parseStoredValue(await storage.getItem(STORAGE_KEY), z.array(z.string())) ?? [];
}

export function writeUnrevokedTokens(storage: SecureStorage, tokens: string[]): Promise<void> {
  return tokens.length > 0
    ? storage.setItem(STORAGE_KEY, JSON.stringify(tokens))
    : storage.removeItem(STORAGE_KEY);
}
