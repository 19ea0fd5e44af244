import type { ReactElement } from 'react';

import { useStreamedText } from '@/hooks/chat/use-thread-items';

import { AgentBubble } from './Bubble';
import { ProgressDots } from './ProgressDots';
import { StreamingMarkdown } from './StreamingMarkdown';

interface StreamingRowProps {
  agentId: string;
  messageId: string | null;
}

/** The only subscriber to streamed text, and so the only row that a delta renders. */
export function StreamingRow({ agentId, messageId }: StreamingRowProps): ReactElement {
  const text = useStreamedText(agentId, messageId);
  return (
    <AgentBubble>
      {text === '' ? <ProgressDots /> : <StreamingMarkdown key={messageId} text={text} />}
    </AgentBubble>
  );
}
