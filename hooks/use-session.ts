import { useStore } from 'zustand';

import type { SessionState } from '@/services/account/session';

import { useRuntime } from './use-runtime';

export function useSession(): SessionState {
  return useStore(useRuntime().session.store);
}

/** Whether the stored session and preferences have been read. */
export function useIsReady(): boolean {
  return useStore(useRuntime().startup, (state) => state.isReady);
}
