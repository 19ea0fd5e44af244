import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';
import { useClearThread } from '@/hooks/chat/use-clear-thread';
import type { AgentPublic } from '@/types/api.generated';

export function ClearThreadButton({ agent }: { agent: AgentPublic }): ReactElement | null {
  const { t } = useTranslation('chat');
  const clearThread = useClearThread(agent);
  if (agent.lastSequence <= agent.clearedThroughSequence) return null;
  return (
    <IconButton
      icon="broom"
      size={22}
      label={t('clear.action')}
      isLoading={clearThread.isPending}
      onPress={clearThread.run}
    />
  );
}
