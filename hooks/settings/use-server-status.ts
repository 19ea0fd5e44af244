import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/use-account';
import { useRefetchOnFocus } from '@/hooks/use-refetch-on-focus';
import { fetchServerStatus } from '@/services/api/status';
import type { ServerStatus } from '@/types/api.generated';

export function useServerStatus(): UseQueryResult<ServerStatus> {
  const account = useAccount();
  const query = useQuery({
    queryKey: ['server-status'],
    queryFn: () => fetchServerStatus(account),
  });
  useRefetchOnFocus(query.refetch);
  return query;
}
