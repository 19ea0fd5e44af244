import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/use-account';
import { useRefetchOnFocus } from '@/hooks/use-refetch-on-focus';
import type { Account } from '@/services/account/account';
import { fetchStore, STORE_QUERY_KEY } from '@/services/api/store';
import type { StorePublic } from '@/types/api.generated';

export interface StoreCatalog extends StorePublic {
  /** Localized prices by product id. A product without one cannot be bought. */
  prices: Map<string, string>;
}

async function fetchCatalog(account: Account): Promise<StoreCatalog> {
  const [store, products] = await Promise.all([
    fetchStore(account),
    // Rewards and the history stay usable while the device's store is down.
    account.services.billing.getProducts().catch(() => []),
  ]);
  const sellableProducts = store.isBillingAvailable ? products : [];
  return {
    ...store,
    prices: new Map(sellableProducts.map(({ id, localizedPrice }) => [id, localizedPrice])),
  };
}

/** Joins what the server grants for each product with its price in the device's store. */
export function useStoreCatalog(): UseQueryResult<StoreCatalog> {
  const account = useAccount();
  const query = useQuery({ queryKey: STORE_QUERY_KEY, queryFn: () => fetchCatalog(account) });
  useRefetchOnFocus(query.refetch);
  return query;
}
