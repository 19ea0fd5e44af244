import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common/ListRow';
import { tints } from '@/constants/theme';

export function OperatorStatusRow(): ReactElement {
  const { t } = useTranslation('status');
  return (
    <ListRow
      icon="server-outline"
      tint={tints.slate}
      title={t('title')}
      description={t('description')}
      onPress={() => router.navigate('/settings/status')}
    />
  );
}
