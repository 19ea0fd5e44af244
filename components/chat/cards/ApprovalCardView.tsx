import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ApprovalPanel } from '@/components/approvals/ApprovalPanel';
import { Banner } from '@/components/common/Banner';
import { useRecord } from '@/hooks/use-records';

import type { CardProps } from './card-renderers';

export function ApprovalCardView({ card }: CardProps<'approval'>): ReactElement {
  const { t } = useTranslation('approvals');
  const approval = useRecord('approvals', card.approvalId);
  // The message arrives by socket, ahead of the sync that brings its approval.
  if (!approval) return <Banner icon="hand-back-right-outline" text={t('loading')} />;
  return <ApprovalPanel approval={approval} />;
}
