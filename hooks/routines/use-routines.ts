import { useMemo } from 'react';

import { useAccount } from '@/hooks/use-account';
import { useAction, type Action } from '@/hooks/use-action';
import { useLocalRecords } from '@/hooks/use-local-records';
import { useRecords } from '@/hooks/use-records';
import { runRoutine } from '@/services/api/routines';
import { updateRecord } from '@/services/sync/record-edits';
import type { AgentPublic, RoutinePublic } from '@/types/api.generated';
import { isAgentReadOnly } from '@/utils/agents';
import { sortByCreation } from '@/utils/record-order';

/** Returns routines oldest first, so that pausing or running one does not move it. */
export function useRoutines(): RoutinePublic[] {
  const routines = useLocalRecords('routines');
  return useMemo(() => sortByCreation(routines), [routines]);
}

/** Returns the agents that can be given a routine, oldest first. */
export function useRoutineAgents(): AgentPublic[] {
  return sortByCreation(useRecords('agents')).filter(
    (agent) => agent.kind === 'text' && !isAgentReadOnly(agent),
  );
}

export function useRoutineActions({
  id,
  paused,
}: RoutinePublic): Record<'runNow' | 'togglePaused', Action> {
  const account = useAccount();
  return {
    runNow: useAction(() => runRoutine(account, id)),
    togglePaused: useAction(() => updateRecord(account, 'routines', id, { paused: !paused })),
  };
}
