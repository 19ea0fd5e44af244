import { MESSAGE_PAGE_SIZE, REQUEST_TIMEOUT_MS } from '@/constants/limits';
import type { Account } from '@/services/account/account';
import { applyServerChanges, dropClearedMessages } from '@/services/sync/apply-changes';
import type { ResponseBody } from '@/types/api';
import type { AgentPublic, MessageCancelRequest } from '@/types/api.generated';

const DELETION_TIMEOUT_MS_PER_MESSAGE = 1;

type MessagePage = ResponseBody<'/agents/{agent_id}/messages', 'get'>;

export async function fetchMessagePage(
  account: Account,
  agentId: string,
  params: { cursor?: string; limit: number },
): Promise<MessagePage> {
  return (await account.api.get<MessagePage>(`/agents/${agentId}/messages`, { params })).data;
}

async function loadPage(account: Account, agentId: string, cursor?: string): Promise<MessagePage> {
  const page = await fetchMessagePage(account, agentId, { cursor, limit: MESSAGE_PAGE_SIZE });
  account.threads.getState().addPage(agentId, page.items, page.nextCursor ?? null);
  dropClearedMessages(account, agentId);
  return page;
}

export async function loadOlderPage(
  account: Account,
  agentId: string,
  cursor: string,
): Promise<void> {
  await loadPage(account, agentId, cursor);
}

/** Shows the thread's cached page, then replaces it with the server's newest page. */
export async function loadNewestPage(account: Account, agentId: string): Promise<void> {
  await account.cache.restoreThread(agentId);
  const { threads, dropMessages } = account.threads.getState();
  const staleIds = new Set(threads[agentId]?.messages.map(({ id }) => id));
  const page = await loadPage(account, agentId);
  page.items.forEach(({ id }) => staleIds.delete(id));
  dropMessages(agentId, ({ id }) => staleIds.has(id));
}

/** The server answers a deletion only after it has deleted every message of the thread. */
export function getDeletionTimeout(agent: AgentPublic): number {
  return REQUEST_TIMEOUT_MS + agent.lastSequence * DELETION_TIMEOUT_MS_PER_MESSAGE;
}

export async function clearThread(account: Account, agent: AgentPublic): Promise<void> {
  const { data } = await account.api.delete<AgentPublic>(`/agents/${agent.id}/messages`, {
    timeout: getDeletionTimeout(agent),
  });
  applyServerChanges(account, { agents: [data] });
}

export async function retryTurn(account: Account, turnId: string): Promise<void> {
  await account.api.post(`/turns/${turnId}/retry`);
  await account.sync.pull();
}

export async function cancelTurn(account: Account, turnId: string): Promise<void> {
  await account.socket.request('message:cancel', { turnId } satisfies MessageCancelRequest);
}
