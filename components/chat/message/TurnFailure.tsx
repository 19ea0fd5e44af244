import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { useRetryTurn } from '@/hooks/chat/use-turn';
import { useErrorText } from '@/hooks/use-error-text';

import type { MessagePartProps } from './message-parts';

/** Says why a turn failed. Only the thread's latest turn can be retried. */
export function TurnFailure({ message, isLatest }: MessagePartProps): ReactElement | null {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const retryTurn = useRetryTurn();
  const { error, toolCall, turnId } = message;
  if (!error || toolCall) return null;

  const action =
    isLatest && turnId
      ? {
          label: t('actions.retry'),
          onPress: () => retryTurn.run(turnId),
          isLoading: retryTurn.isPending,
        }
      : undefined;
  return (
    <Banner
      tone="error"
      icon="alert-circle-outline"
      text={getErrorText(error.code)}
      action={action}
    />
  );
}
