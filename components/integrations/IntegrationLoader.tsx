import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import { NotFoundScreen } from '@/components/common/NotFoundScreen';
import { useIntegrations } from '@/hooks/integrations/use-integrations';
import type { IntegrationPublic } from '@/types/api.generated';

import { IntegrationsPlaceholder } from './IntegrationsPlaceholder';

export interface IntegrationProps {
  integration: IntegrationPublic;
}

/** Shows `screen` for the provider that the route names. */
export function IntegrationLoader({
  screen: LoadedScreen,
}: {
  screen: ComponentType<IntegrationProps>;
}): ReactElement {
  const { provider } = useLocalSearchParams<{ provider: string }>();
  const query = useIntegrations();
  if (!query.data) return <IntegrationsPlaceholder query={query} />;
  const integration = query.data.find((item) => item.provider === provider);
  return integration ? <LoadedScreen integration={integration} /> : <NotFoundScreen />;
}
