import type { OutboxEntry } from '@/services/outbox/outbox';
import type { MessagePublic } from '@/types/api.generated';

export type ThreadItem = { key: string } & (
  | {
      type: 'stored';
      message: MessagePublic;
      showsDay: boolean;
      showsAuthor: boolean;
    }
  // A null `messageId` is a running turn that has produced no text yet.
  | { type: 'streaming'; messageId: string | null; showsAuthor: boolean }
  | { type: 'queued'; entry: OutboxEntry<'message'> }
);

interface ThreadContent {
  messages: MessagePublic[];
  streamIds: string[];
  outboxEntries: OutboxEntry<'message'>[];
  isTurnRunning: boolean;
  getCalendarDate(instant: string): string;
}

function hasContent(message: MessagePublic): boolean {
  const { text, toolCall, error, stopped, cards, attachments } = message;
  return Boolean(text || toolCall || error || stopped || cards.length || attachments.length);
}

/** Orders a thread's rows. A row keeps its key when it turns from queued or streamed to stored. */
export function buildThreadItems(content: ThreadContent): ThreadItem[] {
  const { streamIds, outboxEntries, isTurnRunning, getCalendarDate } = content;
  const messages = content.messages.filter(hasContent);
  const items: ThreadItem[] = [];
  let previousDate: string | undefined;
  let isAfterAgentRow = false;

  for (const message of messages) {
    const isFromUser = message.role === 'user';
    // A handoff message without a call was written by another agent.
    const isFromAgent = !isFromUser && (message.role !== 'handoff' || message.toolCall !== null);
    const key = (isFromUser && message.clientMessageId) || message.id;
    const calendarDate = getCalendarDate(message.createdAt);
    const showsDay = calendarDate !== previousDate;
    const showsAuthor = isFromAgent && (showsDay || !isAfterAgentRow);
    items.push({
      type: 'stored',
      key,
      message,
      showsDay,
      showsAuthor,
    });
    previousDate = calendarDate;
    isAfterAgentRow = isFromAgent;
  }

  for (const messageId of streamIds.length === 0 && isTurnRunning ? [null] : streamIds) {
    items.push({
      type: 'streaming',
      key: messageId ?? 'typing',
      messageId,
      showsAuthor: !isAfterAgentRow,
    });
    isAfterAgentRow = true;
  }

  // Sync can deliver a message whose acknowledgement was lost and whose entry is still queued.
  const storedIds = new Set(messages.map(({ clientMessageId }) => clientMessageId));
  for (const entry of outboxEntries) {
    const key = entry.payload.clientMessageId;
    if (!storedIds.has(key)) items.push({ type: 'queued', key, entry });
  }
  return items;
}
