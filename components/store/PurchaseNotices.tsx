import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { useQueuedReceipts } from '@/hooks/store/use-purchases';
import type { StoreCatalog } from '@/hooks/store/use-store-catalog';
import { useErrorText } from '@/hooks/use-error-text';
import { useOutboxEntryActions } from '@/hooks/use-outbox-entry';

function RejectedReceipt({
  entryId,
  errorCode,
}: {
  entryId: string;
  errorCode: string;
}): ReactElement {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const { discardEntry } = useOutboxEntryActions(entryId);
  return (
    <Banner
      tone="error"
      icon="alert-circle-outline"
      text={getErrorText(errorCode)}
      action={{ label: t('actions.ok'), onPress: discardEntry.run }}
    />
  );
}

/** Says that purchases are unavailable, or that one has not been granted yet. */
export function PurchaseNotices({ catalog }: { catalog: StoreCatalog }): ReactElement {
  const { t } = useTranslation('store');
  const entries = useQueuedReceipts();
  return (
    <>
      {catalog.prices.size === 0 && (
        <Banner icon="cart-off" text={t('errors.billing_unavailable')} />
      )}
      {entries.some(({ errorCode }) => errorCode === null) && (
        <Banner icon="clock-outline" text={t('purchaseQueued')} />
      )}
      {entries.map(
        ({ id, errorCode }) =>
          errorCode !== null && <RejectedReceipt key={id} entryId={id} errorCode={errorCode} />,
      )}
    </>
  );
}
