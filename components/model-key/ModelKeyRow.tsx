import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common/ListRow';
import { tints } from '@/constants/theme';

export function ModelKeyRow(): ReactElement {
  const { t } = useTranslation('models');
  return (
    <ListRow
      icon="key-outline"
      tint={tints.orange}
      title={t('title')}
      description={t('description')}
      onPress={() => router.navigate('/settings/model-key')}
    />
  );
}
