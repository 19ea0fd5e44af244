import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common/ListRow';
import { tints } from '@/constants/theme';

export function ExportRow(): ReactElement {
  const { t } = useTranslation('dataExport');
  return (
    <ListRow
      icon="tray-arrow-down"
      tint={tints.sky}
      title={t('title')}
      description={t('description')}
      onPress={() => router.navigate('/settings/export')}
    />
  );
}
