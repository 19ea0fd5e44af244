import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/use-account';
import { useAction, type Action } from '@/hooks/use-action';
import { useConfirmedAction } from '@/hooks/use-confirmed-action';
import { useSnackbar } from '@/hooks/use-overlays';
import * as agentsApi from '@/services/api/agents';
import type { AgentPublic } from '@/types/api.generated';

type AgentActions = Record<'archiveAgent' | 'restoreAgent' | 'deleteAgent', Action>;

/** `onRemoved` is called once the agent has been archived or deleted. */
export function useAgentActions(agent: AgentPublic, onRemoved?: () => void): AgentActions {
  const { t } = useTranslation(['agents', 'common']);
  const account = useAccount();
  const showSnackbar = useSnackbar();
  const { name } = agent;

  const archiveAgent = useAction(async () => {
    await agentsApi.updateAgent(account, agent.id, { archived: true });
    showSnackbar(t('archive.archived', { name }));
    onRemoved?.();
  });

  const restoreAgent = useAction(async () => {
    await agentsApi.updateAgent(account, agent.id, { archived: false });
    showSnackbar(t('archive.restored', { name }));
  });

  const deleteAgent = useConfirmedAction(
    {
      icon: 'delete-outline',
      title: t('delete.question', { name }),
      message: t('delete.message'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    },
    async () => {
      await agentsApi.deleteAgent(account, agent);
      onRemoved?.();
    },
  );

  return { archiveAgent, restoreAgent, deleteAgent };
}
