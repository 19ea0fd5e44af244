import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useAccount } from '@/hooks/use-account';
import { useConnectionStatus } from '@/hooks/use-connection';
import { fetchIntegrations, INTEGRATIONS_QUERY_KEY } from '@/services/api/integrations';
import type { IntegrationPublic } from '@/types/api.generated';

export type IntegrationsQuery = UseQueryResult<IntegrationPublic[]>;

/** Reloads whenever the screen gains focus or the connection returns. */
export function useIntegrations(): IntegrationsQuery {
  const account = useAccount();
  const isOnline = useConnectionStatus() === 'online';
  const query = useQuery({
    queryKey: INTEGRATIONS_QUERY_KEY,
    queryFn: () => fetchIntegrations(account),
    gcTime: Infinity,
  });
  const { refetch } = query;
  useFocusEffect(
    useCallback(() => {
      if (isOnline) void refetch({ cancelRefetch: false });
    }, [isOnline, refetch]),
  );
  return query;
}
