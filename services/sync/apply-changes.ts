import type { Account } from '@/services/account/account';
import type { RecordChanges } from '@/stores/record-store';
import type { MessagePublic } from '@/types/api.generated';

export interface ServerChanges extends RecordChanges {
  messages?: MessagePublic[];
}

/** Drops the messages that were removed when the agent's thread was cleared. */
export function dropClearedMessages(account: Account, agentId: string): void {
  const agent = account.records.getState().collections.agents[agentId];
  if (!agent) return;
  account.threads
    .getState()
    .dropMessages(agentId, ({ sequence }) => sequence <= agent.clearedThroughSequence);
}

/** Applies a sync page or a response to the record store and the thread store. */
export function applyServerChanges(account: Account, changes: ServerChanges): void {
  account.records.getState().applyChanges(changes);
  account.threads.getState().addMessages(changes.messages ?? []);

  const deletedIds = new Set(changes.deletions?.map(({ id }) => id));
  const { threads, dropMessages } = account.threads.getState();
  for (const agentId of Object.keys(threads)) {
    dropClearedMessages(account, agentId);
    dropMessages(agentId, ({ id }) => deletedIds.has(agentId) || deletedIds.has(id));
  }
}
