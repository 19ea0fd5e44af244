import { useStore } from 'zustand';

import type { Preferences } from '@/storage/repositories/preferences';

import { useRuntime } from './use-runtime';

/** Reads and writes one device preference, like `useState`. */
export function usePreference<Name extends keyof Preferences>(
  name: Name,
): [Preferences[Name], (value: Preferences[Name]) => void] {
  const runtime = useRuntime();
  const currentValue = useStore(runtime.preferences, (preferences) => preferences[name]);
  return [currentValue, (value) => runtime.updatePreferences({ [name]: value })];
}
