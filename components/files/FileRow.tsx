import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { FileSummary } from '@/components/attachments/FileSummary';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import type { VersionedFile } from '@/utils/files';

export function FileRow({ file }: { file: VersionedFile }): ReactElement {
  const { formatDateTime } = useDateFormatter();
  const [currentVersion] = file.versions;
  const changeTime = formatDateTime(currentVersion.createdAt);

  return (
    <Touchable
      label={currentVersion.fileName}
      accessibilityHint={changeTime}
      onPress={() => router.navigate({ pathname: '/files/[id]', params: { id: file.id } })}
    >
      <Card>
        <FileSummary
          state={{ status: 'stored', file: currentVersion }}
          caption={changeTime}
          trailing={<Icon name="chevron-right" size={20} />}
        />
      </Card>
    </Touchable>
  );
}
