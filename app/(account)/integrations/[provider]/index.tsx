import type { ReactElement } from 'react';

import { IntegrationLoader } from '@/components/integrations/IntegrationLoader';
import { ProviderScreen } from '@/components/integrations/ProviderScreen';

export default function ProviderRoute(): ReactElement {
  return <IntegrationLoader screen={ProviderScreen} />;
}
