import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';
import { useReusePrompt } from '@/hooks/images/use-reuse-prompt';
import { useRecord } from '@/hooks/use-records';

/** Hidden when a handoff has posted the card to a text agent's thread. */
export function ReusePromptButton({
  agentId,
  prompt,
}: {
  agentId: string;
  prompt: string;
}): ReactElement | null {
  const { t } = useTranslation('images');
  const reusePrompt = useReusePrompt(agentId, prompt);
  if (useRecord('agents', agentId)?.kind !== 'image') return null;
  return (
    <IconButton icon="refresh" size={22} label={t('card.reusePrompt')} onPress={reusePrompt.run} />
  );
}
