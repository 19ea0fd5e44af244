import { useTranslation } from 'react-i18next';

import { useAgents } from '@/hooks/agents/use-agents';
import { useAccount } from '@/hooks/use-account';
import { useAction, type Action } from '@/hooks/use-action';
import { useConfirmedAction } from '@/hooks/use-confirmed-action';
import { useDialog, useMenu, useSnackbar } from '@/hooks/use-overlays';
import {
  disconnectIntegration,
  fetchWebhookEndpoint,
  setUpdateAgent,
} from '@/services/api/integrations';
import type { IntegrationAccountPublic, WebhookEndpoint } from '@/types/api.generated';

export function useDisconnect({ id, label }: IntegrationAccountPublic): Action {
  const { t } = useTranslation('integrations');
  const account = useAccount();
  return useConfirmedAction(
    {
      icon: 'power-plug-off-outline',
      title: t('disconnect.title'),
      message: t('disconnect.message', { label }),
      confirmLabel: t('disconnect.confirm'),
      isDestructive: true,
    },
    () => disconnectIntegration(account, id),
  );
}

/** Lets the user choose, among the agents that may use the provider, which one receives updates. */
export function useUpdateAgentMenu({
  id,
  provider,
  updateAgentId,
}: IntegrationAccountPublic): Action & { agentName?: string } {
  const { t } = useTranslation('integrations');
  const account = useAccount();
  const dialog = useDialog();
  const showMenu = useMenu();
  const agents = useAgents().activeAgents.filter(
    (agent) => !agent.overLimit && agent.allowedIntegrations.includes(provider),
  );
  const selectedAgent = agents.find((agent) => agent.id === updateAgentId);
  const selection = useAction((agentId: string | null) => setUpdateAgent(account, id, agentId));

  function openMenu(): void {
    const title = t('updates.title');
    if (agents.length === 0) {
      const message = t('updates.noAgent', { name: t(`providers.${provider}.name`) });
      void dialog.alert({ icon: 'robot-outline', title, message });
      return;
    }
    showMenu({
      title,
      options: [undefined, ...agents].map((agent) => ({
        label: agent?.name ?? t('updates.off'),
        icon: agent ? 'robot-outline' : 'bell-off-outline',
        isSelected: agent === selectedAgent,
        onSelect: () => selection.run(agent?.id ?? null),
      })),
    });
  }

  return { run: openMenu, isPending: selection.isPending, agentName: selectedAgent?.name };
}

export function useWebhookCopy(id: string, field: keyof WebhookEndpoint): Action {
  const { t } = useTranslation('integrations');
  const account = useAccount();
  const showSnackbar = useSnackbar();
  return useAction(async () => {
    const endpoint = await fetchWebhookEndpoint(account, id);
    await account.services.clipboard.copyText(endpoint[field]);
    showSnackbar(t('webhook.copied'));
  });
}
