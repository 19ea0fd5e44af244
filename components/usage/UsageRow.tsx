import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common/ListRow';
import { tints } from '@/constants/theme';

export function UsageRow(): ReactElement {
  const { t } = useTranslation('usage');
  return (
    <ListRow
      icon="chart-bar"
      tint={tints.indigo}
      title={t('title')}
      description={t('description')}
      onPress={() => router.navigate('/usage')}
    />
  );
}
