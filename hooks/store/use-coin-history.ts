import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/use-account';
import { useRefetchOnFocus } from '@/hooks/use-refetch-on-focus';
import { fetchLedgerPage } from '@/services/api/store';
import type { CoinLedgerPublic } from '@/types/api.generated';

/** Reads the ledger newest first, a page at a time. */
export function useCoinHistory(): UseInfiniteQueryResult<CoinLedgerPublic[]> {
  const account = useAccount();
  const query = useInfiniteQuery({
    queryKey: ['coin-ledger'],
    queryFn: ({ pageParam }) => fetchLedgerPage(account, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });
  useRefetchOnFocus(query.refetch);
  return query;
}
