import { useField } from 'formik';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/common/Icon';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { useIntegrations } from '@/hooks/integrations/use-integrations';
import { useStateText } from '@/hooks/integrations/use-state-text';
import { useAppTheme } from '@/hooks/use-app-theme';
import type { AgentPublic, IntegrationPublic } from '@/types/api.generated';
import type { ProviderId } from '@/types/integrations';

import { PROVIDER_APPEARANCES, PROVIDER_IDS } from './provider-appearance';

// Further providers are listed once they are connected or allowed, or on request.
const ALWAYS_LISTED_COUNT = 4;

interface ProviderCheckboxProps {
  provider: ProviderId;
  integration?: IntegrationPublic;
}

function ProviderCheckbox({ provider, integration }: ProviderCheckboxProps): ReactElement {
  const { t } = useTranslation('integrations');
  const stateText = useStateText(integration);
  const [{ value }, , { setValue }] = useField<ProviderId[]>('allowedIntegrations');
  const { icon, tint } = PROVIDER_APPEARANCES[provider];
  const isChecked = value.includes(provider);

  return (
    <ListRow
      icon={icon}
      tint={tint}
      title={t(`providers.${provider}.name`)}
      description={stateText}
      isChecked={isChecked}
      onPress={() =>
        void setValue(isChecked ? value.filter((id) => id !== provider) : [...value, provider])
      }
    />
  );
}

export function AllowedIntegrationsSection({
  agent,
}: {
  agent?: AgentPublic;
}): ReactElement | null {
  const { t } = useTranslation('integrations');
  const { colors } = useAppTheme();
  const { data: integrations } = useIntegrations();
  const [{ value: selectedKind }] = useField<AgentPublic['kind']>('kind');
  const [isExpanded, setIsExpanded] = useState(false);
  if ((agent?.kind ?? selectedKind) !== 'text') return null;

  const rows = PROVIDER_IDS.map((provider) => ({
    provider,
    integration: integrations?.find((item) => item.provider === provider),
  })).filter(
    ({ provider, integration }, index) =>
      isExpanded ||
      index < ALWAYS_LISTED_COUNT ||
      integration?.accounts.length ||
      agent?.allowedIntegrations.includes(provider),
  );

  return (
    <ListGroup title={t('allowed.title')}>
      {rows.map((row) => (
        <ProviderCheckbox key={row.provider} {...row} />
      ))}
      {rows.length < PROVIDER_IDS.length && (
        <ListRow
          icon="dots-horizontal"
          tint={colors.primary}
          title={t('allowed.showAll')}
          trailing={<Icon name="chevron-down" />}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListGroup>
  );
}
