import { useQuery, type UseInfiniteQueryResult, type UseQueryResult } from '@tanstack/react-query';

import { THREAD_WINDOW_KEY } from '@/hooks/chat/use-thread-window';
import { useAccount } from '@/hooks/use-account';
import { useAction, type Action } from '@/hooks/use-action';
import { usePagedQuery } from '@/hooks/use-paged-query';
import { useRefetchOnFocus } from '@/hooks/use-refetch-on-focus';
import { fetchAction, fetchHistoryPage, undoAction } from '@/services/api/history';
import type { ActionPublic } from '@/types/api.generated';

const HISTORY_KEY = 'history';

export function useHistory(agentId: string | undefined): UseInfiniteQueryResult<ActionPublic[]> {
  const account = useAccount();
  return usePagedQuery([HISTORY_KEY, 'list', agentId], (cursor) =>
    fetchHistoryPage(account, { agentId, cursor }),
  );
}

export function useHistoryAction(actionId: string): UseQueryResult<ActionPublic> {
  const account = useAccount();
  const query = useQuery({
    queryKey: [HISTORY_KEY, actionId],
    queryFn: () => fetchAction(account, actionId),
  });
  useRefetchOnFocus(query.refetch);
  return query;
}

export function useUndo(actionId: string): Action {
  const account = useAccount();
  return useAction(async () => {
    await undoAction(account, actionId);
    await Promise.all(
      [HISTORY_KEY, THREAD_WINDOW_KEY].map((key) =>
        account.queryClient.invalidateQueries({ queryKey: [key] }),
      ),
    );
  });
}
