import type { AxiosInstance } from 'axios';

import type { Billing } from '@/services/device/billing';

import type { RequestChoice } from './choice';

const PRICES: Record<string, string> = {
  starter_monthly: '$4.99',
  plus_monthly: '$9.99',
  pro_monthly: '$19.99',
  coins_50: '$1.99',
  coins_150: '$4.99',
  coins_500: '$14.99',
};

/** A store that charges nothing. The dev server signs its receipts. */
export function createFakeBilling(devServer: AxiosInstance, requestChoice: RequestChoice): Billing {
  let currentUserId: string | null = null;
  const getReceiptsPath = (): string => `/dev/store/${currentUserId}/receipts`;

  return {
    setUser(userId) {
      currentUserId = userId;
    },
    getProducts: async () =>
      Object.entries(PRICES).map(([id, localizedPrice]) => ({ id, localizedPrice })),
    async purchase(productId) {
      const message = `${productId} for ${PRICES[productId]}. Nothing is charged.`;
      const choice = await requestChoice('Test purchase', message, ['Fail', 'Cancel', 'Approve']);
      if (choice === 'Fail') throw new Error(`The payment for productId=${productId} was declined`);
      if (choice === 'Cancel') return { status: 'cancelled' };
      const { data: receipt } = await devServer.post<string>(getReceiptsPath(), { productId });
      return { status: 'purchased', receipt };
    },
    restore: async () => (await devServer.get<string[]>(getReceiptsPath())).data,
    // Its subscriptions do not renew, so that moving the dev clock shows an expiry.
    onEntitlementChange: () => () => undefined,
  };
}
