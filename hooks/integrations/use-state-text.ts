import { useTranslation } from 'react-i18next';

import type { IntegrationPublic } from '@/types/api.generated';

/** Describes a provider's state in one line, with its accounts if it is connected. */
export function useStateText(integration: IntegrationPublic | undefined): string | undefined {
  const { t } = useTranslation('integrations');
  if (!integration) return undefined;
  const stateText = t(`states.${integration.state}`);
  if (integration.state !== 'connected') return stateText;
  return `${stateText} · ${integration.accounts.map(({ label }) => label).join(', ')}`;
}
