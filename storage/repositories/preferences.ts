import { z } from 'zod';

import type { KeyValueStorage } from '@/storage/adapters/key-value-storage';
import { parseStoredValue } from '@/storage/serialization';
import { adStateSchema } from '@/utils/interstitial-cap';

const STORAGE_KEY = 'preferences';

// Each field has a fallback, so a value stored by another release never resets the others.
const preferencesSchema = z.object({
  adState: adStateSchema,
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
  defaultVoiceId: z.string().nullable().catch(null),
  readsRepliesAloud: z.boolean().catch(false),
});

/** Settings that belong to the device and outlive a sign-out. */
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = preferencesSchema.parse({});

export async function readPreferences(storage: KeyValueStorage): Promise<Preferences> {
  return (
    parseStoredValue(await storage.getItem(STORAGE_KEY), preferencesSchema) ?? DEFAULT_PREFERENCES
  );
}

export function writePreferences(
  storage: KeyValueStorage,
  preferences: Preferences,
): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify(preferences));
}
