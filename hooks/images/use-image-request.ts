import type { UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/use-account';
import { useAction, type Action } from '@/hooks/use-action';
import { useDialog } from '@/hooks/use-overlays';
import { defineAccountScoped } from '@/services/account/account-scoped';
import { createImage } from '@/services/api/images';
import type { ImageCard, PriceQuote } from '@/types/api.generated';
import { getErrorCode } from '@/utils/app-error';

type ImageOrder = Pick<ImageCard, 'prompt' | 'aspectRatio'> & { agentId: string };

// An order keeps its job id until the server confirms it, so a retry after a timeout pays once.
const getUnconfirmedJobIds = defineAccountScoped(() => new Map<string, string>());

/** Orders an image at the price that the user saw, and asks again if the price has changed. */
export function useImageRequest(
  priceQuery: UseQueryResult<PriceQuote>,
  onAccepted: () => void,
): Action<[order: ImageOrder, shownPrice: number]> {
  const { t } = useTranslation('images');
  const account = useAccount();
  const dialog = useDialog();

  function confirmPrice(price: number, previousPrice: number): Promise<boolean> {
    return dialog.confirm({
      icon: 'tag-outline',
      title: t('priceChange.title'),
      message: t('priceChange.message', { count: price, previousPrice }),
      confirmLabel: t('priceChange.confirm', { count: price }),
    });
  }

  async function submitOrder(order: ImageOrder, expectedPrice: number): Promise<void> {
    const jobIds = getUnconfirmedJobIds(account);
    const orderKey = JSON.stringify(order);
    const id = jobIds.get(orderKey) ?? randomUUID();
    jobIds.set(orderKey, id);
    try {
      await createImage(account, { ...order, id, expectedPrice });
    } finally {
      void account.sync.pull();
    }
    jobIds.delete(orderKey);
    onAccepted();
  }

  async function requestImage(order: ImageOrder, shownPrice: number): Promise<void> {
    const { data: quote } = await priceQuery.refetch({ throwOnError: true });
    if (!quote?.isAvailable) return;
    const price = quote.coinsPerImage;
    if (price !== shownPrice && !(await confirmPrice(price, shownPrice))) return;
    try {
      await submitOrder(order, price);
    } catch (error) {
      if (getErrorCode(error) === 'price_changed') await priceQuery.refetch();
      throw error;
    }
  }

  return useAction(requestImage);
}
