import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ApprovalLoader } from '@/components/approvals/ApprovalLoader';
import { ApprovalScreen } from '@/components/approvals/ApprovalScreen';

export default function ApprovalRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ApprovalLoader approvalId={id}>
      {(approval) => <ApprovalScreen approval={approval} />}
    </ApprovalLoader>
  );
}
