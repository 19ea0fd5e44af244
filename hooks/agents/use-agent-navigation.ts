import { router } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialog } from '@/hooks/use-overlays';
import { useUser } from '@/hooks/use-records';
import type { AgentPublic } from '@/types/api.generated';

import { useAgents } from './use-agents';

interface AgentNavigation {
  openAgent: (agent: AgentPublic) => void;
  openAgentCreation: () => void;
}

/** Decides where a tap on a card of the agent grid leads. */
export function useAgentNavigation(): AgentNavigation {
  const { t } = useTranslation('agents');
  const dialog = useDialog();
  const { agentLimit } = useUser();
  const { activeAgents } = useAgents();

  const openAgent = useCallback((agent: AgentPublic) => router.navigate(`/agents/${agent.id}`), []);

  function openAgentCreation(): void {
    if (activeAgents.filter(({ kind }) => kind !== 'guide').length < agentLimit) {
      router.navigate('/agents/new');
      return;
    }
    void dialog.alert({
      icon: 'account-multiple-outline',
      title: t('limit.title'),
      message: t('limit.message', { count: agentLimit }),
    });
  }

  return { openAgent, openAgentCreation };
}
