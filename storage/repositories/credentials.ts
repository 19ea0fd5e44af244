import { z } from 'zod';

import type { SecureStorage } from '@/services/device/secure-storage';
import { parseStoredValue } from '@/storage/serialization';
import type { UserPublic } from '@/types/api.generated';

const STORAGE_KEY = 'credentials';

const userShape = z.object({ id: z.string(), email: z.string(), timezone: z.string() });
export const storedUserSchema = z.custom<UserPublic>((value) => userShape.safeParse(value).success);
const credentialsSchema = z.object({ token: z.string(), user: storedUserSchema });

/** The session token, with the user as of sign-in so that the app can start with no cache. */
export type Credentials = z.infer<typeof credentialsSchema>;

export async function readCredentials(storage: SecureStorage): Promise<Credentials | null> {
  return parseStoredValue(await storage.getItem(STORAGE_KEY), credentialsSchema);
}

export function writeCredentials(storage: SecureStorage, credentials: Credentials): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify(credentials));
}

export function removeCredentials(storage: SecureStorage): Promise<void> {
  return storage.removeItem(STORAGE_KEY);
}
