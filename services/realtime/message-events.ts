import type { Account } from '@/services/account/account';
import type {
  MessageDeltaEvent,
  MessageDoneEvent,
  MessageFailedEvent,
  ToolCallEvent,
} from '@/types/api.generated';

export function handleMessageDelta(account: Account, delta: MessageDeltaEvent): void {
  account.threads.getState().appendDelta(delta);
}

export function handleToolCall(account: Account, { message }: ToolCallEvent): void {
  account.threads.getState().addMessages([message]);
}

export function handleTurnEnd(
  account: Account,
  { agentId, message }: MessageDoneEvent | MessageFailedEvent,
): void {
  const { addMessages, clearStreams, updateTurn } = account.threads.getState();
  addMessages([message]);
  clearStreams(agentId);
  updateTurn(agentId, { turnId: null, sequence: message.sequence });
}
