import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';

import { useAccount } from '@/hooks/use-account';
import { useConnectionStatus } from '@/hooks/use-connection';
import { markThreadRead } from '@/services/api/agents';
import type { AgentPublic } from '@/types/api.generated';
import { logUnexpectedError } from '@/utils/app-error';

/** Marks the thread as read while its screen is focused and the app is in the foreground. */
export function useMarkRead({ id, unreadCount, lastSequence }: AgentPublic): void {
  const account = useAccount();
  const isOnline = useConnectionStatus() === 'online';
  useFocusEffect(
    useCallback(() => {
      if (unreadCount === 0 || !isOnline) return;
      function markReadIfVisible(): void {
        if (AppState.currentState === 'background') return;
        markThreadRead(account, id, lastSequence).catch(logUnexpectedError);
      }
      markReadIfVisible();
      const subscription = AppState.addEventListener('change', markReadIfVisible);
      return () => subscription.remove();
    }, [account, id, unreadCount, lastSequence, isOnline]),
  );
}
