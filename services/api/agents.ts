import type { Account } from '@/services/account/account';
import { applyServerChanges } from '@/services/sync/apply-changes';
import type { AgentCreate, AgentPublic, AgentUpdate } from '@/types/api.generated';

import { getDeletionTimeout } from './threads';

export async function createAgent(account: Account, body: AgentCreate): Promise<AgentPublic> {
  const { data } = await account.api.post<AgentPublic>('/agents', body);
  applyServerChanges(account, { agents: [data] });
  return data;
}

export async function updateAgent(
  account: Account,
  agentId: string,
  changes: AgentUpdate,
): Promise<void> {
  const { data } = await account.api.patch<AgentPublic>(`/agents/${agentId}`, changes);
  applyServerChanges(account, { agents: [data] });
}

export async function deleteAgent(account: Account, agent: AgentPublic): Promise<void> {
  const { id, revision } = agent;
  await account.api.delete(`/agents/${id}`, { timeout: getDeletionTimeout(agent) });
  applyServerChanges(account, { deletions: [{ recordType: 'agents', id, revision }] });
}

export async function markThreadRead(
  account: Account,
  agentId: string,
  sequence: number,
): Promise<void> {
  await account.sync.runAgentUpdate(async () => {
    const { data } = await account.api.post<AgentPublic>(`/agents/${agentId}/read`, { sequence });
    return data;
  });
}
