import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common/ListRow';
import { tints } from '@/constants/theme';
import { useUser } from '@/hooks/use-records';

export function AccountRow(): ReactElement {
  const { t } = useTranslation();
  const { email, tier, coinBalance } = useUser();
  return (
    <ListRow
      icon="account-circle-outline"
      tint={tints.indigo}
      title={email}
      description={`${t(`tiers.${tier}`)} · ${t('coins', { count: coinBalance })}`}
    />
  );
}
