import { useJobGroups } from '@/hooks/activity/use-jobs';
import type { JobPublic } from '@/types/api.generated';

/** Returns the agent's queued and running image jobs, latest first. */
export function useUnfinishedImageJobs(agentId: string): JobPublic[] {
  return useJobGroups().active.filter((job) => job.type === 'image' && job.agentId === agentId);
}
