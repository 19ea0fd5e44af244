import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ApprovalFormScreen } from '@/components/approvals/ApprovalFormScreen';
import { ApprovalLoader } from '@/components/approvals/ApprovalLoader';

export default function EditApprovalRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ApprovalLoader approvalId={id}>
      {(approval) => <ApprovalFormScreen approval={approval} />}
    </ApprovalLoader>
  );
}
