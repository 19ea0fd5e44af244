import { useAccount } from '@/hooks/use-account';
import { useAction, type Action } from '@/hooks/use-action';
import { updateAgent } from '@/services/api/agents';

export function useSaveTokenLimit(): Action<[agentId: string, dailyTokenLimit: number | null]> {
  const account = useAccount();
  return useAction((agentId, dailyTokenLimit) =>
    updateAgent(account, agentId, { dailyTokenLimit }),
  );
}
