import { useCallback, useState } from 'react';
import { useStore } from 'zustand';

import { refreshConnection } from '@/services/realtime/connection';

import { useAccount } from './use-account';

export type ConnectionStatus = 'online' | 'offline' | 'unreachable';

export function useConnectionStatus(): ConnectionStatus {
  return useStore(useAccount().connection, ({ isDeviceOnline, socketStatus, hasSyncFailed }) => {
    if (!isDeviceOnline) return 'offline';
    return socketStatus === 'failed' || hasSyncFailed ? 'unreachable' : 'online';
  });
}

/** Reconnects and syncs, for a Retry button or pull to refresh. */
export function useRefresh(): { isRefreshing: boolean; refresh: () => void } {
  const account = useAccount();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refresh = useCallback(() => {
    setIsRefreshing(true);
    void refreshConnection(account).finally(() => setIsRefreshing(false));
  }, [account]);
  return { isRefreshing, refresh };
}
