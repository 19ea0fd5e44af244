import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';
import { useExportPdf } from '@/hooks/attachments/use-file-actions';
import { useShareText } from '@/hooks/chat/use-text-actions';
import { useAppTheme } from '@/hooks/use-app-theme';
import type { MessagePublic } from '@/types/api.generated';

import { CopyButton } from './CopyButton';

export function ReplyActions({ message }: { message: MessagePublic }): ReactElement {
  const { t } = useTranslation(['chat', 'files']);
  const { colors } = useAppTheme();
  const shareText = useShareText(message.text);
  const exportPdf = useExportPdf();
  const iconProps = { size: 18, color: colors.onSurfaceVariant };
  return (
    <>
      <CopyButton text={message.text} label={t('actions.copy')} />
      <IconButton
        {...iconProps}
        icon="share-variant-outline"
        label={t('actions.share')}
        onPress={shareText.run}
      />
      <IconButton
        {...iconProps}
        icon="file-pdf-box"
        label={t('files:actions.exportReply')}
        isLoading={exportPdf.isPending}
        onPress={() => exportPdf.run({ recordType: 'messages', id: message.id })}
      />
    </>
  );
}
