import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';
import { useFailedUploads, useIsPreparingFiles } from '@/hooks/attachments/use-uploads';
import { useActiveTurnId, useStopTurn } from '@/hooks/chat/use-turn';
import { useAppTheme } from '@/hooks/use-app-theme';
import { getThreadQueueKey } from '@/utils/queue-keys';

import type { ComposerPartProps } from './composer-parts';

/** Becomes Stop during a reply, unless the user has already typed the next message. */
export function SendButton({ agent, draft, canSend, sendDraft }: ComposerPartProps): ReactElement {
  const { t } = useTranslation('chat');
  const { colors } = useAppTheme();
  const activeTurnId = useActiveTurnId(agent);
  const stopTurn = useStopTurn();
  const isPreparingFiles = useIsPreparingFiles(getThreadQueueKey(agent.id));
  const hasFailedUpload = useFailedUploads(draft.attachmentIds).length > 0;
  const isEnabled = canSend && !isPreparingFiles && !hasFailedUpload;

  if (activeTurnId !== null && !canSend) {
    return (
      <IconButton
        icon="stop"
        label={t('composer.stop')}
        color={colors.onError}
        backgroundColor={colors.error}
        onPress={() => stopTurn.run(activeTurnId)}
      />
    );
  }
  return (
    <IconButton
      icon="arrow-up"
      label={t('composer.send')}
      color={colors.onPrimary}
      backgroundColor={isEnabled ? colors.primary : colors.surfaceVariant}
      disabled={!isEnabled}
      onPress={sendDraft.run}
    />
  );
}
