import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordList } from '@/components/common/RecordList';
import { Screen } from '@/components/common/Screen';
import { useFiles } from '@/hooks/attachments/use-files';
import { useUploads } from '@/hooks/attachments/use-uploads';

import { FileRow } from './FileRow';
import { UploadRow } from './UploadRow';

export function FilesScreen(): ReactElement {
  const { t } = useTranslation('files');
  const uploads = useUploads();
  const files = useFiles();
  const rows = useMemo(() => [...uploads, ...files], [uploads, files]);

  return (
    <Screen title={t('title')}>
      <RecordList
        records={rows}
        renderRecord={(row) =>
          'versions' in row ? <FileRow file={row} /> : <UploadRow upload={row.payload} />
        }
        emptyState={{ emoji: '🗂️', title: t('empty.title'), hint: t('empty.hint') }}
      />
    </Screen>
  );
}
