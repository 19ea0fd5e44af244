import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { useRecord } from '@/hooks/use-records';
import type { ApprovalPublic } from '@/types/api.generated';

import { ApprovalPanel } from './ApprovalPanel';

export function ApprovalScreen({ approval }: { approval: ApprovalPublic }): ReactElement {
  const { t } = useTranslation('approvals');
  const agent = useRecord('agents', approval.agentId);
  return (
    <Screen title={agent?.name ?? t('title')} emoji={agent?.icon}>
      <ScrollContent>
        <ApprovalPanel approval={approval} />
        <Button
          variant="text"
          icon="chat-outline"
          label={t('openChat')}
          onPress={() => router.navigate(`/agents/${approval.agentId}`)}
        />
      </ScrollContent>
    </Screen>
  );
}
