import type { KeyValueStorage } from '@/storage/adapters/key-value-storage';

/** Removes the account's items of every repository. Their keys hold `userId` as a segment. */
export async function removeUserItems(storage: KeyValueStorage, userId: string): Promise<void> {
  const keys = await storage.listKeys('');
  await storage.removeItems(keys.filter((key) => key.split('/').includes(userId)));
}
