import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useAccount } from '@/hooks/use-account';
import { usePagedQuery } from '@/hooks/use-paged-query';
import { fetchSearchPage } from '@/services/api/search';
import type { SearchResult } from '@/types/api.generated';

const DEBOUNCE_DELAY_MS = 200;

export function useDebouncedQuery(text: string): string {
  const [query, setQuery] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setQuery(text.trim()), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return query;
}

export function useSearchResults(
  query: string,
  kind: SearchResult['kind'] | undefined,
): UseInfiniteQueryResult<SearchResult[]> {
  const account = useAccount();
  return usePagedQuery(
    ['search', query, kind],
    (cursor) => fetchSearchPage(account, { query, kind, cursor }),
    { keepsPreviousItems: true },
  );
}
