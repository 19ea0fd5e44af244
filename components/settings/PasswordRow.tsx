import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common/ListRow';
import { tints } from '@/constants/theme';
import { useUser } from '@/hooks/use-records';

export function PasswordRow(): ReactElement {
  const { t } = useTranslation('settings');
  const { hasPassword } = useUser();
  return (
    <ListRow
      icon="lock-outline"
      tint={tints.green}
      title={t(hasPassword ? 'password.change' : 'password.set')}
      onPress={() => router.navigate('/settings/password')}
    />
  );
}
