import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { useRestorePurchases } from '@/hooks/store/use-purchases';
import { useConnectionStatus } from '@/hooks/use-connection';

export function RestoreButton(): ReactElement {
  const { t } = useTranslation('store');
  const isOnline = useConnectionStatus() === 'online';
  const restorePurchases = useRestorePurchases();
  return (
    <Button
      variant="text"
      label={t('restore.action')}
      disabled={!isOnline}
      isLoading={restorePurchases.isPending}
      onPress={restorePurchases.run}
    />
  );
}
