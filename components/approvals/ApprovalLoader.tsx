import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordsPlaceholder } from '@/components/common/RecordsPlaceholder';
import { Screen } from '@/components/common/Screen';
import { useRecord } from '@/hooks/use-records';
import type { ApprovalPublic } from '@/types/api.generated';

interface ApprovalLoaderProps {
  approvalId: string;
  children: (approval: ApprovalPublic) => ReactElement;
}

export function ApprovalLoader({ approvalId, children }: ApprovalLoaderProps): ReactElement {
  const { t } = useTranslation('approvals');
  const approval = useRecord('approvals', approvalId);
  if (approval) return <Fragment key={approval.id}>{children(approval)}</Fragment>;
  return (
    <Screen title={t('title')}>
      <RecordsPlaceholder emoji="🗂️" title={t('missing.title')} hint={t('missing.hint')} />
    </Screen>
  );
}
