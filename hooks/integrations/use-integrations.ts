import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/use-account';
import { useRefetchOnFocus } from '@/hooks/use-refetch-on-focus';
import { fetchIntegrations, INTEGRATIONS_QUERY_KEY } from '@/services/api/integrations';
import type { IntegrationPublic } from '@/types/api.generated';

export type IntegrationsQuery = UseQueryResult<IntegrationPublic[]>;

/** Reloads whenever the screen gains focus or the connection returns. */
export function useIntegrations(): IntegrationsQuery {
  const account = useAccount();
  const query = useQuery({
    queryKey: INTEGRATIONS_QUERY_KEY,
    queryFn: () => fetchIntegrations(account),
    gcTime: Infinity,
  });
  useRefetchOnFocus(query.refetch);
  return query;
}
