import { unavailableAds, type InterstitialAds, type RewardedAds } from '@/services/device/ads';
import type { Billing, BillingProduct, PurchaseResult } from '@/services/device/billing';

/** Approves each purchase with the receipt `receipt:<productId>`. */
class FakeBilling implements Billing {
  private readonly listeners = new Set<(receipt: string) => void>();

  readonly setUser = jest.fn();
  readonly getProducts = jest.fn(async (): Promise<BillingProduct[]> => []);
  readonly purchase = jest.fn(async (productId: string): Promise<PurchaseResult> => ({
    status: 'purchased',
    receipt: `receipt:${productId}`,
  }));
  readonly restore = jest.fn(async (): Promise<string[]> => []);

  onEntitlementChange(listener: (receipt: string) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emitReceipt(receipt: string): void {
    this.listeners.forEach((listener) => listener(receipt));
  }
}

/** Ads do not load until a test gives `load` an implementation. */
export function createFakeVendors() {
  return {
    billing: new FakeBilling(),
    interstitialAds: { load: jest.fn((unavailableAds as InterstitialAds).load) },
    rewardedAds: { load: jest.fn((unavailableAds as RewardedAds).load) },
  };
}
