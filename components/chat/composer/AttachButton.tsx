import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';
import { MAX_MESSAGE_ATTACHMENT_COUNT } from '@/constants/file-types';
import { useAttach } from '@/hooks/attachments/use-attach';
import { useIsPreparingFiles } from '@/hooks/attachments/use-uploads';
import { useAppTheme } from '@/hooks/use-app-theme';
import { getThreadQueueKey } from '@/utils/queue-keys';

import type { ComposerPartProps } from './composer-parts';

export function AttachButton({
  agent,
  draft,
  updateDraft,
}: ComposerPartProps): ReactElement | null {
  const { t } = useTranslation('files');
  const { colors } = useAppTheme();
  const queueKey = getThreadQueueKey(agent.id);
  const isPreparingFiles = useIsPreparingFiles(queueKey);
  const showSources = useAttach({
    sources: ['camera', 'photos', 'files'],
    queueKey,
    attachedCount: draft.attachmentIds.length,
    maxCount: MAX_MESSAGE_ATTACHMENT_COUNT,
    onAttach: (id) =>
      updateDraft(({ attachmentIds }) => ({ attachmentIds: [...attachmentIds, id] })),
  });

  // Only a text agent has the tools that read files.
  if (agent.kind !== 'text') return null;
  return (
    <IconButton
      icon="paperclip"
      size={22}
      label={t('attach.title')}
      color={colors.onSurfaceVariant}
      isLoading={isPreparingFiles}
      onPress={showSources}
    />
  );
}
