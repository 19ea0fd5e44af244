import { useStore } from 'zustand';

import { useAccount } from '@/hooks/use-account';
import { useAction, type Action } from '@/hooks/use-action';
import { cancelTurn, retryTurn } from '@/services/api/threads';
import type { AgentPublic } from '@/types/api.generated';

/** Returns the running turn. The socket's report counts only until the synced agent catches up. */
export function useActiveTurnId(agent: AgentPublic): string | null {
  return useStore(useAccount().threads, (state) => {
    const turnUpdate = state.threads[agent.id]?.turnUpdate;
    if (!turnUpdate || turnUpdate.sequence < agent.lastSequence) return agent.activeTurnId;
    if (turnUpdate.sequence > agent.lastSequence) return turnUpdate.turnId;
    // The agent does not report a turn that is still queued.
    return agent.activeTurnId ?? turnUpdate.turnId;
  });
}

export function useStopTurn(): Action<[turnId: string]> {
  const account = useAccount();
  return useAction((turnId: string) => cancelTurn(account, turnId));
}

export function useRetryTurn(): Action<[turnId: string]> {
  const account = useAccount();
  return useAction((turnId: string) => retryTurn(account, turnId));
}
