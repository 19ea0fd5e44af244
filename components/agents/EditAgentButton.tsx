import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';
import type { AgentPublic } from '@/types/api.generated';

export function EditAgentButton({ agent }: { agent: AgentPublic }): ReactElement | null {
  const { t } = useTranslation('agents');
  if (agent.kind === 'guide' || agent.archived) return null;
  return (
    <IconButton
      icon="tune-variant"
      size={22}
      label={t('form.editTitle')}
      onPress={() => router.navigate(`/agents/${agent.id}/edit`)}
    />
  );
}
