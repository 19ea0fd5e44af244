import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Icon } from '@/components/common/Icon';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { spacing } from '@/constants/theme';
import { useConsentResult } from '@/hooks/integrations/use-connect';
import { useIntegrations } from '@/hooks/integrations/use-integrations';
import { useStateText } from '@/hooks/integrations/use-state-text';
import { useAppTheme } from '@/hooks/use-app-theme';

import type { IntegrationProps } from './IntegrationLoader';
import { IntegrationsPlaceholder } from './IntegrationsPlaceholder';
import { CATEGORIES, PROVIDER_APPEARANCES, PROVIDER_IDS } from './provider-appearance';

function IntegrationRow({ integration }: IntegrationProps): ReactElement {
  const { t } = useTranslation('integrations');
  const { colors } = useAppTheme();
  const stateText = useStateText(integration);
  const { provider, state } = integration;
  const { icon, tint } = PROVIDER_APPEARANCES[provider];

  return (
    <ListRow
      icon={icon}
      tint={state === 'unavailable' ? colors.outline : tint}
      title={t(`providers.${provider}.name`)}
      description={stateText}
      trailing={
        <View style={styles.trailing}>
          {state === 'connected' && <Icon name="check-circle" size={20} color={colors.success} />}
          {state === 'error' && (
            <Text variant="labelLarge" style={{ color: colors.error }}>
              {t('reconnect')}
            </Text>
          )}
          <Icon name="chevron-right" size={20} />
        </View>
      }
      onPress={() => router.navigate(`/integrations/${provider}`)}
    />
  );
}

export function IntegrationsScreen(): ReactElement {
  const { t } = useTranslation('integrations');
  const { colors } = useAppTheme();
  const query = useIntegrations();
  // The deep link of an expired consent names no provider, and so arrives here.
  useConsentResult();
  if (!query.data) return <IntegrationsPlaceholder query={query} />;
  // A newer server may list a provider that this release lacks.
  const integrations = query.data.filter(({ provider }) => PROVIDER_IDS.includes(provider));

  return (
    <Screen title={t('title')}>
      <ScrollContent>
        <Text
          variant="bodyMedium"
          style={[styles.introduction, { color: colors.onSurfaceVariant }]}
        >
          {t('introduction')}
        </Text>
        {CATEGORIES.map((category) => (
          <ListGroup key={category} title={t(`categories.${category}`)}>
            {integrations
              .filter(({ provider }) => PROVIDER_APPEARANCES[provider].category === category)
              .map((integration) => (
                <IntegrationRow key={integration.provider} integration={integration} />
              ))}
          </ListGroup>
        ))}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { marginHorizontal: spacing.xs },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
