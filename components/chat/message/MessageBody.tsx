import type { ReactElement } from 'react';

import { MessageCards } from '@/components/chat/cards/MessageCards';
import { Banner } from '@/components/common/Banner';

import { AgentBubble, UserBubble } from './Bubble';
import { MarkdownText } from './MarkdownText';
import type { MessagePartProps } from './message-parts';
import { ToolCallChip } from './ToolCallChip';

export function MessageBody({ message }: MessagePartProps): ReactElement {
  const { id, role, text, toolCall } = message;
  const cards = <MessageCards message={message} />;
  if (toolCall) {
    // The card of an approval or a handoff follows its later state, which a chip cannot.
    if (toolCall.status === 'approval_pending' || role === 'handoff') return cards;
    // The key resets the chip's state when the list reuses this row for another message.
    return <ToolCallChip key={id} message={message} toolCall={toolCall} />;
  }

  function renderText(): ReactElement | null {
    if (text === '') return null;
    if (role === 'user') return <UserBubble text={text} />;
    if (role === 'tool') return <Banner icon="information-outline" text={text} />;
    return (
      <AgentBubble>
        <MarkdownText text={text} />
      </AgentBubble>
    );
  }

  return (
    <>
      {role === 'handoff' && cards}
      {renderText()}
      {role !== 'handoff' && cards}
    </>
  );
}
