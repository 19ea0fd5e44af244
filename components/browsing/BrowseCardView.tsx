import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CardProps } from '@/components/chat/cards/card-renderers';
import { SummaryCard } from '@/components/chat/cards/SummaryCard';
import { tints } from '@/constants/theme';
import { useRecord } from '@/hooks/use-records';
import { extractHost, parseBrowseProgress } from '@/utils/browsing';

import { BrowseSteps } from './BrowseSteps';
import { JobStatusRow } from './JobStatusRow';

export function BrowseCardView({ card }: CardProps<'browse'>): ReactElement {
  const { t } = useTranslation('browsing');
  const job = useRecord('jobs', card.jobId);
  const { steps, isAwaitingApproval } = parseBrowseProgress(job?.result);
  const status = job?.state === 'running' && isAwaitingApproval ? 'awaitingApproval' : job?.state;

  return (
    <>
      <SummaryCard
        icon="web"
        tint={tints.blue}
        title={card.goal}
        details={[extractHost(card.url)]}
      />
      {steps.length > 0 && <BrowseSteps steps={steps} />}
      {job && status && (
        <JobStatusRow job={job} text={t(`browse.states.${status}`)} isBusy={status === 'running'} />
      )}
    </>
  );
}
