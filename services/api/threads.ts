import { MESSAGE_PAGE_SIZE } from '@/constants/limits';
import type { Account } from '@/services/account/account';
import { dropClearedMessages } from '@/services/sync/apply-changes';
import type { ResponseBody } from '@/types/api';
import type { MessageCancelRequest } from '@/types/api.generated';

type MessagePage = ResponseBody<'/agents/{agent_id}/messages', 'get'>;

/** Loads the page below `cursor` into the thread store, or the newest page with no cursor. */
export async function loadMessagePage(
  account: Account,
  agentId: string,
  cursor?: string,
): Promise<void> {
  const { data } = await account.api.get<MessagePage>(`/agents/${agentId}/messages`, {
    params: { cursor, limit: MESSAGE_PAGE_SIZE },
  });
  account.threads.getState().addPage(agentId, data.items, data.nextCursor ?? null);
  dropClearedMessages(account, agentId);
}

export async function retryTurn(account: Account, turnId: string): Promise<void> {
  await account.api.post(`/turns/${turnId}/retry`);
  await account.sync.pull();
}

export async function cancelTurn(account: Account, turnId: string): Promise<void> {
  await account.socket.request('message:cancel', { turnId } satisfies MessageCancelRequest);
}
