import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';
import { useActiveTurnId, useStopTurn } from '@/hooks/chat/use-turn';
import { useAppTheme } from '@/hooks/use-app-theme';

import type { ComposerPartProps } from './composer-parts';

/** Becomes Stop during a reply, unless the user has already typed the next message. */
export function SendButton({ agent, canSend, sendDraft }: ComposerPartProps): ReactElement {
  const { t } = useTranslation('chat');
  const { colors } = useAppTheme();
  const activeTurnId = useActiveTurnId(agent);
  const stopTurn = useStopTurn();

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
      backgroundColor={canSend ? colors.primary : colors.surfaceVariant}
      disabled={!canSend}
      onPress={sendDraft.run}
    />
  );
}
