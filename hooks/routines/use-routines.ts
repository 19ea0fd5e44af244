import { useMemo } from 'react';

import { useAccount } from '@/hooks/use-account';
import { useAction, type Action } from '@/hooks/use-action';
import { useLocalRecords } from '@/hooks/use-local-records';
import { useRecords } from '@/hooks/use-records';
import { runRoutine } from '@/services/api/routines';
import { updateRecord } from '@/services/sync/record-edits';
import type { AgentPublic, RoutinePublic } from '@/types/api.generated';

function sortByCreation<Item extends { createdAt: string }>(records: readonly Item[]): Item[] {
  return [...records].sort(
    (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
  );
}

/** Returns routines oldest first, so that pausing or running one does not move it. */
export function useRoutines(): RoutinePublic[] {
  const routines = useLocalRecords('routines');
  return useMemo(() => sortByCreation(routines), [routines]);
}

/** Returns the agents that can be given a routine, oldest first. */
export function useRoutineAgents(): AgentPublic[] {
  return sortByCreation(useRecords('agents')).filter(
    ({ kind, archived, overLimit }) => kind === 'text' && !archived && !overLimit,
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
