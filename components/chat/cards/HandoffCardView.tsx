import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { tints } from '@/constants/theme';
import { useRecord } from '@/hooks/use-records';

import type { CardProps } from './card-renderers';
import { SummaryCard } from './SummaryCard';

export function HandoffCardView({ card }: CardProps<'handoff'>): ReactElement {
  const { t } = useTranslation('handoffs');
  const agent = useRecord('agents', card.agentId);
  const isOutgoing = card.relation === 'target';
  const job = useRecord('jobs', isOutgoing ? card.jobId : null);
  const progressText = job?.state === 'running' ? job.summary : null;
  return (
    <SummaryCard
      icon={isOutgoing ? 'account-arrow-right-outline' : 'account-arrow-left-outline'}
      tint={tints.violet}
      title={t(`relations.${card.relation}`, { name: agent?.name ?? card.agentName })}
      details={job ? [progressText ?? t(`states.${job.state}`)] : []}
      onPress={agent && (() => router.push(`/agents/${agent.id}`))}
    />
  );
}
