import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useJobGroups } from '@/hooks/activity/use-jobs';

import { GroupedList } from './GroupedList';
import { JobRow } from './JobRow';

export function JobsTab(): ReactElement {
  const { t } = useTranslation('activity');
  const groups = useJobGroups();
  return (
    <GroupedList
      groups={groups}
      renderRecord={(job) => <JobRow job={job} />}
      emptyState={{ emoji: '⚙️', title: t('jobs.emptyTitle'), hint: t('jobs.emptyHint') }}
    />
  );
}
