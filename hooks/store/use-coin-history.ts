import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/use-account';
import { usePagedQuery } from '@/hooks/use-paged-query';
import { fetchLedgerPage } from '@/services/api/store';
import type { CoinLedgerPublic } from '@/types/api.generated';

/** Reads the ledger newest first, a page at a time. */
export function useCoinHistory(): UseInfiniteQueryResult<CoinLedgerPublic[]> {
  const account = useAccount();
  return usePagedQuery(['coin-ledger'], (cursor) => fetchLedgerPage(account, cursor));
}
