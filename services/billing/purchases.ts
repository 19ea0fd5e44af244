import type { Account } from '@/services/account/account';
import type { OutboxEntry } from '@/services/outbox/outbox';
import { logUnexpectedError } from '@/utils/app-error';

import { convertVendorError } from './vendor-errors';

const DELIVERY_TIMEOUT_MS = 8_000;

export function listReceiptEntries(entries: OutboxEntry[]): OutboxEntry<'receipt'>[] {
  return entries.filter((entry) => entry.kind === 'receipt');
}

function findEntry({ outbox }: Account, receipt: string): OutboxEntry | undefined {
  return listReceiptEntries(outbox.entries).find(({ payload }) => payload.receipt === receipt);
}

async function queueReceipt(account: Account, receipt: string): Promise<void> {
  const entry = findEntry(account, receipt);
  await (entry ? account.outbox.retry(entry.id) : account.outbox.enqueue('receipt', { receipt }));
}

/** Resolves to false if the receipt is rejected or still queued at the timeout; it stays stored. */
async function deliverReceipt(account: Account, receipt: string): Promise<boolean> {
  await queueReceipt(account, receipt);
  return new Promise((resolve) => {
    const timeout = setTimeout(() => finishWaiting(false), DELIVERY_TIMEOUT_MS);
    const unsubscribe = account.outbox.store.subscribe(() => {
      const entry = findEntry(account, receipt);
      if (!entry || entry.errorCode !== null) finishWaiting(!entry);
    });
    function finishWaiting(isDelivered: boolean): void {
      clearTimeout(timeout);
      unsubscribe();
      resolve(isDelivered);
    }
  });
}

/** Resolves to true once the server has granted the product. */
export async function purchaseProduct(account: Account, productId: string): Promise<boolean> {
  const result = await account.services.billing.purchase(productId).catch((error: unknown) => {
    throw convertVendorError(error, 'purchase_failed');
  });
  return result.status === 'purchased' && deliverReceipt(account, result.receipt);
}

export async function restorePurchases(account: Account): Promise<'none' | 'restored' | 'queued'> {
  const receipts = await account.services.billing.restore();
  if (receipts.length === 0) return 'none';
  const results = await Promise.all(receipts.map((receipt) => deliverReceipt(account, receipt)));
  return results.every(Boolean) ? 'restored' : 'queued';
}

/** Queues renewals and deferred purchases while the user is signed in. */
export function followEntitlements(account: Account): () => void {
  const { billing } = account.services;
  const unsubscribe = billing.onEntitlementChange((receipt) => {
    queueReceipt(account, receipt).catch(logUnexpectedError);
  });
  billing.setUser(account.userId);
  return () => {
    unsubscribe();
    billing.setUser(null);
  };
}
