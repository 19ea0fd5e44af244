import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/use-account';
import { useRefetchOnFocus } from '@/hooks/use-refetch-on-focus';
import { fetchImagePrice } from '@/services/api/images';
import type { PriceQuote } from '@/types/api.generated';

export function useImagePrice(): UseQueryResult<PriceQuote> {
  const account = useAccount();
  const query = useQuery({ queryKey: ['image-price'], queryFn: () => fetchImagePrice(account) });
  useRefetchOnFocus(query.refetch);
  return query;
}
