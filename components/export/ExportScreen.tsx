import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { TransferProgress } from '@/components/attachments/TransferProgress';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { spacing, tints } from '@/constants/theme';
import { useExport, useExportSummary } from '@/hooks/export/use-export';
import { useErrorText } from '@/hooks/use-error-text';
import { useLanguage } from '@/hooks/use-language';
import type { ExportSummary } from '@/types/api.generated';
import { formatFileSize } from '@/utils/files';

// The size is an estimate, so the bar does not fill before the download ends.
const MAX_ESTIMATED_PROGRESS = 0.95;

function ExportContents({ summary }: { summary: ExportSummary }): ReactElement {
  const { t } = useTranslation('dataExport');
  const size = formatFileSize(summary.estimatedBytes, useLanguage());
  return (
    <ScrollContent>
      <Text variant="bodyLarge">{t('introduction')}</Text>
      <ListGroup title={t('contents', { size })}>
        <ListRow
          icon="message-text-outline"
          tint={tints.violet}
          title={t('messages', { count: summary.messageCount })}
          description={t('messagesHint')}
        />
        <ListRow
          icon="code-json"
          tint={tints.green}
          title={t('records')}
          description={t('recordsHint')}
        />
        <ListRow
          icon="folder-outline"
          tint={tints.sky}
          title={t('files', { count: summary.fileCount })}
          description={t('filesHint')}
        />
      </ListGroup>
      <Banner icon="shield-lock-outline" text={t('privacy')} />
    </ScrollContent>
  );
}

function ExportFooter({ estimatedBytes }: { estimatedBytes: number }): ReactElement {
  const { t } = useTranslation(['dataExport', 'common']);
  const language = useLanguage();
  const getErrorText = useErrorText();
  const { state, startExport, cancelExport, shareExport } = useExport();

  switch (state.status) {
    case 'idle':
      return <Button icon="tray-arrow-down" label={t('create')} onPress={startExport.run} />;
    case 'downloading':
      return (
        <>
          <Text variant="bodyMedium">
            {t('progress', { size: formatFileSize(state.receivedBytes, language) })}
          </Text>
          <TransferProgress
            progress={Math.min(state.receivedBytes / estimatedBytes, MAX_ESTIMATED_PROGRESS)}
          />
          <Button variant="neutral" label={t('common:actions.cancel')} onPress={cancelExport} />
        </>
      );
    case 'ready':
      return (
        <>
          <Text variant="bodyMedium" accessibilityLiveRegion="polite" style={styles.status}>
            {t('ready', { size: formatFileSize(state.file.sizeBytes, language) })}
          </Text>
          <Button
            icon="export-variant"
            label={t('share')}
            onPress={() => shareExport.run(state.file)}
          />
        </>
      );
    case 'failed':
      return (
        <>
          <Banner tone="error" icon="alert-circle-outline" text={getErrorText(state.errorCode)} />
          <Button label={t('common:actions.tryAgain')} onPress={startExport.run} />
        </>
      );
  }
}

export function ExportScreen(): ReactElement {
  const { t } = useTranslation('dataExport');
  return (
    <Screen title={t('title')}>
      <QueryContent query={useExportSummary()}>
        {(summary) => (
          <>
            <ExportContents summary={summary} />
            <View style={styles.footer}>
              <ExportFooter estimatedBytes={summary.estimatedBytes} />
            </View>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  status: { textAlign: 'center' },
});
