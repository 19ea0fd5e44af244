import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { useRecord } from '@/hooks/use-records';
import { navigateToMessage } from '@/utils/navigation';

interface ShowInChatButtonProps {
  agentId: string | null;
  sequence: number | null;
}

/** Renders nothing once the message's thread is cleared or deleted. */
export function ShowInChatButton({
  agentId,
  sequence,
}: ShowInChatButtonProps): ReactElement | null {
  const { t } = useTranslation('search');
  const agent = useRecord('agents', agentId);
  if (!agent || sequence === null || sequence <= agent.clearedThroughSequence) return null;
  return (
    <Button
      variant="neutral"
      icon="message-text-outline"
      label={t('showInChat')}
      onPress={() => navigateToMessage(agent.id, sequence)}
    />
  );
}
