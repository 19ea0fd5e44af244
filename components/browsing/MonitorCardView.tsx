import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CardProps } from '@/components/chat/cards/card-renderers';
import { SummaryCard } from '@/components/chat/cards/SummaryCard';
import { tints } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useOpenLink } from '@/hooks/use-open-link';
import { useRecord } from '@/hooks/use-records';
import type { JobPublic } from '@/types/api.generated';
import { isAgentReadOnly } from '@/utils/agents';
import { convertInterval, extractHost } from '@/utils/browsing';

import { JobStatusRow } from './JobStatusRow';

export function MonitorCardView({ card }: CardProps<'monitor'>): ReactElement {
  const { t } = useTranslation('browsing');
  const { formatDateTime } = useDateFormatter();
  const openLink = useOpenLink();
  const job = useRecord('jobs', card.jobId);
  const agent = useRecord('agents', job?.agentId);
  const { unit, count } = convertInterval(card.intervalMinutes);

  function getStatusText({ endedAt, dueAt }: JobPublic): string {
    if (endedAt !== null) return t('monitor.ended');
    if (agent && isAgentReadOnly(agent)) return t('monitor.paused');
    return dueAt ? t('monitor.nextCheck', { time: formatDateTime(dueAt) }) : t('monitor.checking');
  }

  return (
    <>
      <SummaryCard
        icon="radar"
        tint={tints.sky}
        title={card.condition}
        details={[`${extractHost(card.url)} · ${t(`monitor.interval.${unit}`, { count })}`]}
        onPress={() => openLink(card.url)}
      />
      {job && <JobStatusRow job={job} text={getStatusText(job)} isBusy={job.state === 'running'} />}
    </>
  );
}
