import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common/ListRow';

export function DeleteAccountRow(): ReactElement {
  const { t } = useTranslation('accountDeletion');
  return (
    <ListRow
      icon="account-remove-outline"
      title={t('title')}
      isDestructive
      onPress={() => router.navigate('/settings/delete-account')}
    />
  );
}
