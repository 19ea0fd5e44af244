import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AgentLoader } from '@/components/agents/AgentLoader';
import { ThreadScreen } from '@/components/chat/ThreadScreen';
import { ImageChatScreen } from '@/components/images/ImageChatScreen';

export default function ThreadRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <AgentLoader agentId={id}>
      {(agent) =>
        agent.kind === 'image' ? <ImageChatScreen agent={agent} /> : <ThreadScreen agent={agent} />
      }
    </AgentLoader>
  );
}
