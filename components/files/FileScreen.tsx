import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FileActionBar } from '@/components/attachments/FileActionBar';
import { FileSummary } from '@/components/attachments/FileSummary';
import { ImageTile } from '@/components/attachments/ImageTile';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { RecordsPlaceholder } from '@/components/common/RecordsPlaceholder';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { Section } from '@/components/common/Section';
import { useDeleteVersions, useFile } from '@/hooks/attachments/use-files';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import type { AttachmentPublic } from '@/types/api.generated';
import { isImage, type VersionedFile } from '@/utils/files';

function FileVersions({ file }: { file: VersionedFile }): ReactElement {
  const { t } = useTranslation('files');
  const { colors } = useAppTheme();
  const { formatDateTime } = useDateFormatter();
  const deleteVersions = useDeleteVersions(file);
  const [currentVersion, ...earlierVersions] = file.versions;
  const hasEarlierVersions = earlierVersions.length > 0;

  function renderVersion(attachment: AttachmentPublic): ReactElement {
    const deleteButton = (
      <IconButton
        icon="delete-outline"
        size={20}
        color={colors.onSurfaceVariant}
        label={t('delete.version', { version: attachment.version })}
        onPress={() => deleteVersions.run([attachment])}
      />
    );
    return (
      <Card key={attachment.id}>
        <FileSummary
          state={{ status: 'stored', file: attachment }}
          caption={formatDateTime(attachment.createdAt)}
          showsFirstVersion={hasEarlierVersions}
          trailing={hasEarlierVersions && deleteButton}
        />
        <FileActionBar attachment={attachment} />
      </Card>
    );
  }

  return (
    <ScrollContent>
      {isImage(currentVersion) && (
        <ImageTile attachmentId={currentVersion.id} style={styles.image} />
      )}
      <Section title={hasEarlierVersions ? t('currentVersion') : undefined}>
        {renderVersion(currentVersion)}
      </Section>
      {hasEarlierVersions && (
        <Section title={t('earlierVersions')}>{earlierVersions.map(renderVersion)}</Section>
      )}
      <ListGroup>
        <ListRow
          icon="delete-outline"
          title={t('delete.file')}
          isDestructive
          isLoading={deleteVersions.isPending}
          onPress={() => deleteVersions.run(file.versions)}
        />
      </ListGroup>
    </ScrollContent>
  );
}

export function FileScreen({ fileId }: { fileId: string }): ReactElement {
  const { t } = useTranslation('files');
  const file = useFile(fileId);
  return (
    <Screen title={file?.versions[0].fileName ?? t('categories.other')}>
      {file ? (
        <FileVersions file={file} />
      ) : (
        <RecordsPlaceholder emoji="🗂️" title={t('missing.title')} hint={t('missing.hint')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ image: { height: 260 } });
