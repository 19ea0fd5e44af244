import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenLink, type ScreenName } from '@/components/chat/cards/ScreenLinkCardView';
import { Banner } from '@/components/common/Banner';
import { useRetryTurn } from '@/hooks/chat/use-turn';
import { useErrorText } from '@/hooks/use-error-text';

import type { MessagePartProps } from './message-parts';

/** The screen on which the user can remove the cause of an error. */
const SCREEN_BY_ERROR_CODE: Record<string, ScreenName> = {
  agent_budget_reached: 'usage',
  model_key_missing: 'model_key',
  model_quota_exceeded: 'model_key',
  personal_key_out_of_credit: 'model_key',
  personal_key_rejected: 'model_key',
  personal_model_not_found: 'model_key',
};

export function TurnFailure({ message }: MessagePartProps): ReactElement | null {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const retryTurn = useRetryTurn();
  const { agentId, error, toolCall, turnId } = message;
  if (!error || toolCall) return null;

  const screen = SCREEN_BY_ERROR_CODE[error.code];
  const action = turnId
    ? {
        label: t('actions.retry'),
        onPress: () => retryTurn.run(turnId),
        isLoading: retryTurn.isPending,
      }
    : undefined;
  return (
    <>
      <Banner
        tone="error"
        icon="alert-circle-outline"
        text={getErrorText(error.code)}
        action={action}
      />
      {screen && <ScreenLink screen={screen} agentId={agentId} />}
    </>
  );
}
