import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/use-account';
import { useRefetchOnFocus } from '@/hooks/use-refetch-on-focus';
import { fetchModelKeyStatus, MODEL_KEY_QUERY_KEY } from '@/services/api/model-key';
import type { ModelKeyStatus } from '@/types/api.generated';

export function useModelKeyStatus(): UseQueryResult<ModelKeyStatus> {
  const account = useAccount();
  const query = useQuery({
    queryKey: MODEL_KEY_QUERY_KEY,
    queryFn: () => fetchModelKeyStatus(account),
  });
  useRefetchOnFocus(query.refetch);
  return query;
}
