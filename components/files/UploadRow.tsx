import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FileSummary } from '@/components/attachments/FileSummary';
import { UploadFailures } from '@/components/attachments/UploadFailures';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { spacing } from '@/constants/theme';
import { useAttachment } from '@/hooks/attachments/use-attachment';
import { useDiscardAttachment, useHasQueuedDependent } from '@/hooks/attachments/use-uploads';
import type { UploadPayload } from '@/services/outbox/attachment-handlers';

/** A file that is still only on this device. One in a message or note is removed there. */
export function UploadRow({ upload }: { upload: UploadPayload }): ReactElement {
  const { t } = useTranslation('files');
  const state = useAttachment(upload.id);
  const discardAttachment = useDiscardAttachment(upload.id);
  const canRemove = !useHasQueuedDependent(upload.id) && state.status === 'failed';
  const removeButton = (
    <IconButton
      icon="close"
      label={t('actions.removeItem', { name: upload.fileName })}
      onPress={discardAttachment.run}
    />
  );

  return (
    <Card>
      <FileSummary state={state} trailing={canRemove && removeButton} />
      <UploadFailures attachmentIds={[upload.id]} bannerStyle={styles.banner} />
    </Card>
  );
}

const styles = StyleSheet.create({ banner: { margin: spacing.md, marginTop: 0 } });
