import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/use-account';
import { useRefetchOnFocus } from '@/hooks/use-refetch-on-focus';
import { fetchUsageReport } from '@/services/api/usage';
import type { UsageReport } from '@/types/api.generated';

export function useUsageReport(): UseQueryResult<UsageReport> {
  const account = useAccount();
  const query = useQuery({ queryKey: ['usage'], queryFn: () => fetchUsageReport(account) });
  useRefetchOnFocus(query.refetch);
  return query;
}
