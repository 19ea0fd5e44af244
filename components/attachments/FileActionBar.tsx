import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { PDF_MIME } from '@/constants/file-types';
import { useExportPdf, useFileActions } from '@/hooks/attachments/use-file-actions';
import { useAppTheme } from '@/hooks/use-app-theme';
import type { AttachmentPublic } from '@/types/api.generated';

import { TransferProgress } from './TransferProgress';

export function FileActionBar({ attachment }: { attachment: AttachmentPublic }): ReactElement {
  const { t } = useTranslation('files');
  const { colors } = useAppTheme();
  const { openFile, shareFile, downloadProgress } = useFileActions();
  const exportPdf = useExportPdf();
  const buttonProps = {
    variant: 'text',
    accessibilityHint: attachment.fileName,
    style: styles.button,
  } as const;

  return (
    <>
      {downloadProgress !== null && <TransferProgress progress={downloadProgress} />}
      <View style={[styles.bar, { borderTopColor: colors.outlineVariant }]}>
        <Button
          {...buttonProps}
          label={t('actions.open')}
          isLoading={openFile.isPending}
          onPress={() => openFile.run(attachment)}
        />
        <Button
          {...buttonProps}
          label={t('actions.share')}
          isLoading={shareFile.isPending}
          onPress={() => shareFile.run(attachment)}
        />
        {attachment.mime !== PDF_MIME && (
          <Button
            {...buttonProps}
            label={t('actions.exportPdf')}
            isLoading={exportPdf.isPending}
            onPress={() => exportPdf.run({ recordType: 'attachments', id: attachment.id })}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', borderTopWidth: StyleSheet.hairlineWidth },
  button: { flexGrow: 1 },
});
