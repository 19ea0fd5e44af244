import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useAccount } from '@/hooks/use-account';
import { useConnectionStatus } from '@/hooks/use-connection';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { EMPTY_THREAD } from '@/stores/thread-store';
import type { AgentPublic } from '@/types/api.generated';
import { buildThreadItems, type ThreadItem } from '@/utils/thread-items';

import { useActiveTurnId } from './use-turn';

/** Returns the rows of a thread. Streamed text is not part of them, so a delta changes nothing. */
export function useThreadItems(agent: AgentPublic): ThreadItem[] {
  const { threads, outbox } = useAccount();
  const { getCalendarDate } = useDateFormatter();
  const agentId = agent.id;
  const messages = useStore(threads, (state) => (state.threads[agentId] ?? EMPTY_THREAD).messages);
  const streamIds = useStore(
    threads,
    useShallow((state) => Object.keys((state.threads[agentId] ?? EMPTY_THREAD).streams)),
  );
  const outboxEntries = useStore(
    outbox.store,
    useShallow(({ entries }) =>
      entries
        .filter((entry) => entry.kind === 'message')
        .filter(({ payload }) => payload.agentId === agentId),
    ),
  );
  const isOnline = useConnectionStatus() === 'online';
  const isTurnRunning = useActiveTurnId(agent) !== null && isOnline;

  return useMemo(
    () => buildThreadItems({ messages, streamIds, outboxEntries, isTurnRunning, getCalendarDate }),
    [messages, streamIds, outboxEntries, isTurnRunning, getCalendarDate],
  );
}

export function useStreamedText(agentId: string, messageId: string | null): string {
  return useStore(useAccount().threads, (state) =>
    messageId === null ? '' : (state.threads[agentId]?.streams[messageId]?.text ?? ''),
  );
}
