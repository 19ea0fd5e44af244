import { router } from 'expo-router';
import { useCallback } from 'react';

import { useInterstitial } from '@/hooks/store/use-interstitial';
import type { AgentPublic } from '@/types/api.generated';

import { useCanCreateAgent } from './use-agent-limit';

interface AgentNavigation {
  openAgent: (agent: AgentPublic) => void;
  openAgentCreation: () => void;
}

/** Decides where a tap on a card of the agent grid leads. */
export function useAgentNavigation(): AgentNavigation {
  const canCreateAgent = useCanCreateAgent();
  const showInterstitialIfDue = useInterstitial();

  const openAgent = useCallback(
    async (agent: AgentPublic) => {
      if (agent.kind === 'text') await showInterstitialIfDue();
      router.navigate(`/agents/${agent.id}`);
    },
    [showInterstitialIfDue],
  );

  return {
    openAgent,
    openAgentCreation: () => router.navigate(canCreateAgent ? '/agents/new' : '/paywall'),
  };
}
