import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AgentLoader } from '@/components/agents/AgentLoader';
import { AgentFormScreen } from '@/components/agents/form/AgentFormScreen';

export default function EditAgentRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AgentLoader agentId={id}>{(agent) => <AgentFormScreen agent={agent} />}</AgentLoader>;
}
