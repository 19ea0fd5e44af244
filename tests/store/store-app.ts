import { TestApp } from '@/tests/support/test-app';
import type { StorePublic, UserPublic } from '@/types/api.generated';

export const STORE: StorePublic = {
  isBillingAvailable: true,
  plans: [
    { productId: 'starter_monthly', tier: 'starter', agentLimit: 5 },
    { productId: 'plus_monthly', tier: 'plus', agentLimit: 15 },
    { productId: 'pro_monthly', tier: 'pro', agentLimit: 50 },
  ],
  coinPacks: [{ productId: 'coins_50', coinCount: 50 }],
  subscription: null,
  rewardOffer: {
    isAvailable: true,
    coinCount: 3,
    dailyLimit: 5,
    remainingCount: 5,
    resetsAt: '2027-01-09T00:00:00Z',
  },
};

export function acceptReceipts({ server }: TestApp): void {
  server.onRequest<{ receipt: string }>('POST /purchases', ({ body }) => {
    const plan = STORE.plans.find(({ productId }) => body.receipt === `receipt:${productId}`);
    return plan
      ? server.updateUser({ tier: plan.tier, agentLimit: plan.agentLimit })
      : server.updateUser({ coinBalance: server.user.coinBalance + 50 });
  });
}

/** Returns an app whose store sells every product for $1.99 and whose server accepts receipts. */
export function createStoreApp(user: Partial<UserPublic> = {}): TestApp {
  const app = new TestApp({ coinBalance: 20, ...user });
  app.server.onRequest('GET /store', () => STORE);
  app.services.billing.getProducts.mockResolvedValue(
    [...STORE.plans, ...STORE.coinPacks].map(({ productId }) => ({
      id: productId,
      localizedPrice: '$1.99',
    })),
  );
  acceptReceipts(app);
  return app;
}
