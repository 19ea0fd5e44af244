import type { ReactElement } from 'react';

import { useLinkedSequence } from '@/hooks/chat/use-linked-sequence';
import type { AgentPublic } from '@/types/api.generated';

import { ThreadList } from './ThreadList';
import { ThreadWindow } from './ThreadWindow';

/** Shows the message that the route links to, or else the latest messages. */
export function ThreadMessages({ agent }: { agent: AgentPublic }): ReactElement {
  const sequence = useLinkedSequence(agent);
  if (sequence === null) return <ThreadList agent={agent} />;
  return <ThreadWindow key={sequence} agent={agent} sequence={sequence} />;
}
