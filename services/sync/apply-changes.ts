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

  const changedAgentIds = new Set([
    ...(changes.agents ?? []).map(({ id }) => id),
    ...(changes.messages ?? []).map(({ agentId }) => agentId),
  ]);
  changedAgentIds.forEach((agentId) => dropClearedMessages(account, agentId));

  const deletedIds = new Set(
    changes.deletions
      ?.filter(({ recordType }) => recordType === 'agents' || recordType === 'messages')
      .map(({ id }) => id),
  );
  if (deletedIds.size === 0) return;
  const { threads, dropMessages } = account.threads.getState();
  for (const agentId of Object.keys(threads))
    dropMessages(agentId, ({ id }) => deletedIds.has(agentId) || deletedIds.has(id));
}
