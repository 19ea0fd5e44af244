import { useMemo } from 'react';

import { useAccount } from '@/hooks/use-account';
import { useAction, type Action } from '@/hooks/use-action';
import { useRecords } from '@/hooks/use-records';
import { cancelImageJob } from '@/services/api/images';
import type { JobPublic } from '@/types/api.generated';

/** Returns the agent's queued and running image jobs, oldest first. */
export function useUnfinishedImageJobs(agentId: string): JobPublic[] {
  const jobs = useRecords('jobs');
  return useMemo(
    () =>
      jobs
        .filter((job) => job.type === 'image' && job.agentId === agentId && job.endedAt === null)
        .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt)),
    [jobs, agentId],
  );
}

export function useCancelJob(job: JobPublic): Action {
  const account = useAccount();
  return useAction(() => cancelImageJob(account, job.id));
}
