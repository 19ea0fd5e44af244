import {
  useInfiniteQuery,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { useRefetchOnFocus } from './use-refetch-on-focus';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Reads a list route a page at a time. With `keepsPreviousItems`, a new key shows no spinner. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
  { keepsPreviousItems = false } = {},
): UseInfiniteQueryResult<Item[]> {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    placeholderData: (previousData) => (keepsPreviousItems ? previousData : undefined),
    // A cached list could show records that were deleted since.
    gcTime: 0,
  });
  useRefetchOnFocus(query.refetch);
  return query;
}
