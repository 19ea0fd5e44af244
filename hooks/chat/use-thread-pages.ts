import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/hooks/use-account';
import { useConnectionStatus } from '@/hooks/use-connection';
import { loadNewestPage, loadOlderPage } from '@/services/api/threads';
import { getErrorCode } from '@/utils/app-error';

export interface ThreadPages {
  /** Whether the newest page has come from the server. Until then cached rows are shown. */
  isCurrent: boolean;
  hasOlderPage: boolean;
  isLoading: boolean;
  errorCode: string | null;
  /** Loads the newest page if the thread is not current, and the next older page otherwise. */
  loadNextPage: () => void;
}

export function useThreadPages(agentId: string): ThreadPages {
  const account = useAccount();
  const connectionStatus = useConnectionStatus();
  const isCurrent = useStore(
    account.threads,
    (state) => state.threads[agentId]?.isCurrent ?? false,
  );
  const olderCursor = useStore(
    account.threads,
    (state) => state.threads[agentId]?.olderCursor ?? null,
  );
  const {
    mutate: loadPage,
    isPending,
    error,
  } = useMutation({
    mutationFn: (cursor: string | null) =>
      cursor === null ? loadNewestPage(account, agentId) : loadOlderPage(account, agentId, cursor),
  });

  // `connectionStatus` is a dependency so that a failed load is repeated after reconnecting.
  useEffect(() => {
    if (!isCurrent) loadPage(null);
  }, [account, agentId, isCurrent, connectionStatus, loadPage]);

  return {
    isCurrent,
    hasOlderPage: olderCursor !== null,
    isLoading: isPending,
    errorCode: error && getErrorCode(error),
    loadNextPage() {
      if (isPending) return;
      if (!isCurrent) loadPage(null);
      else if (olderCursor !== null) loadPage(olderCursor);
    },
  };
}
