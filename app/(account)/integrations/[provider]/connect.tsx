import type { ReactElement } from 'react';

import { CredentialsScreen } from '@/components/integrations/CredentialsScreen';
import { IntegrationLoader } from '@/components/integrations/IntegrationLoader';

export default function CredentialsRoute(): ReactElement {
  return <IntegrationLoader screen={CredentialsScreen} />;
}
