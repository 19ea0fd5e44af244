import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/use-account';
import type { Action } from '@/hooks/use-action';
import { useConfirmedAction } from '@/hooks/use-confirmed-action';
import { useRecords } from '@/hooks/use-records';
import { cancelJob } from '@/services/api/jobs';
import type { JobPublic } from '@/types/api.generated';

function getSortTime({ endedAt, createdAt }: JobPublic): number {
  return Date.parse(endedAt ?? createdAt);
}

/** Returns unfinished and finished jobs, latest first. */
export function useJobGroups(): Record<'active' | 'finished', JobPublic[]> {
  const jobs = useRecords('jobs');
  return useMemo(() => {
    const sorted = [...jobs].sort((first, second) => getSortTime(second) - getSortTime(first));
    return {
      active: sorted.filter(({ endedAt }) => endedAt === null),
      finished: sorted.filter(({ endedAt }) => endedAt !== null),
    };
  }, [jobs]);
}

export function useCancelJob(job: JobPublic): Action {
  const { t } = useTranslation('activity');
  const account = useAccount();
  return useConfirmedAction(
    {
      icon: 'stop-circle-outline',
      title: t('jobs.stopQuestion'),
      message: job.title,
      confirmLabel: t('jobs.stop'),
      isDestructive: true,
    },
    () => cancelJob(account, job.id),
  );
}
