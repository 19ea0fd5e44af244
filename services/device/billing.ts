import { AppError } from '@/utils/app-error';

export interface BillingProduct {
  /** An id from the server's catalog, such as `plus_monthly` or `coins_50`. */
  id: string;
  /** The price as the device's store formats it, such as "$4.99". */
  localizedPrice: string;
}

export type PurchaseResult = { status: 'purchased'; receipt: string } | { status: 'cancelled' };

/** The device's store. It only yields receipts; the server decides what each one grants. */
export interface Billing {
  /** Names the account in later receipts. It receives null at sign-out. */
  setUser(userId: string | null): void;
  getProducts(): Promise<BillingProduct[]>;
  /** Rejects if the payment fails. */
  purchase(productId: string): Promise<PurchaseResult>;
  /** Returns the user's unexpired receipts. Ones that were already delivered may be included. */
  restore(): Promise<string[]>;
  /** Reports receipts issued outside `purchase`, such as a renewal. Returns the unsubscriber. */
  onEntitlementChange(listener: (receipt: string) => void): () => void;
}

/** The billing of a build that has no vendor. */
export const unavailableBilling: Billing = {
  setUser: () => undefined,
  getProducts: async () => [],
  async purchase(productId) {
    throw new AppError({
      code: 'billing_unavailable',
      message: `productId=${productId} cannot be bought without a Billing implementation`,
    });
  },
  restore: async () => [],
  onEntitlementChange: () => () => undefined,
};
