import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { IconTile } from '@/components/common/IconTile';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { spacing } from '@/constants/theme';
import { useAgents } from '@/hooks/agents/use-agents';
import { useConnect } from '@/hooks/integrations/use-connect';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useConnectionStatus } from '@/hooks/use-connection';
import type { ProviderId } from '@/types/integrations';

import { AccountGroup } from './AccountGroup';
import type { IntegrationProps } from './IntegrationLoader';
import { PROVIDER_APPEARANCES } from './provider-appearance';

function AgentAccessGroup({ provider }: { provider: ProviderId }): ReactElement | null {
  const { t } = useTranslation('integrations');
  const { colors } = useAppTheme();
  const agents = useAgents().activeAgents.filter(({ kind }) => kind === 'text');
  if (agents.length === 0) return null;

  return (
    <ListGroup title={t('access.title')}>
      {agents.map(({ id, name, allowedIntegrations }) => {
        const isAllowed = allowedIntegrations.includes(provider);
        return (
          <ListRow
            key={id}
            icon={isAllowed ? 'shield-check-outline' : 'shield-off-outline'}
            tint={isAllowed ? colors.success : colors.outline}
            title={name}
            description={t(isAllowed ? 'access.allowed' : 'access.notAllowed')}
            onPress={() => router.navigate(`/agents/${id}/edit`)}
          />
        );
      })}
    </ListGroup>
  );
}

export function ProviderScreen({ integration }: IntegrationProps): ReactElement {
  const { t } = useTranslation('integrations');
  const { colors } = useAppTheme();
  const connect = useConnect(integration);
  const isOffline = useConnectionStatus() === 'offline';
  const { provider, state, accounts } = integration;
  const { icon, tint } = PROVIDER_APPEARANCES[provider];
  const hasAccounts = accounts.length > 0;

  return (
    <Screen title={t(`providers.${provider}.name`)}>
      <ScrollContent>
        <View style={styles.summary}>
          <IconTile icon={icon} tint={tint} size={72} />
          <Text variant="bodyLarge" style={[styles.text, { color: colors.onSurfaceVariant }]}>
            {t(`providers.${provider}.description`)}
          </Text>
        </View>
        {accounts.map((account) => (
          <AccountGroup
            key={account.id}
            integration={integration}
            account={account}
            reconnect={connect}
          />
        ))}
        {state === 'unavailable' ? (
          <Banner icon="server-off" text={t('unavailableHint')} />
        ) : (
          <Button
            variant={hasAccounts ? 'tonal' : 'primary'}
            icon={hasAccounts ? 'plus' : undefined}
            label={t(hasAccounts ? 'addAccount' : 'connect')}
            disabled={isOffline}
            isLoading={connect.isPending}
            onPress={connect.run}
          />
        )}
        {hasAccounts && <AgentAccessGroup provider={provider} />}
        {state === 'disconnected' && (
          <Text variant="bodySmall" style={[styles.text, { color: colors.onSurfaceVariant }]}>
            {t('consentHint')}
          </Text>
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.lg },
  text: { textAlign: 'center', marginHorizontal: spacing.lg },
});
