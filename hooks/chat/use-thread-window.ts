import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { MESSAGE_PAGE_SIZE } from '@/constants/limits';
import { useAccount } from '@/hooks/use-account';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { fetchMessageRange } from '@/services/api/message-ranges';
import type { AgentPublic } from '@/types/api.generated';
import { buildThreadItems, type ThreadItem } from '@/utils/thread-items';

export const THREAD_WINDOW_KEY = 'thread-window';

/** Loads the rows around `sequence`, and pages from there in both directions. */
export function useThreadWindow(
  agent: AgentPublic,
  sequence: number,
): UseInfiniteQueryResult<ThreadItem[]> {
  const account = useAccount();
  const { getCalendarDate } = useDateFormatter();
  return useInfiniteQuery({
    queryKey: [THREAD_WINDOW_KEY, agent.id, sequence],
    queryFn: ({ pageParam }) => fetchMessageRange(account, agent.id, pageParam, MESSAGE_PAGE_SIZE),
    initialPageParam: sequence - MESSAGE_PAGE_SIZE / 2,
    getPreviousPageParam: (_page, _pages, firstSequence) =>
      firstSequence > agent.clearedThroughSequence + 1 ? firstSequence - MESSAGE_PAGE_SIZE : null,
    getNextPageParam: (_page, _pages, firstSequence) =>
      firstSequence + MESSAGE_PAGE_SIZE <= agent.lastSequence
        ? firstSequence + MESSAGE_PAGE_SIZE
        : null,
    select: ({ pages }) =>
      buildThreadItems({
        messages: pages.flat(),
        streamIds: [],
        outboxEntries: [],
        isTurnRunning: false,
        getCalendarDate,
      }),
    gcTime: 0,
  });
}
