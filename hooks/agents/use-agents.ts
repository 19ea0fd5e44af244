import { useMemo } from 'react';

import { useRecords } from '@/hooks/use-records';
import type { AgentPublic } from '@/types/api.generated';
import { sortByCreation } from '@/utils/record-order';

/** Returns the agents oldest first, so that cards keep their position as messages arrive. */
export function useAgents(): { activeAgents: AgentPublic[]; archivedAgents: AgentPublic[] } {
  const agents = useRecords('agents');
  return useMemo(() => {
    const sortedAgents = sortByCreation(agents);
    return {
      activeAgents: sortedAgents.filter((agent) => !agent.archived),
      archivedAgents: sortedAgents.filter((agent) => agent.archived),
    };
  }, [agents]);
}
