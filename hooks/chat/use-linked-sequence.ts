import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { useAccount } from '@/hooks/use-account';
import type { AgentPublic } from '@/types/api.generated';

export function showLatestMessages(): void {
  router.setParams({ message: undefined });
}

/** Returns the sequence of the message that the route links to, until the user sends a message. */
export function useLinkedSequence(agent: AgentPublic): number | null {
  const { outbox } = useAccount();
  const sequence = Number(useLocalSearchParams<{ message?: string }>().message);
  const isLinked = Number.isInteger(sequence) && sequence > agent.clearedThroughSequence;

  useEffect(() => {
    if (!isLinked) return;
    const initialIds = new Set(outbox.entries.map(({ id }) => id));
    return outbox.store.subscribe(({ entries }) => {
      const hasNewMessage = entries.some(
        ({ id, kind, payload }) =>
          kind === 'message' && payload.agentId === agent.id && !initialIds.has(id),
      );
      if (hasNewMessage) showLatestMessages();
    });
  }, [outbox, agent.id, isLinked]);

  return isLinked ? sequence : null;
}
