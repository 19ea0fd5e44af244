import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { useSendWithoutFailedFiles } from '@/hooks/attachments/use-uploads';
import type { OutboxEntry } from '@/services/outbox/outbox';

import { AttachmentList } from './AttachmentList';

export function QueuedAttachments({ entry }: { entry: OutboxEntry<'message'> }): ReactElement {
  const { t } = useTranslation('files');
  const sendRemainder = useSendWithoutFailedFiles(entry);
  return (
    <>
      <AttachmentList attachmentIds={entry.payload.attachmentIds ?? []} isFromUser />
      {sendRemainder && (
        <Button
          variant="tonal"
          label={t('actions.sendWithoutFailed')}
          onPress={sendRemainder.run}
          style={styles.button}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-end' } });
