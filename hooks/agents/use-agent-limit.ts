import { useUser } from '@/hooks/use-records';

import { useAgents } from './use-agents';

/** Returns how many agents count toward the plan's limit: all but the guide and archived ones. */
export function useCountedAgentCount(): number {
  return useAgents().activeAgents.filter(({ kind }) => kind !== 'guide').length;
}

export function useCanCreateAgent(): boolean {
  return useCountedAgentCount() < useUser().agentLimit;
}
