import type { Account } from '@/services/account/account';
import { applyServerChanges } from '@/services/sync/apply-changes';
import type {
  HandoffResultEvent,
  MessageDeltaEvent,
  MessageDoneEvent,
  MessageFailedEvent,
  MessageSnapshotEvent,
  ToolCallEvent,
} from '@/types/api.generated';

export function handleMessageDelta(account: Account, delta: MessageDeltaEvent): void {
  account.threads.getState().appendDelta(delta);
}

export function handleMessageSnapshot(account: Account, snapshot: MessageSnapshotEvent): void {
  account.threads.getState().restoreStream(snapshot);
}

export function handleStoredMessage(
  account: Account,
  { message }: ToolCallEvent | HandoffResultEvent,
): void {
  applyServerChanges(account, { messages: [message] });
}

export function handleTurnEnd(
  account: Account,
  { agentId, message }: MessageDoneEvent | MessageFailedEvent,
): void {
  const { clearStreams, updateTurn } = account.threads.getState();
  applyServerChanges(account, { messages: [message] });
  clearStreams(agentId);
  updateTurn(agentId, { turnId: null, sequence: message.sequence });
}
