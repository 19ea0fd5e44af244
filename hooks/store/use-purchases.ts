import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useAccount } from '@/hooks/use-account';
import { useAction, type Action } from '@/hooks/use-action';
import { useSnackbar } from '@/hooks/use-overlays';
import {
  listReceiptEntries,
  purchaseProduct,
  restorePurchases,
} from '@/services/billing/purchases';
import type { OutboxEntry } from '@/services/outbox/outbox';

interface Checkout {
  /** `successText` is shown once the server has granted the product. */
  buyProduct: (productId: string, successText: string) => void;
  pendingProductId: string | null;
}

export function useCheckout(): Checkout {
  const account = useAccount();
  const showSnackbar = useSnackbar();
  const [latestProductId, setLatestProductId] = useState<string | null>(null);

  const purchase = useAction(async (productId: string, successText: string) => {
    setLatestProductId(productId);
    if (await purchaseProduct(account, productId)) showSnackbar(successText);
  });

  return {
    buyProduct: purchase.run,
    pendingProductId: purchase.isPending ? latestProductId : null,
  };
}

export function useRestorePurchases(): Action {
  const { t } = useTranslation('store');
  const account = useAccount();
  const showSnackbar = useSnackbar();
  return useAction(async () => {
    const outcome = await restorePurchases(account);
    if (outcome !== 'queued') showSnackbar(t(`restore.${outcome}`));
  });
}

/** Returns the receipts that the server has not accepted yet, or has rejected. */
export function useQueuedReceipts(): OutboxEntry<'receipt'>[] {
  return useStore(
    useAccount().outbox.store,
    useShallow(({ entries }) => listReceiptEntries(entries)),
  );
}
