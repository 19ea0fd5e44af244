import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { tints } from '@/constants/theme';
import {
  useDisconnect,
  useUpdateAgentMenu,
  useWebhookCopy,
} from '@/hooks/integrations/use-account-actions';
import type { Action } from '@/hooks/use-action';
import { useAppTheme } from '@/hooks/use-app-theme';
import type { IntegrationAccountPublic, WebhookEndpoint } from '@/types/api.generated';

import type { IntegrationProps } from './IntegrationLoader';

function WebhookCopyRow({ id, field }: { id: string; field: keyof WebhookEndpoint }): ReactElement {
  const { t } = useTranslation('integrations');
  const copy = useWebhookCopy(id, field);
  return (
    <ListRow
      icon={field === 'url' ? 'webhook' : 'key-outline'}
      tint={tints.slate}
      title={t(`webhook.${field}`)}
      description={t(`webhook.${field}Hint`)}
      isLoading={copy.isPending}
      onPress={copy.run}
    />
  );
}

interface AccountGroupProps extends IntegrationProps {
  account: IntegrationAccountPublic;
  reconnect: Action;
}

export function AccountGroup({ integration, account, reconnect }: AccountGroupProps): ReactElement {
  const { t } = useTranslation('integrations');
  const { colors } = useAppTheme();
  const disconnect = useDisconnect(account);
  const updateAgentMenu = useUpdateAgentMenu(account);
  const state = integration.state === 'unavailable' ? integration.state : account.state;

  return (
    <ListGroup>
      <ListRow
        icon={state === 'connected' ? 'check-circle' : 'alert-circle'}
        tint={state === 'connected' ? colors.success : colors.error}
        title={account.label}
        description={t(`states.${state}`)}
      />
      {state === 'error' && (
        <ListRow
          icon="refresh"
          tint={colors.primary}
          title={t('reconnect')}
          isLoading={reconnect.isPending}
          onPress={reconnect.run}
        />
      )}
      {integration.webhookSetup && (
        <ListRow
          icon="bell-outline"
          tint={tints.violet}
          title={t('updates.title')}
          description={updateAgentMenu.agentName ?? t('updates.off')}
          isLoading={updateAgentMenu.isPending}
          onPress={updateAgentMenu.run}
        />
      )}
      {integration.webhookSetup === 'manual' && updateAgentMenu.agentName !== undefined && (
        <>
          <WebhookCopyRow id={account.id} field="url" />
          <WebhookCopyRow id={account.id} field="secret" />
        </>
      )}
      <ListRow
        icon="power-plug-off-outline"
        title={t('disconnect.action')}
        isDestructive
        isLoading={disconnect.isPending}
        onPress={disconnect.run}
      />
    </ListGroup>
  );
}
