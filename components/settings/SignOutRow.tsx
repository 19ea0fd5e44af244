import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common/ListRow';
import { tints } from '@/constants/theme';
import { useSignOut } from '@/hooks/settings/use-sign-out';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation('settings');
  const signOut = useSignOut();
  return (
    <ListRow icon="logout" tint={tints.slate} title={t('signOut.title')} onPress={signOut.run} />
  );
}
